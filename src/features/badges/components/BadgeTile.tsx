import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatBadgeStatus } from '../formatBadgeStatus';
import { BadgeCoin } from './BadgeCoin';

interface BadgeTileProps {
  badge: Schemas['Badge'];
  onPress: () => void;
}

export function BadgeTile({ badge, onPress }: BadgeTileProps): ReactElement {
  const { t } = useTranslation('badges');
  const { key, progress, target, earnedAt } = badge;
  const name = t(`names.${key}`);
  const status = formatBadgeStatus(badge);

  return (
    <Touchable
      label={`${name}, ${status}`}
      onPress={onPress}
      className="w-1/3 items-center gap-1 px-1"
    >
      <BadgeCoin badge={badge} size={84} />
      <Text variant="label" className="mt-1 grow text-center">
        {name}
      </Text>
      {!earnedAt && (
        <View className="w-[72px]">
          <ProgressBar fraction={progress / target} label={name} />
        </View>
      )}
      <Text variant="caption" color={earnedAt ? 'accent' : 'textMuted'}>
        {status}
      </Text>
    </Touchable>
  );
}
