import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/toasts';
import { useServices } from '@/services/services';
import { useAccountValue } from '@/store/accountValues';

export const REMINDER_LEAD_MINUTES = 5;

const REMINDER_ID = 'quiz';

export function useQuizReminderSetting(): [boolean, (isOn: boolean) => void] {
  const [isOn = false, setIsOn] = useAccountValue<boolean>('isQuizReminderOn');
  return [isOn, setIsOn];
}

/** Keeps the device's reminder on the next quiz, which staff may move or cancel. */
export function useQuizReminderSync(nextQuiz: Schemas['NextQuiz'] | undefined): void {
  const { t } = useTranslation('quiz');
  const { reminders } = useServices();
  const [isOn] = useQuizReminderSetting();
  const isLoaded = nextQuiz !== undefined;
  const { title, startsAt } = nextQuiz?.quiz ?? {};

  useEffect(() => {
    if (!isLoaded) return;

    function updateReminder(): void {
      const delayMs = startsAt
        ? Date.parse(startsAt) - REMINDER_LEAD_MINUTES * 60_000 - getServerTime()
        : 0;
      const update =
        isOn && title && delayMs > 0
          ? reminders.schedule({
              id: REMINDER_ID,
              title,
              body: t('reminder.body', { minutes: REMINDER_LEAD_MINUTES }),
              // The device fires it by its own clock.
              time: new Date(Date.now() + delayMs),
              path: 'quiz',
            })
          : reminders.cancel(REMINDER_ID);
      update.catch(showErrorToast);
    }

    updateReminder();
    // An exact-alarm grant from Settings applies only to reminders that are scheduled after it.
    return focusManager.subscribe(isFocused => {
      if (isFocused) updateReminder();
    });
  }, [isLoaded, isOn, title, startsAt, reminders, t]);
}
