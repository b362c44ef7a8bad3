import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { IconButton, type IconButtonVariant } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useUserId } from '@/store/session';

interface SetupMenuButtonProps {
  setup: Schemas['SetupDetail'];
  variant: IconButtonVariant;
}

export function SetupMenuButton({ setup, variant }: SetupMenuButtonProps): ReactElement {
  const { t } = useTranslation(['setups', 'common']);
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const isOwner = useUserId() === setup.member.id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectAction(): void {
    closeSheet();
    runAsMember(() =>
      isOwner ? navigation.navigate('SetupEditor', { setupId: setup.id }) : setOpenSheet('report')
    );
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <BottomSheet title={setup.title} onClose={closeSheet}>
          <Card>
            <MenuRow
              icon={isOwner ? Pencil : Flag}
              label={isOwner ? t('editor.editTitle') : t('common:actions.report')}
              onPress={selectAction}
            />
          </Card>
        </BottomSheet>
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="setup" targetId={setup.id} onClose={closeSheet} />
      )}
    </>
  );
}
