import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useStaffQuiz } from '../api/staffHooks';
import { QuizForm } from '../components/QuizForm';

function ExistingQuizForm({ quizId }: { quizId: string }): ReactElement {
  return (
    <QueryBoundary query={useStaffQuiz(quizId)} skeleton={<FormSkeleton />} waitsForFreshData>
      {quiz => <QuizForm quiz={quiz} />}
    </QueryBoundary>
  );
}

export function QuizFormScreen({ route }: StaticScreenProps<{ quizId?: string }>): ReactElement {
  const { t } = useTranslation('quiz');
  const { quizId } = route.params;
  return (
    <Screen>
      <Header isModal title={t(quizId ? 'form.editTitle' : 'form.createTitle')} />
      {quizId ? <ExistingQuizForm quizId={quizId} /> : <QuizForm />}
    </Screen>
  );
}
