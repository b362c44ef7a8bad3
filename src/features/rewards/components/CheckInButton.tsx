import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useCheckIn } from '../api/hooks';
import { type CheckInState, CYCLE_REWARDS, getCycleDayIndex } from '../checkInCycle';

export function CheckInButton({ state }: { state: CheckInState }): ReactElement {
  const { t } = useTranslation('rewards');
  const runAsMember = useMemberAction();
  const { mutate, isPending } = useCheckIn();

  function checkIn(): void {
    mutate(undefined, {
      onSuccess: ({ reward }) => {
        playHaptic('success');
        // The card shows the result itself, and a toast would cover its top.
        AccessibilityInfo.announceForAccessibility(t('checkIn.success', { reward }));
      },
    });
  }

  return (
    <Button
      label={
        state.hasCheckedInToday
          ? t('checkIn.done')
          : t('checkIn.action', { reward: CYCLE_REWARDS[getCycleDayIndex(state)] })
      }
      isDisabled={state.hasCheckedInToday}
      isLoading={isPending}
      requiresConnection
      onPress={() => runAsMember(checkIn)}
    />
  );
}
