import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useStaffGift } from '../api/staffHooks';
import { GiftForm } from '../components/GiftForm';

function ExistingGiftForm({ giftId }: { giftId: string }): ReactElement {
  const query = useStaffGift(giftId);
  return (
    <QueryBoundary query={query} skeleton={<FormSkeleton />} waitsForFreshData>
      {gift => (
        <GiftForm gift={gift} fetchStock={async () => (await query.refetch()).data?.stock} />
      )}
    </QueryBoundary>
  );
}

export function GiftFormScreen({ route }: StaticScreenProps<{ giftId?: string }>): ReactElement {
  const { t } = useTranslation('gifts');
  const { giftId } = route.params;
  return (
    <Screen>
      <Header isModal title={t(giftId ? 'form.editTitle' : 'form.createTitle')} />
      {giftId ? <ExistingGiftForm giftId={giftId} /> : <GiftForm />}
    </Screen>
  );
}
