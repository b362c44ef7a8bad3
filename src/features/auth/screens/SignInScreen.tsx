import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowSkeleton } from '@/components/states/Skeleton';
import { useUserId } from '@/store/session';
import { useAccount } from '../api/hooks';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { RegistrationStep } from '../components/RegistrationStep';

/** Registers a new account, then returns to the screen where the guest started. */
function AccountStep(): ReactElement {
  const account = useAccount();
  const closeScreen = useCloseScreen();
  const isRegistered = Boolean(account.data?.handle);

  useEffect(() => {
    if (isRegistered) closeScreen();
  }, [isRegistered, closeScreen]);

  const skeleton = (
    <View className="p-4">
      <RowSkeleton />
    </View>
  );
  return (
    <QueryBoundary query={account} skeleton={skeleton}>
      {() => !isRegistered && <RegistrationStep />}
    </QueryBoundary>
  );
}

export function SignInScreen(): ReactElement {
  const isSignedIn = useUserId() !== null;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isSignedIn) {
    return (
      <Screen>
        <Header isModal />
        <AccountStep />
      </Screen>
    );
  }
  if (isCodeSent) {
    return (
      <Screen>
        <Header onBack={() => setIsCodeSent(false)} />
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header isModal />
      <EmailStep
        initialEmail={email}
        onCodeSent={sentEmail => {
          setEmail(sentEmail);
          setIsCodeSent(true);
        }}
      />
    </Screen>
  );
}
