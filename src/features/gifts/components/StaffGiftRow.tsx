import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { CARD_CLASS_NAME } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PointsAmount } from './PointsAmount';
import { StockChip } from './StockChip';

export function StaffGiftRow({ gift }: { gift: Schemas['Gift'] }): ReactElement {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  return (
    <Touchable
      label={gift.name}
      aria-valuetext={gift.isActive ? t('stock', { stock: gift.stock }) : t('staff.inactive')}
      onPress={() => navigation.navigate('GiftForm', { giftId: gift.id })}
      className={clsx(CARD_CLASS_NAME, 'flex-row items-center gap-3 p-3')}
    >
      <RemotePhoto photo={gift.image} size="thumbnail" className="size-16 rounded-inner" />
      <View className="flex-1 gap-1.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {gift.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <PointsAmount points={gift.cost} />
          <StockChip stock={gift.stock} />
          {!gift.isActive && <Chip icon={EyeOff} label={t('staff.inactive')} />}
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
