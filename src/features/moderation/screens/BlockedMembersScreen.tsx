import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { formatDate } from '@/i18n/format';
import { useBlockedMembers, useUnblockMember } from '../api/hooks';

type BlockedMember = Schemas['BlockedMember'];

function UnblockSheet({ member, onClose }: SheetProps & { member: BlockedMember }): ReactElement {
  const { t } = useTranslation('moderation');
  const unblockMember = useUnblockMember();
  const { id, handle } = member;

  function finishUnblocking(): void {
    showSuccessToast(t('unblock.done', { handle }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('unblock.title', { handle })}
      message={t('unblock.message')}
      action={{
        label: t('unblock.confirm'),
        isLoading: unblockMember.isPending,
        requiresConnection: true,
        onPress: () => unblockMember.mutate(id, { onSuccess: finishUnblocking }),
      }}
      onClose={onClose}
    />
  );
}

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const members = useBlockedMembers();
  const [memberToUnblock, setMemberToUnblock] = useState<BlockedMember | null>(null);

  return (
    <Screen>
      <Header title={t('blocked.title')} />
      <PaginatedList
        query={members}
        renderItem={member => (
          <Card className="flex-row items-center gap-3 p-3">
            <Avatar member={member} size={44} />
            <View className="flex-1">
              <Text variant="bodyStrong" numberOfLines={1}>
                @{member.handle}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('blocked.since', { date: formatDate(member.blockedAt) })}
              </Text>
            </View>
            <Button
              variant="secondary"
              isCompact
              label={t('unblock.label')}
              requiresConnection
              onPress={() => runAsMember(() => setMemberToUnblock(member))}
            />
          </Card>
        )}
        skeleton={<RowSkeleton />}
        empty={{
          icon: Ban,
          title: t('blocked.emptyTitle'),
          message: t('blocked.emptyMessage'),
          action: {
            label: t('blocked.browseGallery'),
            variant: 'secondary',
            onPress: () => navigation.navigate('Tabs', { screen: 'Gallery' }, { pop: true }),
          },
        }}
      />
      {memberToUnblock && (
        <UnblockSheet member={memberToUnblock} onClose={() => setMemberToUnblock(null)} />
      )}
    </Screen>
  );
}
