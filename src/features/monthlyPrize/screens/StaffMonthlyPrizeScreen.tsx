import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowSkeleton, Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useMonthProgress } from '../api/hooks';
import { useMonthSummary } from '../api/staffHooks';
import { MonthOverview } from '../components/MonthOverview';
import { formatMonth, shiftMonth } from '../months';

const skeleton = (
  <View className="gap-3 px-4 pt-3">
    <Skeleton className="h-28 rounded-photo" />
    <RowSkeleton />
    <RowSkeleton />
  </View>
);

function MonthBrowser({ currentMonth }: { currentMonth: string }): ReactElement {
  const { t } = useTranslation('monthlyPrize');
  const [offset, setOffset] = useState(0);
  const month = shiftMonth(currentMonth, offset);

  return (
    <>
      <View className="flex-row items-center border-b border-border px-3.5 pb-2">
        <IconButton
          variant="filled"
          icon={ChevronLeft}
          label={t('staff.previousMonth')}
          onPress={() => setOffset(offset - 1)}
        />
        <Text variant="subheading" aria-live="polite" className="flex-1 text-center">
          {formatMonth(month, 'nameAndYear')}
        </Text>
        <IconButton
          variant="filled"
          icon={ChevronRight}
          label={t('staff.nextMonth')}
          onPress={() => setOffset(offset + 1)}
        />
      </View>
      <QueryBoundary query={useMonthSummary(month)} skeleton={skeleton}>
        {summary => <MonthOverview key={month} summary={summary} />}
      </QueryBoundary>
    </>
  );
}

export function StaffMonthlyPrizeScreen(): ReactElement {
  const { t } = useTranslation('monthlyPrize');
  return (
    <Screen>
      <Header title={t('staff.title')} />
      {/* The server decides which month it is in Vietnam. */}
      <QueryBoundary query={useMonthProgress()} skeleton={skeleton}>
        {({ month }) => <MonthBrowser currentMonth={month} />}
      </QueryBoundary>
    </Screen>
  );
}
