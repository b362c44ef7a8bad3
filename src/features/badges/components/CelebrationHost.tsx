import { type ReactElement, useState } from 'react';
import { useAccount } from '@/features/auth/api/hooks';
import { useUserId } from '@/store/session';
import { usePendingCelebrations, useRecordCelebration } from '../api/hooks';
import { listCelebrations } from '../celebrations';
import { useCanCelebrate } from '../hooks/useCanCelebrate';
import { useSignInTime } from '../hooks/useSignInTime';
import { CelebrationSheet } from './CelebrationSheet';

function AccountCelebrations(): ReactElement | null {
  const account = useAccount().data;
  const signInTime = useSignInTime();
  const canCelebrate = useCanCelebrate() && Boolean(account?.handle) && !account?.isSuspended;
  const pending = usePendingCelebrations(canCelebrate ? signInTime : undefined);
  const { mutate: recordCelebration } = useRecordCelebration();
  const [closedKeys, setClosedKeys] = useState<string[]>([]);

  // A list restored from storage may hold what another device has since celebrated.
  if (!canCelebrate || !pending.isSuccess || !pending.isFetchedAfterMount) return null;
  const celebration = listCelebrations(pending.data).find(({ key }) => !closedKeys.includes(key));
  if (!celebration) return null;

  return (
    <CelebrationSheet
      key={celebration.key}
      celebration={celebration}
      onClose={() => {
        setClosedKeys([...closedKeys, celebration.key]);
        recordCelebration(celebration.record);
      }}
    />
  );
}

/** Celebrates each new badge and rank title once, one after another. */
export function CelebrationHost(): ReactElement | null {
  const userId = useUserId();
  return userId ? <AccountCelebrations key={userId} /> : null;
}
