import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatPhone } from '@/components/form/formatPhone';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { ViewablePhoto } from '@/features/viewer/components/ViewablePhoto';
import { formatTimeAgo } from '@/i18n/format';
import { useApproveEntry } from '../api/hooks';

interface PendingEntryCardProps {
  entry: Schemas['PendingEntry'];
  onReject: () => void;
}

export function PendingEntryCard({ entry, onReject }: PendingEntryCardProps): ReactElement {
  const { t } = useTranslation('entries');
  const approveEntry = useApproveEntry();
  // The card is recycled for other entries, and stays listed until the queue has refetched.
  const isApproving = approveEntry.variables?.id === entry.id && !approveEntry.isError;

  return (
    <Card className="gap-2 p-3">
      <ViewablePhoto
        title={entry.title}
        photo={entry.photo}
        size="full"
        className="aspect-[4/3] rounded-inner"
      />
      <View className="flex-row items-baseline gap-3">
        <Text variant="subheading" className="flex-1">
          {entry.title}
        </Text>
        <Text variant="label" color="textMuted">
          {entry.code}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Avatar member={entry.member} size={22} />
        <Text variant="caption" color="textMuted" className="flex-1">
          @{entry.member.handle} · {entry.contestTitle} ·{' '}
          {formatTimeAgo(entry.submittedAt, getServerTime())}
        </Text>
      </View>
      <View className="gap-0.5 border-t border-border pt-2">
        <Text variant="label" selectable>
          {entry.fullName} · {formatPhone(entry.phone)}
        </Text>
        {entry.note !== '' && <Text color="textMuted">{entry.note}</Text>}
      </View>
      <View className="mt-1 flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          className="flex-1"
          label={t('review.reject')}
          isDisabled={isApproving}
          requiresConnection
          onPress={onReject}
        />
        <Button
          isCompact
          className="flex-1"
          label={t('review.approve')}
          isLoading={isApproving}
          requiresConnection
          onPress={() =>
            approveEntry.mutate(entry, { onSuccess: () => showSuccessToast(t('review.approved')) })
          }
        />
      </View>
    </Card>
  );
}
