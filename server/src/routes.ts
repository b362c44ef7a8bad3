import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { contestRoutes } from './features/contests/routes.ts';
import { contestStaffRoutes } from './features/contests/staff-routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { legalRoutes } from './features/legal/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { staffRoutes } from './features/staff/routes.ts';
import { setupRoutes } from './features/setups/routes.ts';
import { profileRoutes } from './features/profiles/routes.ts';
import { moderationRoutes } from './workflows/moderation/routes.ts';
import { moderationStaffRoutes } from './workflows/moderation/staff-routes.ts';
import { blockRoutes } from './workflows/blocking/routes.ts';
import { checkInRoutes } from './features/check-ins/routes.ts';
import { walletRoutes } from './features/wallet/routes.ts';
import { walletStaffRoutes } from './features/wallet/staff-routes.ts';
import { achievementRoutes } from './features/achievements/routes.ts';
import { leaderboardRoutes } from './features/leaderboards/routes.ts';
import { addressRoutes } from './features/addresses/routes.ts';
import { giftRoutes } from './features/gifts/routes.ts';
import { giftStaffRoutes } from './features/gifts/staff-routes.ts';
import { deliveryRoutes } from './features/deliveries/routes.ts';
import { deliveryStaffRoutes } from './features/deliveries/staff-routes.ts';
import { monthlyPrizeRoutes } from './features/monthly-prizes/routes.ts';
import { monthlyPrizeStaffRoutes } from './features/monthly-prizes/staff-routes.ts';
import { giveawayRoutes } from './features/giveaways/routes.ts';
import { giveawayStaffRoutes } from './features/giveaways/staff-routes.ts';
import { sharePageRoutes } from './features/share-pages/routes.ts';
import { quizRoutes } from './features/quizzes/routes.ts';
import { quizStaffRoutes } from './features/quizzes/staff-routes.ts';
import { feedRoutes } from './features/feed/routes.ts';
import { feedStaffRoutes } from './features/feed/staff-routes.ts';
import { accountDeletionRoutes } from './workflows/account-deletion/routes.ts';
import { dataExportRoutes } from './features/data-export/routes.ts';
import { createRouter } from './platform/http/router.ts';

const featureRouters = [
  accountRoutes,
  authRoutes,
  contestRoutes,
  contestStaffRoutes,
  healthRoutes,
  legalRoutes,
  mediaRoutes,
  notificationRoutes,
  staffRoutes,
  setupRoutes,
  profileRoutes,
  moderationRoutes,
  moderationStaffRoutes,
  blockRoutes,
  checkInRoutes,
  walletRoutes,
  walletStaffRoutes,
  achievementRoutes,
  leaderboardRoutes,
  addressRoutes,
  giftRoutes,
  giftStaffRoutes,
  deliveryRoutes,
  deliveryStaffRoutes,
  monthlyPrizeRoutes,
  monthlyPrizeStaffRoutes,
  giveawayRoutes,
  giveawayStaffRoutes,
  sharePageRoutes,
  quizRoutes,
  quizStaffRoutes,
  feedRoutes,
  feedStaffRoutes,
  accountDeletionRoutes,
  dataExportRoutes,
];

export const routes = createRouter();

routes.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});

for (const featureRouter of featureRouters) routes.route('/', featureRouter);
