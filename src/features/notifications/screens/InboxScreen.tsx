import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { useMarkRead, useNotifications } from '../api/hooks';
import { NotificationRow } from '../components/NotificationRow';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useNavigation();
  const notifications = useNotifications();
  const { mutate: markRead } = useMarkRead();
  const newestUnreadId = notifications.data?.find(notification => !notification.isRead)?.id;

  useEffect(() => {
    if (newestUnreadId !== undefined) markRead(newestUnreadId);
  }, [newestUnreadId, markRead]);

  return (
    <Screen>
      <Header title={t('inbox.title')}>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Header>
      <PaginatedList
        query={notifications}
        renderItem={notification => <NotificationRow notification={notification} />}
        skeleton={<RowSkeleton />}
        empty={{
          icon: Bell,
          title: t('inbox.emptyTitle'),
          message: t('inbox.emptyMessage'),
          action: {
            label: t('common:actions.browseContests'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Contests' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
