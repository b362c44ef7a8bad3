import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

const LONG_HANDLE = 'nguyen_hoang_minh_20';
const LONG_TITLE =
  'Góc làm việc gỗ óc chó bên cửa sổ với hai màn hình cong và dàn loa kiểm âm cổ điển'.slice(0, 80);
const LARGE_NUMBER = 1_234_567;

const longValuesByKey = {
  handle: LONG_HANDLE,
  reporterHandle: LONG_HANDLE,
  title: LONG_TITLE,
  name: LONG_TITLE,
  sourceTitle: LONG_TITLE,
  model: LONG_TITLE,
  recipient: 'Công Tằng Tôn Nữ Nguyễn Hoàng Phương Linh',
  trackingCode: 'VTP1846205731846205731846205731846205731',
  cost: 1_000_000,
  stock: 100_000,
  streak: 1234,
  gain: LARGE_NUMBER,
  heartCount: LARGE_NUMBER,
  points: LARGE_NUMBER,
  // Equal to `points`, so that no celebration covers the screen.
  previousPoints: LARGE_NUMBER,
  receivedHeartCount: LARGE_NUMBER,
  score: LARGE_NUMBER,
  walletBalance: LARGE_NUMBER,
};

/** Replaces the values of `longValuesByKey` in every JSON response from now on. */
async function routeLongValues(page) {
  const replaceValue = (key, value) => value && (longValuesByKey[key] ?? value);
  await page.route(
    url => url.origin === process.env.E2E_API_URL && !url.pathname.startsWith('/media/'),
    async route => {
      const response = await route.fetch();
      const body = await response.text();
      await route.fulfill({
        response,
        body: body && JSON.stringify(JSON.parse(body, replaceValue)),
      });
    }
  );
}

/** `getPathsByName` resolves to the link path of each screen, by the name of its capture. */
function captureLongValues(role, getPathsByName) {
  captureScreens(`long values as ${role}`, { role }, async ({ page, capture }) => {
    await routeLongValues(page);
    for (const [name, path] of Object.entries(await getPathsByName())) {
      await page.goto(`${process.env.E2E_PREVIEW_URL}/${path}`, { waitUntil: 'networkidle' });
      await capture(`long-${name}`);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

captureLongValues('member', async () => {
  const [setup] = (await callServer('GET', '/setups')).items;
  const [gift] = (await callServer('GET', '/gifts')).items;
  return {
    gallery: 'gallery',
    setup: `setups/${setup.id}`,
    profile: `members/${setup.member.id}`,
    rank: 'rank',
    rewards: 'rewards',
    gift: `gifts/${gift.id}`,
    deliveries: 'me/deliveries',
    'blocked-members': 'me/blocked',
  };
});

captureLongValues('staff', () => ({
  'staff-gifts': 'staff/gifts',
  'staff-hidden': 'staff/restrictions',
  'staff-monthly-prize': 'staff/monthly-prize',
}));
