import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useContest } from '../api/hooks';
import { ContestForm } from '../components/ContestForm';

function ExistingContestForm({ contestId }: { contestId: string }): ReactElement {
  return (
    <QueryBoundary query={useContest(contestId)} skeleton={<FormSkeleton />} waitsForFreshData>
      {contest => <ContestForm contest={contest} />}
    </QueryBoundary>
  );
}

export function ContestFormScreen({
  route,
}: StaticScreenProps<{ contestId?: string }>): ReactElement {
  const { t } = useTranslation('contests');
  const { contestId } = route.params;
  return (
    <Screen>
      <Header isModal title={t(contestId ? 'form.editTitle' : 'form.createTitle')} />
      {contestId ? <ExistingContestForm contestId={contestId} /> : <ContestForm />}
    </Screen>
  );
}
