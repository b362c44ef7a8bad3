import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Text } from '@/components/Text';
import { formatDate, formatDateTime } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

/** The time of the draw and the ticket count. */
export function formatGiveawayCaption({
  status,
  endsAt,
  ticketCount,
}: Schemas['GiveawaySummary']): string {
  const countLabel = i18n.t('giveaways:ticketCount', { count: ticketCount });
  if (status === 'cancelled') return countLabel;
  const timeLabel =
    status === 'drawn'
      ? i18n.t('giveaways:drawnOn', { date: formatDate(endsAt) })
      : i18n.t('giveaways:drawsAt', { time: formatDateTime(endsAt) });
  return `${timeLabel} · ${countLabel}`;
}

export function GiveawayCaption({
  giveaway,
}: {
  giveaway: Schemas['GiveawaySummary'];
}): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {formatGiveawayCaption(giveaway)}
    </Text>
  );
}
