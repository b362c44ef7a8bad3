import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { Section } from '@/components/Section';
import { PaginatedList } from '@/components/states/PaginatedList';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowSkeleton } from '@/components/states/Skeleton';
import { useNextQuiz, usePastQuizzes } from '../api/hooks';
import { JoinQuizButton } from '../components/JoinQuizButton';
import { NextQuizPanel } from '../components/NextQuizPanel';
import { QuizRow } from '../components/QuizRow';
import { QuizSkeleton } from '../components/QuizSkeleton';
import { useQuizReminderSync } from '../hooks/useQuizReminder';

export function QuizLobbyScreen(): ReactElement {
  const { t } = useTranslation('quiz');
  const nextQuiz = useNextQuiz();
  const pastQuizzes = usePastQuizzes();
  useQuizReminderSync(nextQuiz.data);

  return (
    <Screen>
      <Header title={t('title')} />
      <QueryBoundary query={nextQuiz} skeleton={<QuizSkeleton />}>
        {({ quiz }) => (
          <>
            <PaginatedList
              query={pastQuizzes}
              header={
                <View className="gap-4 px-4 pt-1">
                  <NextQuizPanel quiz={quiz} />
                  <Section title={t('lobby.past')} />
                </View>
              }
              renderItem={pastQuiz => <QuizRow quiz={pastQuiz} />}
              skeleton={<RowSkeleton />}
              empty={{
                icon: Trophy,
                title: t('lobby.noPastTitle'),
                message: t('lobby.noPastMessage'),
              }}
            />
            {quiz && (
              <ScreenFooter>
                <JoinQuizButton quiz={quiz} />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
