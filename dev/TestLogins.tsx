import { NavigationContainerRefContext } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/layout/Screen';
import { useRequestCode, useVerifyCode } from '@/features/auth/api/hooks';
import { useServices } from '@/services/services';
import { useUserId } from '@/store/session';

const emailByLabel = { 'Test member': 'linh_ng@example.com', 'Test staff': 'mod_ha@example.com' };

function useIsSignInOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () =>
      container?.addListener('state', () =>
        setIsOpen(container.getCurrentRoute()?.name === 'SignIn')
      ),
    [container]
  );
  return isOpen;
}

/** One-tap sign-in as a seeded account, with the code that the server really emailed. */
export function TestLogins(): ReactElement | null {
  const { apiUrl } = useServices();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const signIn = useMutation({
    mutationFn: async (email: string) => {
      await requestCode.mutateAsync(email);
      const response = await fetch(`${apiUrl}/dev/sign-in-code?email=${email}`);
      const { code } = (await response.json()) as { code: string };
      await verifyCode.mutateAsync({ email, code });
    },
  });
  const isGuest = useUserId() === null;

  if (!useIsSignInOpen() || !isGuest) return null;
  return (
    <KeyboardStickyView style={{ position: 'absolute', bottom: 0, width: '100%' }}>
      <ScreenFooter>
        <View className="flex-row gap-2">
          {Object.entries(emailByLabel).map(([label, email]) => (
            <Button
              key={email}
              variant="secondary"
              isCompact
              className="flex-1"
              label={label}
              isDisabled={signIn.isPending}
              onPress={() => signIn.mutate(email)}
            />
          ))}
        </View>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}
