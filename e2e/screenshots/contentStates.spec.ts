import { captureScreens } from './captureScreens';

const LONG_TITLE =
  'Góc máy gỗ óc chó hai màn hình cong với đèn hắt tường và kệ trưng bày mô hình cũ';
const LONG_HANDLE = 'nguyen_hoang_mai_anh';
const longValuesByKey = {
  title: LONG_TITLE,
  contestTitle: LONG_TITLE,
  prize: LONG_TITLE,
  subject: LONG_TITLE,
  handle: LONG_HANDLE,
};

/** Passes every later JSON response through `reviver`. The database does not change. */
async function rewriteResponses(page, reviver) {
  await page.route(`${process.env.E2E_API_URL}/**`, async route => {
    if (route.request().resourceType() === 'image') return route.continue();
    const response = await route.fetch();
    const body = await response.text();
    await route.fulfill({ response, body: body && JSON.stringify(JSON.parse(body, reviver)) });
  });
  await page.evaluate(() => localStorage.removeItem('queryCache'));
}

async function openPath(page, path) {
  await page.goto(`${process.env.E2E_PREVIEW_URL}/${path}`);
  await page.waitForLoadState('networkidle');
}

/** Captures each of `pathsByName` as `<name>-<suffix>`. */
function capturePaths(suffix, role, reviver, pathsByName) {
  captureScreens(`${suffix} as ${role}`, { role, path: 'me' }, async ({ page, capture }) => {
    await rewriteResponses(page, reviver);
    for (const [name, path] of Object.entries(pathsByName)) {
      await openPath(page, path);
      await capture(`${name}-${suffix}`);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

const lengthenText = (key, value) =>
  typeof value === 'string' ? (longValuesByKey[key] ?? value) : value;
const removeItems = (key, value) => (key === 'items' ? [] : value);

capturePaths('long', 'member', lengthenText, {
  contests: '',
  'my-entries': 'me/entries',
  giveaways: 'giveaways',
  'quiz-lobby': 'quiz',
  me: 'me',
});

capturePaths('long', 'staff', lengthenText, { 'staff-entries': 'staff' });

capturePaths('empty', 'member', removeItems, {
  contests: '',
  giveaways: 'giveaways',
  inbox: 'notifications',
  feed: 'feed',
});

capturePaths('empty', 'staff', removeItems, {
  'staff-entries': 'staff',
  'staff-quizzes': 'staff/quizzes',
  'staff-audit-log': 'staff/audit-log',
});

captureScreens(
  'long results',
  { role: 'member', path: 'me' },
  async ({ page, t, pressButton, pressTab, scrollBy, capture }) => {
    await rewriteResponses(page, lengthenText);
    await openPath(page, 'me/entries');
    await page
      .getByRole('button', { name: `${LONG_TITLE}, ${LONG_TITLE}` })
      .last()
      .click();
    await scrollBy(200);
    await capture('contest-winners-long');

    await openPath(page, 'giveaways');
    await pressTab(t('giveaways:lists.finished.label'));
    await pressButton(LONG_TITLE);
    await capture('giveaway-drawn-long');

    await openPath(page, 'quiz');
    await pressButton(LONG_TITLE);
    await capture('quiz-result-long');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
);
