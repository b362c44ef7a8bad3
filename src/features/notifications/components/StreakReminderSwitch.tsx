import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { showErrorToast } from '@/components/toasts';
import { useServices } from '@/services/services';
import { useStreakReminderSetting } from '../streakReminder';

/** A setting of this device, so it also works offline. */
export function StreakReminderSwitch(): ReactElement {
  const { t } = useTranslation('notifications');
  const { reminders } = useServices();
  const [isOn = false, setIsOn] = useStreakReminderSetting();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function setReminder(isRequested: boolean): Promise<void> {
    const isAllowed = isRequested && (await reminders.requestPermission());
    setIsPermissionDenied(isRequested && !isAllowed);
    setIsOn(isAllowed);
  }

  return (
    <>
      <Card>
        <SwitchRow
          label={t('streakReminder.label')}
          description={t('streakReminder.description')}
          isOn={isOn}
          onChange={isRequested => void setReminder(isRequested).catch(showErrorToast)}
        />
      </Card>
      {isPermissionDenied && (
        <>
          <Notice tone="warning" icon={BellOff} message={t('streakReminder.permissionDenied')} />
          <Button
            variant="secondary"
            isCompact
            label={t('streakReminder.openSettings')}
            onPress={() => void Linking.openSettings().catch(showErrorToast)}
          />
        </>
      )}
    </>
  );
}
