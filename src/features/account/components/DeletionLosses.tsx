import Coins from 'lucide-react-native/icons/coins';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

const LOSSES = [
  { key: 'content', icon: Images },
  { key: 'points', icon: Coins },
  { key: 'deliveries', icon: PackageX },
  { key: 'details', icon: MapPin },
] as const;

export function DeletionLosses(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card className="gap-3 p-3.5">
      {LOSSES.map(({ key, icon }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="danger" />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`deletion.losses.${key}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`deletion.losses.${key}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
