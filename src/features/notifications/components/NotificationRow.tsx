import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTimeAgo } from '@/i18n/format';
import {
  getNotificationDetail,
  getNotificationTitle,
  notificationTypes,
} from '../notificationTypes';

export function NotificationRow({
  notification,
}: {
  notification: Schemas['Notification'];
}): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { type, targetId, createdAt, isRead } = notification;
  const { icon, tone, openTarget } = notificationTypes[type];
  const title = getNotificationTitle(notification);
  const detail = getNotificationDetail(notification);
  const timeAgo = formatTimeAgo(createdAt, getServerTime());
  const label = [!isRead && t('inbox.new'), title, detail, timeAgo].filter(Boolean).join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => openTarget(navigation, targetId ?? '')}
      className="flex-row gap-3 py-1"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
        {detail !== null && <Text color="textMuted">{detail}</Text>}
        <Text variant="caption" color="textMuted">
          {timeAgo}
        </Text>
      </View>
      {!isRead && <View className="mt-2 size-2 rounded-full bg-progress" />}
    </Touchable>
  );
}
