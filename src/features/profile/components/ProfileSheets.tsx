import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useAccount } from '@/features/auth/api/hooks';
import { BlockSheet } from '@/features/moderation/components/BlockSheet';
import { DecisionSheet } from '@/features/moderation/components/DecisionSheet';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';

export type ProfileSheetName = 'menu' | 'report' | 'block' | 'suspend';

interface ProfileSheetsProps {
  profile: Schemas['Profile'];
  sheetName: ProfileSheetName;
  /** Null closes the sheet. */
  onChange: (sheetName: ProfileSheetName | null) => void;
}

/** The overflow menu of another member's profile, and the sheets that it leads to. */
export function ProfileSheets({ profile, sheetName, onChange }: ProfileSheetsProps): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const canSuspend = useAccount().data?.role === 'staff' && !profile.isStaff;
  const closeSheet = (): void => onChange(null);

  switch (sheetName) {
    case 'menu':
      return (
        <BottomSheet title={`@${profile.handle}`} onClose={closeSheet}>
          <Card>
            <MenuRow icon={Flag} label={t('menu.report')} onPress={() => onChange('report')} />
            <MenuRow
              icon={Ban}
              label={t('menu.block')}
              isDestructive
              onPress={() => onChange('block')}
            />
            {canSuspend && (
              <MenuRow
                icon={UserX}
                label={t('menu.suspend')}
                isDestructive
                onPress={() => onChange('suspend')}
              />
            )}
          </Card>
        </BottomSheet>
      );
    case 'report':
      return <ReportSheet targetType="user" targetId={profile.id} onClose={closeSheet} />;
    case 'block':
      return (
        <BlockSheet
          member={profile}
          // The screens below this one usually show the blocked member's content.
          onBlocked={() => navigation.dispatch(StackActions.popToTop())}
          onClose={closeSheet}
        />
      );
    case 'suspend':
      return (
        <DecisionSheet decision={{ action: 'suspend', member: profile }} onClose={closeSheet} />
      );
  }
}
