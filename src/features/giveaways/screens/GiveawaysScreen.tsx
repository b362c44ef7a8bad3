import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { GiveawayList } from '../components/GiveawayList';
import { GiveawayRow } from '../components/GiveawayRow';
import { OpenGiveawayCard } from '../components/OpenGiveawayCard';

export function GiveawaysScreen(): ReactElement {
  const { t } = useTranslation('giveaways');
  return (
    <Screen>
      <Header title={t('title')} />
      <GiveawayList
        renderGiveaway={giveaway =>
          giveaway.status === 'open' ? (
            <OpenGiveawayCard giveaway={giveaway} />
          ) : (
            <GiveawayRow giveaway={giveaway} />
          )
        }
      />
    </Screen>
  );
}
