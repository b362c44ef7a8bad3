import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { Skeleton } from '@/components/states/Skeleton';
import { useOwnEntries } from '../api/hooks';
import { OwnEntryCard } from '../components/OwnEntryCard';

export function MyEntriesScreen(): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('own.title')} />
      <PaginatedList
        query={useOwnEntries()}
        renderItem={entry => <OwnEntryCard entry={entry} />}
        skeleton={<Skeleton className="h-[104px] rounded-card" />}
        empty={{
          icon: Camera,
          title: t('own.emptyTitle'),
          message: t('own.emptyMessage'),
          action: {
            label: t('common:actions.browseContests'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Contests' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
