import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Header } from '@/components/layout/Header';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Text } from '@/components/Text';
import { useSavePhoto } from '../hooks/useSavePhoto';

interface ViewerControlsProps {
  photos: Schemas['Photo'][];
  index: number;
  onSelectIndex: (index: number) => void;
}

/** The arrows are the alternative to swiping. They wrap around, so that neither loses focus. */
export function ViewerControls({
  photos,
  index,
  onSelectIndex,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation('viewer');
  const insets = useSafeAreaInsets();
  const savePhoto = useSavePhoto();
  const photo = photos[index];
  const photoCount = photos.length;

  function renderArrow(direction: 'previous' | 'next'): ReactElement | null {
    if (photoCount === 1) return null;
    const step = direction === 'next' ? 1 : -1;
    return (
      <IconButton
        icon={direction === 'next' ? ChevronRight : ChevronLeft}
        variant="overlay"
        label={t(direction)}
        onPress={() => onSelectIndex((index + step + photoCount) % photoCount)}
      />
    );
  }

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 justify-between"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 12 }}
    >
      <View pointerEvents="box-none">
        <OfflineBanner />
        <Header isModal buttonVariant="overlay">
          {photoCount > 1 && (
            <View className="mr-2 rounded-full bg-overlay px-3 py-1.5">
              <Text
                variant="label"
                color="onDark"
                aria-live="polite"
                aria-label={t('position', { position: index + 1, photoCount })}
              >
                {index + 1} / {photoCount}
              </Text>
            </View>
          )}
        </Header>
      </View>
      <View pointerEvents="box-none" className="flex-row items-center justify-center gap-3 px-2">
        {renderArrow('previous')}
        <Button
          icon={Download}
          label={t('save.action')}
          className="shrink"
          isLoading={savePhoto.isPending}
          requiresConnection
          onPress={() => photo && savePhoto.mutate(photo)}
        />
        {renderArrow('next')}
      </View>
    </View>
  );
}
