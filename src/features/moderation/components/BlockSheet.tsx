import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showSuccessToast } from '@/components/toasts';
import { useBlockMember } from '../api/hooks';

interface BlockSheetProps extends SheetProps {
  member: Schemas['MemberSummary'];
  onBlocked: () => void;
}

export function BlockSheet({ member, onBlocked, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const blockMember = useBlockMember();
  const { id, handle } = member;

  function finishBlocking(): void {
    showSuccessToast(t('block.done', { handle }));
    onClose();
    onBlocked();
  }

  return (
    <ConfirmSheet
      title={t('block.title', { handle })}
      message={t('block.message')}
      action={{
        label: t('block.confirm'),
        variant: 'danger',
        isLoading: blockMember.isPending,
        requiresConnection: true,
        onPress: () => blockMember.mutate(id, { onSuccess: finishBlocking }),
      }}
      onClose={onClose}
    />
  );
}
