import { useEffect } from 'react';
import { getServerTime } from '@/api/serverClock';
import { useAccount } from '@/features/auth/api/hooks';
import { useAccountValue } from '@/store/accountValues';

/** When this device first loaded the signed-in account, in ISO 8601 on the server's clock. */
export function useSignInTime(): string | undefined {
  const [signInTime, setSignInTime] = useAccountValue<string>('signInTime');
  // The response that carried the account has also set the server clock.
  const { isSuccess } = useAccount();

  useEffect(() => {
    if (isSuccess && !signInTime) setSignInTime(new Date(getServerTime()).toISOString());
  }, [isSuccess, signInTime, setSignInTime]);

  return signInTime;
}
