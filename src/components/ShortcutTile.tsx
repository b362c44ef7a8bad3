import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { CARD_CLASS_NAME } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ShortcutTileProps {
  icon: LucideIcon;
  title: string;
  status: string;
  onPress: () => void;
}

/** One of the three tiles above the contests. */
export function ShortcutTile({ icon, title, status, onPress }: ShortcutTileProps): ReactElement {
  return (
    <Touchable
      label={`${title}, ${status}`}
      onPress={onPress}
      className={clsx(CARD_CLASS_NAME, 'grow py-2.5 pl-2.5 pr-1')}
    >
      <Icon icon={icon} color="accent" />
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.15} className="mt-1">
        {title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {status}
      </Text>
    </Touchable>
  );
}
