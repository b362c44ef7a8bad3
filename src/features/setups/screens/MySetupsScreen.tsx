import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useUserId } from '@/store/session';
import { useMemberSetups } from '../api/hooks';
import { SetupGrid } from '../components/SetupGrid';
import { useNewSetupPrompt } from '../hooks/useNewSetupPrompt';
import { MAX_SETUP_COUNT } from '../setupFormValues';

export function MySetupsScreen(): ReactElement {
  const { t } = useTranslation('setups');
  const setups = useMemberSetups(useUserId() ?? '');
  const newSetupPrompt = useNewSetupPrompt();
  const count = setups.data?.length ?? 0;
  const isAtLimit = count >= MAX_SETUP_COUNT;

  return (
    <Screen>
      <Header title={t('mine.title')} />
      <SetupGrid query={setups} empty={newSetupPrompt} />
      {count > 0 && (
        <ScreenFooter>
          <Text variant="caption" color="textMuted" className="text-center">
            {isAtLimit
              ? t('limitReached', { count })
              : t('mine.count', { count, limit: MAX_SETUP_COUNT })}
          </Text>
          <Button {...newSetupPrompt.action} icon={Plus} label={t('add')} isDisabled={isAtLimit} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
