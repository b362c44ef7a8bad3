import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { CARD_CLASS_NAME } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDateTime } from '@/i18n/format';
import { PostCounts } from './PostCounts';

export function StaffPostRow({ post }: { post: Schemas['StaffPost'] }): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const excerpt = post.excerpt || t('post.photoOnly');

  return (
    <Touchable
      label={post.isHidden ? `${excerpt}, ${t('staff.hidden')}` : excerpt}
      accessibilityHint={t('form.editTitle')}
      onPress={() => navigation.navigate('PostForm', { postId: post.id })}
      className={clsx(CARD_CLASS_NAME, 'gap-2 p-3')}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="textMuted" className="flex-1">
          {formatDateTime(post.postedAt)}
        </Text>
        {post.isHidden && <Chip tone="danger" icon={EyeOff} label={t('staff.hidden')} />}
        <Icon icon={Pencil} size={16} color="textMuted" />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 justify-between gap-2">
          <Text numberOfLines={2}>{excerpt}</Text>
          <PostCounts counts={post} />
        </View>
        {post.image && (
          <RemotePhoto photo={post.image} size="thumbnail" className="size-[68px] rounded-inner" />
        )}
      </View>
    </Touchable>
  );
}
