import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connectivity';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useNotificationSettings, useSaveNotificationSettings } from '../api/hooks';
import { StreakReminderSwitch } from '../components/StreakReminderSwitch';

const CATEGORIES: Schemas['AlertCategory'][] = [
  'entry_reviews',
  'new_contests',
  'new_giveaways',
  'wins',
  'deliveries',
];

function AlertSwitches({ mutedCategories }: Schemas['NotificationSettings']): ReactElement {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const saveSettings = useSaveNotificationSettings();

  function setAlert(category: Schemas['AlertCategory'], isOn: boolean): void {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    saveSettings.mutate({
      mutedCategories: isOn ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <Card>
      {CATEGORIES.map(category => (
        <SwitchRow
          key={category}
          label={t(`settings.categories.${category}.label`)}
          description={t(`settings.categories.${category}.description`)}
          isOn={!mutedCategories.includes(category)}
          isDisabled={!isOnline}
          onChange={isOn => setAlert(category, isOn)}
        />
      ))}
    </Card>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenContent>
        <Text color="textMuted">{t('settings.message')}</Text>
        <QueryBoundary
          query={useNotificationSettings()}
          skeleton={<Skeleton className="h-80 rounded-card" />}
        >
          {settings => <AlertSwitches {...settings} />}
        </QueryBoundary>
        <StreakReminderSwitch />
      </ScreenContent>
    </Screen>
  );
}
