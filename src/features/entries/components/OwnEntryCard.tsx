import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { RankCoin } from '@/components/RankCoin';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { ClaimPrizeButton } from '@/features/deliveries/components/ClaimPrizeButton';
import { ViewablePhoto } from '@/features/viewer/components/ViewablePhoto';
import { EntryCode } from './EntryCode';

const chipByStatus = {
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
} as const;

export function OwnEntryCard({ entry }: { entry: Schemas['OwnEntry'] }): ReactElement {
  const { t } = useTranslation(['entries', 'contests']);
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const params = { contestId: entry.contest.id };

  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <ViewablePhoto
          title={entry.title}
          photo={entry.photo}
          size="thumbnail"
          className="h-[78px] w-[104px] rounded-inner"
        />
        <View className="flex-1 gap-0.5">
          <Touchable
            label={`${entry.title}, ${entry.contest.title}`}
            onPress={() => navigation.navigate('ContestDetail', params)}
            className="min-h-11 justify-center gap-0.5"
          >
            <Text variant="bodyStrong" numberOfLines={2}>
              {entry.title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {entry.contest.title}
            </Text>
          </Touchable>
          <View className="mt-1 flex-row flex-wrap items-center justify-between gap-1.5">
            <Chip {...chipByStatus[entry.status]} label={t(`statuses.${entry.status}`)} />
            <EntryCode code={entry.code} />
          </View>
        </View>
      </View>
      {entry.isHidden && <Notice tone="warning" message={t('hidden')} />}
      {entry.rejectReason !== null && <Notice tone="danger" message={entry.rejectReason} />}
      {entry.status === 'rejected' && entry.contest.state === 'open' && (
        <Button
          variant="secondary"
          isCompact
          label={t('contests:enter.again')}
          requiresConnection
          onPress={() => runAsMember(() => navigation.navigate('EntryForm', params))}
        />
      )}
      {entry.rank !== null && (
        <View className="flex-row items-center gap-2">
          <RankCoin rank={entry.rank} />
          <Text variant="bodyStrong" className="flex-1">
            {t('contests:rank', { count: entry.rank, ordinal: true })}
          </Text>
          <ClaimPrizeButton sourceId={entry.contest.id} />
        </View>
      )}
    </Card>
  );
}
