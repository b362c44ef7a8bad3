import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '@/api/serverClock';
import { formatDuration } from '@/i18n/format';
import { Text } from './Text';

const UNITS = [
  { name: 'days', seconds: 86_400, modulus: Infinity },
  { name: 'hours', seconds: 3600, modulus: 24 },
  { name: 'minutes', seconds: 60, modulus: 60 },
  { name: 'seconds', seconds: 1, modulus: 60 },
] as const;

/** Refetches the screen when it reaches zero, because the server's state changes then. */
export function Countdown({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const nowMs = useServerTime(1000);
  const remainingSeconds = Math.max(0, Math.ceil((Date.parse(deadline) - nowMs) / 1000));
  const hasEnded = remainingSeconds === 0;

  useEffect(() => {
    if (hasEnded) void queryClient.invalidateQueries();
  }, [hasEnded, queryClient]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('time.left', { duration: formatDuration(0, remainingSeconds * 1000) })}
      className="flex-row gap-2"
    >
      {UNITS.map(({ name, seconds, modulus }) => (
        <View key={name} className="flex-1 items-center rounded-field bg-surface-muted py-2">
          <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
            {String(Math.floor(remainingSeconds / seconds) % modulus).padStart(2, '0')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`time.units.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
