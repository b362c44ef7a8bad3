import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { useAccount } from '@/features/auth/api/hooks';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useJoinQuiz } from '../api/hooks';

/** This close to the start, joining also opens the waiting room. */
const WAITING_ROOM_LEAD_MS = 10 * 60_000;

export function JoinQuizButton({ quiz }: { quiz: Schemas['QuizSummary'] }): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const joinQuiz = useJoinQuiz(quiz.id);
  const isStaff = useAccount().data?.role === 'staff';

  function joinOrOpenQuiz(): void {
    const startsSoon = Date.parse(quiz.startsAt) - getServerTime() < WAITING_ROOM_LEAD_MS;
    if (quiz.hasJoined || startsSoon) navigation.navigate('QuizLive', { quizId: quiz.id });
    else joinQuiz.mutate();
  }

  function getLabel(): string {
    if (isStaff) return t('lobby.staff');
    if (!quiz.hasJoined) return t('lobby.join');
    return t(quiz.state === 'live' ? 'lobby.play' : 'lobby.enter');
  }

  return (
    <Button
      label={getLabel()}
      icon={isStaff ? undefined : Zap}
      isDisabled={isStaff}
      isLoading={joinQuiz.isPending}
      requiresConnection
      onPress={() => runAsMember(joinOrOpenQuiz)}
    />
  );
}
