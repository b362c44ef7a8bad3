import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { GiveawayList } from '../components/GiveawayList';
import { GiveawayRow } from '../components/GiveawayRow';

export function StaffGiveawaysScreen(): ReactElement {
  const { t } = useTranslation(['giveaways', 'common']);
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('title')} />
      <GiveawayList
        renderGiveaway={giveaway => (
          <GiveawayRow giveaway={giveaway}>
            {giveaway.status === 'open' && (
              <Button
                variant="secondary"
                isCompact
                label={t('common:actions.edit')}
                onPress={() => navigation.navigate('GiveawayForm', { giveawayId: giveaway.id })}
              />
            )}
          </GiveawayRow>
        )}
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('GiveawayForm', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
