import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Text } from '@/components/Text';
import { formatDate, formatDateTime } from '@/i18n/format';

/** The time of the draw and the ticket count. */
export function GiveawayCaption({
  giveaway: { status, endsAt, ticketCount },
}: {
  giveaway: Schemas['GiveawaySummary'];
}): ReactElement {
  const { t } = useTranslation('giveaways');
  const countLabel = t('ticketCount', { count: ticketCount });
  const timeLabel =
    status === 'drawn'
      ? t('drawnOn', { date: formatDate(endsAt) })
      : t('drawsAt', { time: formatDateTime(endsAt) });
  return (
    <Text variant="caption" color="textMuted">
      {status === 'cancelled' ? countLabel : `${timeLabel} · ${countLabel}`}
    </Text>
  );
}
