import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FeedShortcut } from '@/features/feed/components/FeedShortcut';
import { GiveawayShortcut } from '@/features/giveaways/components/GiveawayShortcut';
import { QuizShortcut } from '@/features/quiz/components/QuizShortcut';
import { WalletButton } from '@/features/rewards/components/WalletButton';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { ContestCard } from '../components/ContestCard';
import { ContestList } from '../components/ContestList';

export function ContestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Contests')}>
        <WalletButton />
        <InboxButton />
      </TabHeader>
      <View className="flex-row gap-2 px-4">
        <GiveawayShortcut />
        <QuizShortcut />
        <FeedShortcut />
      </View>
      <ContestList renderContest={contest => <ContestCard contest={contest} />} />
    </Screen>
  );
}
