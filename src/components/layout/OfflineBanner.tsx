import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      className="mx-4 mt-1 flex-row items-center justify-center gap-2 rounded-field bg-warning-muted px-3 py-2"
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning" className="shrink">
        {t('states.offlineBanner')}
      </Text>
    </View>
  );
}
