import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { ContestCard } from '../components/ContestCard';
import { ContestList } from '../components/ContestList';

export function ContestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Contests')}>
        <InboxButton />
      </TabHeader>
      <ContestList renderContest={contest => <ContestCard contest={contest} />} />
    </Screen>
  );
}
