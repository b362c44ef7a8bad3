import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { type Decision, useReportedItems } from '../api/staffHooks';
import { DecisionSheet } from './DecisionSheet';
import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const items = useReportedItems();
  const [decision, setDecision] = useState<Decision | null>(null);

  return (
    <>
      <PaginatedList
        query={items}
        header={
          <Card className="mx-4 mt-3">
            <MenuRow
              icon={EyeOff}
              label={t('restrictions.open')}
              onPress={() => navigation.navigate('Restrictions')}
            />
          </Card>
        }
        renderItem={item => <ReportCard item={item} onSelectDecision={setDecision} />}
        skeleton={<PhotoSkeleton aspectClassName="aspect-[4/3]" />}
        empty={{
          icon: ShieldCheck,
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
          action: {
            label: t('common:actions.refresh'),
            variant: 'secondary',
            onPress: () => void items.refetch(),
          },
        }}
      />
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(null)} />}
    </>
  );
}
