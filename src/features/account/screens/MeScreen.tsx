import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { TabHeader } from '@/components/layout/Header';
import { Screen, ScreenContent } from '@/components/layout/Screen';
import { SignInPrompt } from '@/features/auth/components/SignInPrompt';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { useUserId } from '@/store/session';
import { LanguageRow } from '../components/LanguageRow';
import { LegalMenu } from '../components/LegalMenu';
import { MemberMenu } from '../components/MemberMenu';

function GuestMenu(): ReactElement {
  return (
    <>
      <SignInPrompt />
      <Card>
        <LanguageRow />
      </Card>
      <LegalMenu />
    </>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <Screen>
      <TabHeader title={t('tabs.Me')}>
        <InboxButton />
      </TabHeader>
      {/* The key resets the scroll offset after signing out from the bottom of the menu. */}
      <ScreenContent key={userId}>{userId ? <MemberMenu /> : <GuestMenu />}</ScreenContent>
    </Screen>
  );
}
