import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { contestRoutes } from './features/contests/routes.ts';
import { contestStaffRoutes } from './features/contests/staff-routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { legalRoutes } from './features/legal/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { staffRoutes } from './features/staff/routes.ts';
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
];

export const routes = createRouter();

routes.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});

for (const featureRouter of featureRouters) routes.route('/', featureRouter);
