import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate, formatDateTime } from '@/i18n/format';

export function ContestDates({ contest }: { contest: Schemas['ContestSummary'] }): ReactElement {
  const { t } = useTranslation('contests');
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={Calendar} size={14} color="textMuted" />
      <Text variant="caption" color="textMuted" className="shrink">
        {t('dateRange', {
          start: formatDate(contest.startsAt),
          end: formatDateTime(contest.endsAt),
        })}
      </Text>
    </View>
  );
}
