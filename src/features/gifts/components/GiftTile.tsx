import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';
import { PointsIcon } from '@/components/PointsIcon';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format';

export function GiftTile({ gift }: { gift: Schemas['Gift'] }): ReactElement {
  const { t } = useTranslation(['gifts', 'common']);
  const navigation = useNavigation();
  const isOutOfStock = gift.stock === 0;

  return (
    <Touchable
      label={gift.name}
      aria-valuetext={isOutOfStock ? t('outOfStock') : t('common:points', { count: gift.cost })}
      onPress={() => navigation.navigate('GiftDetail', { giftId: gift.id })}
      className="gap-1.5 pb-1"
    >
      <RemotePhoto photo={gift.image} size="thumbnail" className="aspect-[5/4] rounded-photo">
        {isOutOfStock && (
          <View className="absolute inset-0 items-center justify-center bg-overlay">
            <Chip label={t('outOfStock')} />
          </View>
        )}
        <View className="absolute left-2 top-2 min-h-[26px] flex-row items-center gap-1 rounded-field bg-overlay px-2">
          <PointsIcon size={14} />
          <Text variant="captionStrong" color="onDark">
            {formatNumber(gift.cost)}
          </Text>
        </View>
      </RemotePhoto>
      <Text variant="bodyStrong" numberOfLines={2}>
        {gift.name}
      </Text>
    </Touchable>
  );
}
