import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { categoryIcons, getGearName } from '../gear';

interface GearRowProps {
  item: Schemas['GearItem'];
  onPress: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function GearRow({ item, onPress, children }: GearRowProps): ReactElement {
  const { t } = useTranslation('setups');
  const name = getGearName(item);
  const description = [t(`categories.${item.category}`), item.notes].filter(Boolean).join(' · ');
  return (
    <Touchable
      label={name}
      aria-valuetext={description}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={categoryIcons[item.category]} />
      <View className="flex-1">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}
