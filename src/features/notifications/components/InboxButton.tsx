import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useUnreadSummary } from '../api/hooks';

const MAX_SHOWN_COUNT = 9;

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadSummary().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon={Bell}
      variant="filled"
      label={count > 0 ? t('inbox.unread', { count }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
          <Text variant="captionStrong" color="background" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
