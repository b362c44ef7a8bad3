import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { ViewablePhoto } from '@/features/viewer/components/ViewablePhoto';
import { useUserId } from '@/store/session';
import { ENTRY_PHOTO_CLASS_NAME, EntryCaption } from './EntryTile';

interface PublicEntryTileProps {
  entry: Schemas['PublicEntry'];
  onReport: () => void;
}

/** The photo opens the viewer, and the caption the member's profile. */
export function PublicEntryTile({ entry, onReport }: PublicEntryTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, photo, member } = entry;
  const isOwn = useUserId() === member.id;

  return (
    <View>
      <ViewablePhoto
        title={title}
        photo={photo}
        size="thumbnail"
        className={ENTRY_PHOTO_CLASS_NAME}
      />
      <View className="flex-row">
        <Touchable
          label={`@${member.handle}`}
          onPress={() => navigation.navigate('Profile', { userId: member.id })}
          className="flex-1"
        >
          <EntryCaption entry={entry} />
        </Touchable>
        {!isOwn && (
          <Touchable
            label={`${t('actions.report')}: ${title}`}
            onPress={onReport}
            className="absolute bottom-0 right-0 size-11 items-end justify-end p-1"
          >
            <Icon icon={Flag} size={14} color="textMuted" />
          </Touchable>
        )}
      </View>
    </View>
  );
}
