import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useContest } from '@/features/contests/api/hooks';
import { EntryForm } from '../components/EntryForm';

export function EntryFormScreen({ route }: StaticScreenProps<{ contestId: string }>): ReactElement {
  const { t } = useTranslation('entries');
  return (
    <Screen>
      <Header isModal title={t('form.title')} />
      <QueryBoundary
        query={useContest(route.params.contestId)}
        skeleton={<FormSkeleton />}
        waitsForFreshData
      >
        {contest => <EntryForm contest={contest} />}
      </QueryBoundary>
    </Screen>
  );
}
