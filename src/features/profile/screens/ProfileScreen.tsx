import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { HeroScreen } from '@/components/layout/HeroScreen';
import type { EmptyStateProps } from '@/components/states/EmptyState';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useMemberSetups } from '@/features/setups/api/hooks';
import { SetupTile, TILE_ASPECT_CLASS_NAME } from '@/features/setups/components/SetupTile';
import { useUserId } from '@/store/session';
import { useProfile } from '../api/hooks';
import { ProfileOverview } from '../components/ProfileOverview';
import { type ProfileSheetName, ProfileSheets } from '../components/ProfileSheets';

export function ProfileScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const { userId } = route.params;
  const isOwn = useUserId() === userId;
  const setups = useMemberSetups(userId);
  const [sheetName, setSheetName] = useState<ProfileSheetName | null>(null);
  const openSheet = (name: ProfileSheetName): void => runMemberAction(() => setSheetName(name));

  function getEmptyState(handle: string): EmptyStateProps {
    if (!isOwn) {
      return { icon: Monitor, title: t('empty.title'), message: t('empty.message', { handle }) };
    }
    return {
      icon: Plus,
      title: t('ownEmpty.title'),
      message: t('ownEmpty.message'),
      action: {
        label: t('ownEmpty.action'),
        requiresConnection: true,
        onPress: () => runMemberAction(() => navigation.navigate('SetupEditor', {})),
      },
    };
  }

  return (
    <HeroScreen
      query={useProfile(userId)}
      getTitle={profile => `@${profile.handle}`}
      renderActions={(_profile, variant) =>
        !isOwn && (
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            variant={variant}
            onPress={() => openSheet('menu')}
          />
        )
      }
    >
      {(profile, onScroll) => (
        <>
          <PaginatedList
            query={setups}
            header={
              <ProfileOverview profile={profile} isOwn={isOwn} onBlock={() => openSheet('block')} />
            }
            columnCount={2}
            renderItem={setup => <SetupTile setup={setup} />}
            skeleton={<PhotoSkeleton aspectClassName={TILE_ASPECT_CLASS_NAME} />}
            empty={getEmptyState(profile.handle)}
            onScroll={onScroll}
          />
          {sheetName && (
            <ProfileSheets profile={profile} sheetName={sheetName} onChange={setSheetName} />
          )}
        </>
      )}
    </HeroScreen>
  );
}
