import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTimeAgo } from '@/i18n/format';
import { openPost } from '../openPost';
import { describeCounts } from '../postCounts';
import { PostCounts } from './PostCounts';

interface PostCardProps {
  post: Schemas['GroupPost'];
  onOpenMenu: () => void;
}

export function PostCard({ post, onOpenMenu }: PostCardProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const timeAgo = formatTimeAgo(post.postedAt, getServerTime());

  return (
    <Card>
      <Touchable
        role="link"
        label={[post.excerpt || t('post.photoOnly'), timeAgo, describeCounts(post)].join(', ')}
        accessibilityHint={t('post.open')}
        onPress={() => openPost(post)}
        className="gap-2.5 p-3"
      >
        <Text variant="caption" color="textMuted" className="pr-10 pt-0.5">
          {timeAgo}
        </Text>
        {post.excerpt !== '' && <Text numberOfLines={6}>{post.excerpt}</Text>}
        {post.image && (
          <RemotePhoto photo={post.image} size="full" className="aspect-[5/3] rounded-inner" />
        )}
        <View className="flex-row items-center">
          <PostCounts counts={post} />
          <View className="ml-auto pl-3">
            <Icon icon={ExternalLink} size={16} color="textMuted" />
          </View>
        </View>
      </Touchable>
      {/* Outside the link, which a screen reader treats as one element. */}
      <View className="absolute right-0 top-0">
        <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={onOpenMenu} />
      </View>
    </Card>
  );
}
