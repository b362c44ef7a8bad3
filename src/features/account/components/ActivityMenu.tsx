import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Monitor from 'lucide-react-native/icons/monitor';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { formatNumber } from '@/i18n/format';
import { useAccountCounts } from '../api/hooks';

function formatCount(count: number | undefined): string | undefined {
  return count ? formatNumber(count) : undefined;
}

export function ActivityMenu(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { data: counts } = useAccountCounts();

  return (
    <Card>
      <MenuRow
        icon={Camera}
        label={t('menu.entries')}
        value={formatCount(counts?.entryCount)}
        onPress={() => navigation.navigate('MyEntries')}
      />
      <MenuRow
        icon={Monitor}
        label={t('menu.setups')}
        value={formatCount(counts?.setupCount)}
        onPress={() => navigation.navigate('MySetups')}
      />
      <MenuRow
        icon={Package}
        label={t('menu.deliveries')}
        value={formatCount(counts?.deliveryCount)}
        onPress={() => navigation.navigate('MyDeliveries')}
      />
      <MenuRow
        icon={MapPin}
        label={t('menu.addresses')}
        value={formatCount(counts?.addressCount)}
        onPress={() => navigation.navigate('AddressBook')}
      />
      <MenuRow
        icon={Award}
        label={t('menu.badges')}
        value={formatCount(counts?.badgeCount)}
        onPress={() => navigation.navigate('Badges', {})}
      />
    </Card>
  );
}
