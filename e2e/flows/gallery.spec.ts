import { expect, test } from '@playwright/test';
import { callServer, getControl, openPreview } from '../preview';

const MAX_FIRST_SCREEN_BYTES = 400_000;
const VISIBLE_TILE_COUNT = 8;
const SETUP_COUNT = 1000;
const PAGE_SIZE = 20;
const MAX_MOUNTED_TILE_COUNT = 40;

test('the first screen of the gallery downloads at most 400 KB', async ({ page }) => {
  const requests = [];
  page.on('requestfinished', request => {
    if (request.url().startsWith(process.env.E2E_API_URL)) requests.push(request);
  });

  await openPreview(page, 'gallery');
  await getControl(page, 'button', 'Góc Synthwave').waitFor();
  await expect
    .poll(() => requests.filter(request => request.url().includes('/media/')).length)
    .toBeGreaterThanOrEqual(VISIBLE_TILE_COUNT);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));

  const sizes = await Promise.all(requests.map(request => request.sizes()));
  const byteCount = sizes.reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0
  );
  expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_SCREEN_BYTES);
});

/** Serves `SETUP_COUNT` copies of a seeded setup, titled "Setup 1" and so on. */
async function routeLargeGallery(page) {
  const [template] = (await callServer('GET', '/setups')).items;
  await page.route(`${process.env.E2E_API_URL}/setups?*`, route => {
    const startIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const endIndex = startIndex + PAGE_SIZE;
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => {
      const position = startIndex + index + 1;
      return { ...template, id: `setup-${position}`, title: `Setup ${position}` };
    });
    return route.fulfill({
      json: { items, nextCursor: endIndex < SETUP_COUNT ? String(endIndex) : null },
    });
  });
}

test('scrolling 1,000 setups keeps the mounted tiles and the stored cache bounded', async ({
  page,
}) => {
  await routeLargeGallery(page);
  await openPreview(page, 'gallery');
  const getSetupTitle = position => page.getByText(`Setup ${position}`, { exact: true });
  await getSetupTitle(1).waitFor();
  await page.mouse.move(200, 400);

  const mountedTileCounts = [];
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    mountedTileCounts.push(await page.getByText(/^Setup \d+$/).count());
    expect(await getSetupTitle(SETUP_COUNT).count()).toBe(1);
  }).toPass({ intervals: [0], timeout: 70_000 });

  const storedCache = await page.evaluate(() => localStorage.queryCache);
  expect(Math.max(...mountedTileCounts)).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
  expect(storedCache.match(/"Setup \d+"/g)).toHaveLength(PAGE_SIZE);
});
