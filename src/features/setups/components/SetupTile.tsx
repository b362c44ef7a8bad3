import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HeartButton, PHOTO_PILL_CLASS_NAME } from './HeartButton';

export const TILE_ASPECT_CLASS_NAME = 'aspect-[8/7]';

/** Shares a wrapping row with the heart, so that a large heart count cannot cover it. */
function GearCountPill({ gearCount }: { gearCount: number }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="grow items-start pl-2">
      <View className={clsx('flex-row items-center rounded-full', PHOTO_PILL_CLASS_NAME)}>
        <Icon icon={Keyboard} size={14} color="onDark" />
        <Text variant="captionStrong" color="onDark">
          {gearCount}
        </Text>
      </View>
    </View>
  );
}

export const SetupTile = memo(function SetupTile({
  setup,
}: {
  setup: Schemas['SetupSummary'];
}): ReactElement {
  const { t } = useTranslation('setups');
  const navigation = useNavigation();
  const { handle } = setup.member;
  const gearCount = t('gearCount', { count: setup.gearCount });

  return (
    <View>
      <Touchable
        label={setup.title}
        aria-valuetext={t('tileDescription', { handle, gearCount })}
        onPress={() => navigation.navigate('SetupDetail', { setupId: setup.id })}
      >
        <RemotePhoto
          photo={setup.cover}
          size="thumbnail"
          className={clsx('mb-1.5 rounded-photo', TILE_ASPECT_CLASS_NAME)}
        />
        <Text variant="label" numberOfLines={1}>
          {setup.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          @{handle}
        </Text>
      </Touchable>
      {/* A sibling, because a screen reader cannot reach a button inside another. */}
      <View
        pointerEvents="box-none"
        className={clsx(
          'absolute top-0 w-full flex-row flex-wrap content-end items-center justify-end',
          TILE_ASPECT_CLASS_NAME
        )}
      >
        <GearCountPill gearCount={setup.gearCount} />
        <HeartButton setup={setup} variant="overlay" />
      </View>
    </View>
  );
});
