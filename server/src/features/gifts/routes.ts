import { createRouter } from '../../platform/http/router.ts';

export const giftRoutes = createRouter();
