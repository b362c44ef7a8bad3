import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate, formatDateTime } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

export function formatContestDates({ startsAt, endsAt }: Schemas['ContestSummary']): string {
  return i18n.t('contests:dateRange', { start: formatDate(startsAt), end: formatDateTime(endsAt) });
}

export function ContestDates({ contest }: { contest: Schemas['ContestSummary'] }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={Calendar} size={14} color="textMuted" />
      <Text variant="caption" color="textMuted" className="shrink">
        {formatContestDates(contest)}
      </Text>
    </View>
  );
}
