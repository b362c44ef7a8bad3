import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TargetPhotos } from './TargetPhotos';

interface OwnerRowProps {
  owner: Schemas['TargetOwner'];
  /** The member is what was reported, rather than its owner. */
  isTarget: boolean;
}

function OwnerRow({ owner, isTarget }: OwnerRowProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <Touchable
      label={`@${owner.handle}`}
      disabled={owner.isSuspended}
      onPress={() => navigation.navigate('Profile', { userId: owner.id })}
      className="min-h-11 flex-row items-center gap-2.5"
    >
      <Avatar member={owner} size={isTarget ? 64 : 28} requiresAuthorization={owner.isSuspended} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant={isTarget ? 'subheading' : 'label'} numberOfLines={1} className="shrink">
          @{owner.handle}
        </Text>
        {isTarget && !owner.isSuspended && <Chip label={t('targetTypes.user')} />}
        {owner.isSuspended && <Chip tone="danger" label={t('states.suspended')} />}
      </View>
      {!owner.isSuspended && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Touchable>
  );
}

/** What was reported, in full, whether or not members can still see it. */
export function TargetPreview({ target }: { target: Schemas['ModerationTarget'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { type, title, details, photos, owner, isHidden } = target;
  if (type === 'user' && owner) return <OwnerRow owner={owner} isTarget />;

  const isRestricted = isHidden || owner?.isSuspended === true;
  return (
    <View className="gap-1">
      {photos.length > 0 && (
        // The viewer loads photos without the staff token, so it cannot show restricted ones.
        <Touchable
          label={t('queue.openPhotos')}
          disabled={isRestricted}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: 0 })}
          className="mb-1.5"
        >
          <TargetPhotos photos={photos} isRestricted={isRestricted} />
        </Touchable>
      )}
      <View className="flex-row items-start gap-2">
        <Text variant={type === 'post' ? 'body' : 'subheading'} className="flex-1">
          {title}
        </Text>
        <Chip
          tone={isHidden ? 'danger' : 'neutral'}
          label={t(isHidden ? 'states.hidden' : `targetTypes.${type}`)}
        />
      </View>
      {details.length > 0 && (
        <Text variant="caption" color="textMuted" selectable>
          {details.join('; ')}
        </Text>
      )}
      {owner && <OwnerRow owner={owner} isTarget={false} />}
    </View>
  );
}
