import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useQuiz } from '../api/hooks';
import { CancelledQuiz } from '../components/CancelledQuiz';
import { QuizOutcome } from '../components/QuizOutcome';
import { QuizSkeleton } from '../components/QuizSkeleton';

export function QuizResultScreen({ route }: StaticScreenProps<{ quizId: string }>): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('result.title')} />
      <QueryBoundary query={useQuiz(route.params.quizId)} skeleton={<QuizSkeleton />}>
        {quiz => {
          if (quiz.state === 'done') return <QuizOutcome quiz={quiz} />;
          if (quiz.cancelReason !== null) return <CancelledQuiz reason={quiz.cancelReason} />;
          return (
            <EmptyState
              icon={Hourglass}
              title={t('result.pendingTitle')}
              message={t('result.pendingMessage')}
              action={{
                label: t('result.openLobby'),
                onPress: () => navigation.navigate('QuizLobby', undefined, { pop: true }),
              }}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
