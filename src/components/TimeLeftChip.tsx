import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '@/api/serverClock';
import { formatDuration } from '@/i18n/format';
import { Chip } from './Chip';

const UPDATE_INTERVAL_MS = 15_000;

interface TimeLeftChipProps {
  deadline: string;
  /** `left` reads "9 days left", and `until` reads "In 9 days". */
  wording?: 'left' | 'until';
}

/** For the corner of a cover photo. */
export function TimeLeftChip({
  deadline,
  wording = 'left',
}: TimeLeftChipProps): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useServerTime(UPDATE_INTERVAL_MS);
  if (nowMs >= Date.parse(deadline)) return null;
  return (
    <Chip
      tone="overlay"
      icon={Clock}
      label={t(`time.${wording}`, { duration: formatDuration(nowMs, deadline) })}
    />
  );
}
