import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useContest } from '../api/hooks';
import { ResultsForm } from '../components/ResultsForm';

export function ContestResultsScreen({
  route,
}: StaticScreenProps<{ contestId: string }>): ReactElement {
  const { t } = useTranslation('contests');
  return (
    <Screen>
      <Header isModal title={t('results.title')} />
      <QueryBoundary query={useContest(route.params.contestId)} skeleton={<FormSkeleton />}>
        {contest => <ResultsForm contest={contest} />}
      </QueryBoundary>
    </Screen>
  );
}
