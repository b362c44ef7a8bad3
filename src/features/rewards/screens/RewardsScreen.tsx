import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/Section';
import { GiftCatalog } from '@/features/gifts/components/GiftCatalog';
import { MissionPreview } from '../components/MissionPreview';
import { WalletCard } from '../components/WalletCard';
import { useRefetchAtMidnight } from '../hooks/useRefetchAtMidnight';

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  const navigation = useNavigation();
  useRefetchAtMidnight();

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Rewards')}>
        <IconButton
          icon={History}
          variant="filled"
          label={t('history.title')}
          onPress={() => navigation.navigate('WalletHistory')}
        />
      </TabHeader>
      <GiftCatalog
        header={
          <View className="gap-4 px-4">
            <WalletCard />
            <MissionPreview />
            <Section title={t('gifts')} />
          </View>
        }
      />
    </Screen>
  );
}
