import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationButton } from '@/components/form/CancellationButton';
import { useCancelGiveaway } from '../api/staffHooks';

export function CancelGiveawayButton({ giveawayId }: { giveawayId: string }): ReactElement {
  const { t } = useTranslation('giveaways');
  const { mutateAsync } = useCancelGiveaway(giveawayId);
  return (
    <CancellationButton labels={t('cancel', { returnObjects: true })} onCancel={mutateAsync} />
  );
}
