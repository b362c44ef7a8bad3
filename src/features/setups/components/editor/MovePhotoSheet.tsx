import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';

interface MovePhotoSheetProps extends SheetProps {
  index: number;
  photoCount: number;
  onMove: (toIndex: number) => void;
}

/** Reorders without dragging, which a screen reader cannot do. */
export function MovePhotoSheet({
  index,
  photoCount,
  onMove,
  onClose,
}: MovePhotoSheetProps): ReactElement {
  const { t } = useTranslation('setups');
  const moves = [
    { icon: Star, label: t('photos.makeCover'), toIndex: 0 },
    { icon: ArrowLeft, label: t('photos.moveEarlier'), toIndex: index - 1 },
    { icon: ArrowRight, label: t('photos.moveLater'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < photoCount);

  return (
    <BottomSheet title={t('photos.name', { position: index + 1 })} onClose={onClose}>
      <Card>
        {moves.map(({ icon, label, toIndex }) => (
          <MenuRow
            key={label}
            icon={icon}
            label={label}
            onPress={() => {
              onMove(toIndex);
              onClose();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
