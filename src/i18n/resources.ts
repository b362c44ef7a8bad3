import enAccount from '@/locales/en/account.json';
import enAddresses from '@/locales/en/addresses.json';
import enAuth from '@/locales/en/auth.json';
import enBadges from '@/locales/en/badges.json';
import enCommon from '@/locales/en/common.json';
import enContests from '@/locales/en/contests.json';
import enDeliveries from '@/locales/en/deliveries.json';
import enEntries from '@/locales/en/entries.json';
import enFeed from '@/locales/en/feed.json';
import enGifts from '@/locales/en/gifts.json';
import enGiveaways from '@/locales/en/giveaways.json';
import enLeaderboard from '@/locales/en/leaderboard.json';
import enModeration from '@/locales/en/moderation.json';
import enMonthlyPrize from '@/locales/en/monthlyPrize.json';
import enNotifications from '@/locales/en/notifications.json';
import enPhotos from '@/locales/en/photos.json';
import enProfile from '@/locales/en/profile.json';
import enQuiz from '@/locales/en/quiz.json';
import enRanks from '@/locales/en/ranks.json';
import enRewards from '@/locales/en/rewards.json';
import enSetups from '@/locales/en/setups.json';
import enStaff from '@/locales/en/staff.json';
import enViewer from '@/locales/en/viewer.json';
import enWidget from '@/locales/en/widget.json';
import viAccount from '@/locales/vi/account.json';
import viAddresses from '@/locales/vi/addresses.json';
import viAuth from '@/locales/vi/auth.json';
import viBadges from '@/locales/vi/badges.json';
import viCommon from '@/locales/vi/common.json';
import viContests from '@/locales/vi/contests.json';
import viDeliveries from '@/locales/vi/deliveries.json';
import viEntries from '@/locales/vi/entries.json';
import viFeed from '@/locales/vi/feed.json';
import viGifts from '@/locales/vi/gifts.json';
import viGiveaways from '@/locales/vi/giveaways.json';
import viLeaderboard from '@/locales/vi/leaderboard.json';
import viModeration from '@/locales/vi/moderation.json';
import viMonthlyPrize from '@/locales/vi/monthlyPrize.json';
import viNotifications from '@/locales/vi/notifications.json';
import viPhotos from '@/locales/vi/photos.json';
import viProfile from '@/locales/vi/profile.json';
import viQuiz from '@/locales/vi/quiz.json';
import viRanks from '@/locales/vi/ranks.json';
import viRewards from '@/locales/vi/rewards.json';
import viSetups from '@/locales/vi/setups.json';
import viStaff from '@/locales/vi/staff.json';
import viViewer from '@/locales/vi/viewer.json';
import viWidget from '@/locales/vi/widget.json';

/** One namespace per feature. */
export const resources = {
  en: {
    account: enAccount,
    addresses: enAddresses,
    auth: enAuth,
    badges: enBadges,
    common: enCommon,
    contests: enContests,
    deliveries: enDeliveries,
    entries: enEntries,
    feed: enFeed,
    gifts: enGifts,
    giveaways: enGiveaways,
    leaderboard: enLeaderboard,
    moderation: enModeration,
    monthlyPrize: enMonthlyPrize,
    notifications: enNotifications,
    photos: enPhotos,
    profile: enProfile,
    quiz: enQuiz,
    ranks: enRanks,
    rewards: enRewards,
    setups: enSetups,
    staff: enStaff,
    viewer: enViewer,
    widget: enWidget,
  },
  vi: {
    account: viAccount,
    addresses: viAddresses,
    auth: viAuth,
    badges: viBadges,
    common: viCommon,
    contests: viContests,
    deliveries: viDeliveries,
    entries: viEntries,
    feed: viFeed,
    gifts: viGifts,
    giveaways: viGiveaways,
    leaderboard: viLeaderboard,
    moderation: viModeration,
    monthlyPrize: viMonthlyPrize,
    notifications: viNotifications,
    photos: viPhotos,
    profile: viProfile,
    quiz: viQuiz,
    ranks: viRanks,
    rewards: viRewards,
    setups: viSetups,
    staff: viStaff,
    viewer: viViewer,
    widget: viWidget,
  },
};
