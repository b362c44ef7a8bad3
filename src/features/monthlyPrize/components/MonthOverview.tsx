import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/layout/Screen';
import { Section } from '@/components/Section';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { useEligibleMembers } from '../api/staffHooks';
import { EligibleMemberRow } from './EligibleMemberRow';
import { MonthSummaryCard } from './MonthSummaryCard';

export function MonthOverview({ summary }: { summary: Schemas['MonthSummary'] }): ReactElement {
  const { t } = useTranslation('monthlyPrize');
  const navigation = useNavigation();
  const { month, prize, threshold, hasEnded } = summary;
  const leaderCount = prize && !prize.closedAt ? prize.quantity : 0;

  return (
    <>
      <PaginatedList
        query={useEligibleMembers(month)}
        header={
          <View className="gap-5 px-4 pt-3">
            <MonthSummaryCard summary={summary} />
            <Section title={t('staff.eligibleMembers')} />
          </View>
        }
        renderItem={(member, index) => (
          <EligibleMemberRow member={member} rank={index + 1} isLeading={index < leaderCount} />
        )}
        skeleton={<RowSkeleton />}
        empty={{
          icon: Users,
          title: t('staff.emptyTitle'),
          message: t('staff.emptyMessage', { threshold }),
        }}
      />
      {!hasEnded && (
        <ScreenFooter>
          <Button
            label={t(prize ? 'staff.edit' : 'staff.create')}
            onPress={() => navigation.navigate('MonthlyPrizeForm', { month })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
