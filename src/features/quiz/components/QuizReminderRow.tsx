import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { SwitchRow } from '@/components/SwitchRow';
import { showErrorToast, showInfoToast } from '@/components/toasts';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useServices } from '@/services/services';
import { REMINDER_LEAD_MINUTES, useQuizReminderSetting } from '../hooks/useQuizReminder';

export function QuizReminderRow(): ReactElement {
  const { t } = useTranslation('quiz');
  const { reminders } = useServices();
  const { openExactAlarmSettings } = reminders;
  const runAsMember = useMemberAction();
  const [isOn, setIsOn] = useQuizReminderSetting();

  async function enableReminder(): Promise<void> {
    if (await reminders.requestPermission()) setIsOn(true);
    else showInfoToast(t('reminder.denied'));
  }

  return (
    <Card>
      <SwitchRow
        label={t('reminder.label')}
        description={t('reminder.description', { minutes: REMINDER_LEAD_MINUTES })}
        isOn={isOn}
        onChange={shouldRemind =>
          shouldRemind
            ? runAsMember(() => void enableReminder().catch(showErrorToast))
            : setIsOn(false)
        }
      />
      {isOn && openExactAlarmSettings && (
        <MenuRow
          icon={AlarmClock}
          label={t('reminder.allowExactAlarms')}
          onPress={() => void openExactAlarmSettings().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
