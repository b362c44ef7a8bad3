import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

const EMPTY_PAGE = { items: [], nextCursor: null, ownRow: null };

const routeHandlers = {
  loading: () => undefined,
  error: route => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  empty: route => route.fulfill({ json: EMPTY_PAGE }),
};

/** Captures the screen at `path` while requests to `endpoint` hang, fail and return no items. */
function captureListStates(name, role, path, endpoint) {
  captureScreens(`${name} states`, { role }, async ({ page, capture }) => {
    const isEndpoint = url => url.origin === process.env.E2E_API_URL && url.pathname === endpoint;
    for (const [state, handleRoute] of Object.entries(routeHandlers)) {
      await page.route(isEndpoint, handleRoute);
      const pendingRequest = page.waitForRequest(request => isEndpoint(new URL(request.url())));
      await page.goto(`${process.env.E2E_PREVIEW_URL}/${path}`);
      await pendingRequest;
      await capture(`${name}-${state}`);
    }
  });
}

captureListStates('gallery', 'guest', 'gallery', '/setups');
captureListStates('rank', 'member', 'rank', '/leaderboard');
captureListStates('gift-catalog', 'guest', 'rewards', '/gifts');
captureListStates('deliveries', 'member', 'me/deliveries', '/me/deliveries');
captureListStates('staff-hidden', 'staff', 'staff/restrictions', '/staff/hidden-content');

captureScreens('guest and missing content', {}, async ({ page, t, capture }) => {
  const [gift] = (await callServer('GET', '/gifts')).items;
  await page.goto(`${process.env.E2E_PREVIEW_URL}/gifts/${gift.id}`);
  await page.getByRole('heading', { name: gift.name }).waitFor();
  await capture('gift-guest');
  await page.goto(`${process.env.E2E_PREVIEW_URL}/setups/${gift.id}`);
  await page.getByText(t('states.notFoundTitle')).waitFor();
  await capture('setup-not-found');
});

captureScreens(
  'offline',
  { role: 'member', path: 'gallery' },
  async ({ page, t, pressButton, pressTab, capture }) => {
    await pressTab(t('tabs.Rewards'));
    await page.getByRole('button', { name: 'Thảm bàn XL' }).waitFor();
    await pressTab(t('tabs.Gallery'));
    await pressButton('Góc Synthwave');
    await page.getByText(t('setups:gear.title'), { exact: true }).waitFor();
    await page.context().setOffline(true);
    await capture('setup-offline');
    await pressButton(t('actions.back'));
    await pressTab(t('tabs.Rewards'));
    await capture('rewards-offline');
    await pressTab(t('tabs.Rank'));
    await capture('rank-offline');
  }
);
