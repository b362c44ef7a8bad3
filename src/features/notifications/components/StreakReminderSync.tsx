import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/api/serverClock';
import { showErrorToast } from '@/components/toasts';
import { useAccount } from '@/features/auth/api/hooks';
import { useServices } from '@/services/services';
import { getNextStreakReminder, useStreakReminderSetting } from '../streakReminder';

const REMINDER_ID = 'streak';

/** Keeps one local reminder scheduled, and moves it when the member checks in. */
export function StreakReminderSync(): null {
  const { t } = useTranslation('notifications');
  const { reminders } = useServices();
  const { data: account } = useAccount();
  const [isOn] = useStreakReminderSetting();

  useEffect(() => {
    // Until the account loads, the reminder from the last launch is the best estimate.
    if (isOn && !account) return;
    const nowMs = getServerTime();
    const canCheckIn = account?.handle && !account.isSuspended;
    const reminder = isOn && canCheckIn ? getNextStreakReminder(account, nowMs) : null;
    if (!reminder) {
      reminders.cancel(REMINDER_ID).catch(showErrorToast);
      return;
    }

    reminders
      .schedule({
        id: REMINDER_ID,
        title:
          reminder.streak > 0
            ? t('streakReminder.continueTitle', { count: reminder.streak })
            : t('streakReminder.startTitle'),
        body: t('streakReminder.body'),
        // The device fires it by its own clock, which may differ from the server's.
        time: new Date(Date.now() + reminder.timeMs - nowMs),
        path: 'rewards',
      })
      .catch(showErrorToast);
  }, [account, isOn, reminders, t]);

  return null;
}
