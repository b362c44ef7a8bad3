import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '@/api/ApiError';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonGroup } from '@/components/states/Skeleton';
import type { Choice, LiveState } from '../liveState';
import { OPTION_LETTERS } from '../optionLetters';
import { CancelledQuiz } from './CancelledQuiz';
import { QuestionStage } from './QuestionStage';
import { ResultStage } from './ResultStage';
import { WaitingStage } from './WaitingStage';

function RoundSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="items-center gap-3 px-4 pt-5">
        <Skeleton className="size-[100px] rounded-full" />
        <Skeleton className="my-3 h-5 w-3/4 rounded-full" />
        {OPTION_LETTERS.map(letter => (
          <Skeleton key={letter} className="h-16 w-full rounded-card" />
        ))}
      </View>
    </SkeletonGroup>
  );
}

interface LiveStageProps {
  state: LiveState;
  onChoose: (choice: Choice) => void;
}

export function LiveStage({ state, onChoose }: LiveStageProps): ReactElement {
  const { t } = useTranslation('quiz');
  const { stage, quiz, answer, totalScore, playerCount } = state;

  switch (stage?.type) {
    case 'waiting':
      if (!quiz) return <RoundSkeleton />;
      return <WaitingStage quiz={{ ...quiz, startsAt: stage.startsAt, playerCount }} />;
    case 'question':
      return (
        <QuestionStage
          key={stage.id}
          question={stage}
          answer={answer?.questionId === stage.id ? answer : null}
          totalScore={totalScore}
          onChoose={onChoose}
        />
      );
    case 'result':
      return (
        <ResultStage
          key={stage.id}
          result={stage}
          isAnswerRefused={answer?.questionId === stage.id && answer.status === 'refused'}
        />
      );
    case 'cancelled':
      return <CancelledQuiz reason={stage.reason} />;
    case 'failed':
      return (
        <EmptyState
          icon={Ban}
          title={t('live.failedTitle')}
          message={getErrorMessage(stage.error)}
        />
      );
    default:
      return <RoundSkeleton />;
  }
}
