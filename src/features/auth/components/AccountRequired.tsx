import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useUserId } from '@/store/session';
import { SignInPrompt } from './SignInPrompt';

function AccountRequired({ children }: { children: ReactNode }): ReactElement {
  const userId = useUserId();
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <Screen>
      <Header />
      <SignInPrompt />
    </Screen>
  );
}

/** The `layout` of a screen that shows one's own data. A guest sees a sign-in prompt instead. */
export function renderWithAccount({ children }: { children: ReactNode }): ReactElement {
  return <AccountRequired>{children}</AccountRequired>;
}
