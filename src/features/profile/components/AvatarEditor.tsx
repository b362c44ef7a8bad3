import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isTransientError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showSuccessToast } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useCroppedPhotoPicker } from '@/features/photos/hooks/useCroppedPhotoPicker';
import { useTheme } from '@/theme/useTheme';
import { useSetAvatar } from '../api/hooks';
import { ProfileAvatar } from './ProfileAvatar';

const SQUARE = { width: 1, height: 1 };

/** One's own avatar, and a Retry button beside it after a failed save. */
export function AvatarEditor({ member }: { member: Schemas['MemberSummary'] }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const runAsMember = useMemberAction();
  const setAvatar = useSetAvatar(member.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveAvatar(uri: string | null): void {
    closeSheet();
    setAvatar.mutate(uri, {
      onSuccess: () => showSuccessToast(t(uri ? 'avatar.saved' : 'avatar.removed')),
    });
  }
  const { openPicker, pickerElement } = useCroppedPhotoPicker(SQUARE, saveAvatar);

  function choosePhoto(): void {
    closeSheet();
    openPicker();
  }

  return (
    <>
      <Touchable
        label={t('avatar.edit')}
        disabled={setAvatar.isPending}
        aria-busy={setAvatar.isPending}
        onPress={() => runAsMember(member.avatarUrl ? () => setOpenSheet('menu') : openPicker)}
      >
        <ProfileAvatar member={member}>
          {setAvatar.isPending && (
            <View className="absolute inset-1 items-center justify-center rounded-full bg-overlay">
              <ActivityIndicator color={colors.onDark} />
            </View>
          )}
          <View className="absolute bottom-0 right-0 size-8 items-center justify-center rounded-full border-2 border-background bg-primary">
            <Icon icon={Camera} size={15} color="onPrimary" />
          </View>
        </ProfileAvatar>
      </Touchable>
      {setAvatar.isError && isTransientError(setAvatar.error) && (
        <Button
          variant="danger"
          isCompact
          icon={RefreshCw}
          label={t('common:actions.retry')}
          requiresConnection
          onPress={() => saveAvatar(setAvatar.variables)}
        />
      )}
      {openSheet === 'menu' && (
        <BottomSheet title={t('avatar.title')} onClose={closeSheet}>
          <Card>
            <MenuRow icon={ImagePlus} label={t('avatar.choose')} onPress={choosePhoto} />
            <MenuRow
              icon={Trash2}
              label={t('avatar.remove')}
              isDestructive
              onPress={() => setOpenSheet('removal')}
            />
          </Card>
        </BottomSheet>
      )}
      {openSheet === 'removal' && (
        <ConfirmSheet
          title={t('avatar.removeTitle')}
          message={t('avatar.removeMessage')}
          action={{
            label: t('avatar.remove'),
            variant: 'danger',
            requiresConnection: true,
            onPress: () => saveAvatar(null),
          }}
          onClose={closeSheet}
        />
      )}
      {pickerElement}
    </>
  );
}
