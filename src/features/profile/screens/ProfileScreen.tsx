import type { StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Monitor from 'lucide-react-native/icons/monitor';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useMemberSetups } from '@/features/setups/api/hooks';
import { SetupGrid } from '@/features/setups/components/SetupGrid';
import { useNewSetupPrompt } from '@/features/setups/hooks/useNewSetupPrompt';
import { useUserId } from '@/store/session';
import { useProfile } from '../api/hooks';
import { ProfileOverview } from '../components/ProfileOverview';
import { type ProfileSheetName, ProfileSheets } from '../components/ProfileSheets';

export function ProfileScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const runAsMember = useMemberAction();
  const { userId } = route.params;
  const isOwn = useUserId() === userId;
  const setups = useMemberSetups(userId);
  const newSetupPrompt = useNewSetupPrompt();
  const [sheetName, setSheetName] = useState<ProfileSheetName | null>(null);
  const openSheet = (name: ProfileSheetName): void => runAsMember(() => setSheetName(name));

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
          <SetupGrid
            query={setups}
            header={
              <ProfileOverview profile={profile} isOwn={isOwn} onBlock={() => openSheet('block')} />
            }
            empty={
              isOwn
                ? newSetupPrompt
                : {
                    icon: Monitor,
                    title: t('empty.title'),
                    message: t('empty.message', { handle: profile.handle }),
                  }
            }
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
