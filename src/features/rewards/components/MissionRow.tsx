import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/IconTile';
import { PointsIcon } from '@/components/PointsIcon';
import { ProgressBar } from '@/components/ProgressBar';
import { RowSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isMissionComplete, missionTypes } from '../missionTypes';

/** Opens the screen where the mission is done. */
export function MissionRow({ mission }: { mission: Schemas['Mission'] }): ReactElement {
  const { t } = useTranslation('rewards');
  const navigation = useNavigation();
  const { key, period, progress, target, reward } = mission;
  const { icon, openScreen } = missionTypes[key];
  const isComplete = isMissionComplete(mission);
  const name = t(`missions.names.${key}`);
  const status = isComplete
    ? t('missions.complete')
    : t(`missions.progress.${period}`, { progress, target });

  return (
    <Touchable
      label={t('missions.rowLabel', { name, status, reward })}
      onPress={() => openScreen(navigation)}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={isComplete ? Check : icon} tone={isComplete ? 'success' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <Text variant="bodyStrong" className="flex-1 pr-1">
            {name}
          </Text>
          <PointsIcon size={15} />
          <Text variant="label">+{reward}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar fraction={progress / target} label={name} />
          </View>
          <Text variant="caption" color="textMuted" className="min-w-24 text-right">
            {status}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function MissionListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View className="gap-1">
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </View>
  );
}
