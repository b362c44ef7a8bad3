import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useGiveaway } from '../api/hooks';
import { GiveawayForm } from '../components/GiveawayForm';

function ExistingGiveawayForm({ giveawayId }: { giveawayId: string }): ReactElement {
  return (
    <QueryBoundary query={useGiveaway(giveawayId)} skeleton={<FormSkeleton />} waitsForFreshData>
      {giveaway => <GiveawayForm giveaway={giveaway} />}
    </QueryBoundary>
  );
}

export function GiveawayFormScreen({
  route,
}: StaticScreenProps<{ giveawayId?: string }>): ReactElement {
  const { t } = useTranslation('giveaways');
  const { giveawayId } = route.params;
  return (
    <Screen>
      <Header isModal title={t(giveawayId ? 'form.editTitle' : 'form.createTitle')} />
      {giveawayId ? <ExistingGiveawayForm giveawayId={giveawayId} /> : <GiveawayForm />}
    </Screen>
  );
}
