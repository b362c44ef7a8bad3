import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton, RowSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';
import { type Decision, type RestrictionKind, useRestrictions } from '../api/staffHooks';
import { DecisionButtons } from '../components/DecisionButtons';
import { DecisionSheet } from '../components/DecisionSheet';
import { TargetPreview } from '../components/TargetPreview';

const KINDS: RestrictionKind[] = ['hidden', 'suspended'];

export function RestrictionsScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [kind, setKind] = useState<RestrictionKind>('hidden');
  const [decision, setDecision] = useState<Decision | null>(null);
  const restrictions = useRestrictions(kind);

  return (
    <Screen>
      <Header title={t('restrictions.title')} />
      <SegmentedControl
        values={KINDS}
        selectedValue={kind}
        getLabel={value => t(`states.${value}`)}
        onSelect={setKind}
      />
      <PaginatedList
        key={kind}
        query={restrictions}
        renderItem={({ target, reason, createdAt }) => (
          <Card className="gap-2 p-3">
            <TargetPreview target={target} />
            <View className="border-t border-border pt-2">
              {reason !== null && <Text>“{reason}”</Text>}
              <Text variant="caption" color="textMuted">
                {formatDateTime(createdAt)}
              </Text>
            </View>
            <DecisionButtons target={target} onSelect={setDecision} />
          </Card>
        )}
        skeleton={
          kind === 'hidden' ? <PhotoSkeleton aspectClassName="aspect-[4/3]" /> : <RowSkeleton />
        }
        empty={{
          icon: kind === 'hidden' ? EyeOff : Ban,
          title: t(`restrictions.${kind}.emptyTitle`),
          message: t(`restrictions.${kind}.emptyMessage`),
          action: {
            label: t('restrictions.back'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          },
        }}
      />
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(null)} />}
    </Screen>
  );
}
