import { expect, test } from '@playwright/test';
import { getControl, openPreview } from '../preview';

const MAX_FIRST_SCREEN_BYTES = 400_000;
const VISIBLE_TILE_COUNT = 8;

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
