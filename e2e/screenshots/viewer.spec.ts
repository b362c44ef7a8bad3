import { expect } from '@playwright/test';
import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

/** Small steps, so that the gesture has a velocity by the time it is recognized. */
const DRAG_STEP_COUNT = 70;

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

captureScreens('entry photo', {}, async ({ page, t, pressButton, scrollBy, capture }) => {
  await pressButton('Đêm Neon: góc RGB đẹp nhất');
  const entryPhoto = page.getByRole('button', { name: t('viewer:open', { title: '' }) }).first();
  await entryPhoto.waitFor();
  await scrollBy(2000);
  await capture('viewer-entry-tiles');
  await entryPhoto.click();
  await capture('viewer-entry');

  await dragPointer(page, { x: 160, y: 380 }, { x: 160, y: 640 });

  await expect(entryPhoto).toBeVisible();
});

captureScreens('setup photos', { path: 'gallery' }, async ({ page, t, pressButton, capture }) => {
  const [{ id }] = (await callServer('GET', '/setups')).items;
  const photoCount = (await callServer('GET', `/setups/${id}`)).photos.length;
  await page.goto(`${process.env.E2E_PREVIEW_URL}/setups/${id}`);
  await pressButton(t('setups:detail.photo', { position: 1, count: photoCount }));
  await capture('viewer');

  await dragPointer(page, { x: 300, y: 420 }, { x: 20, y: 420 });
  await page.getByText(`2 / ${photoCount}`).waitFor();
  await pressButton(t('viewer:previous'));
  await page.getByText(`1 / ${photoCount}`).waitFor();
  await page.mouse.dblclick(160, 420, { delay: 40 });
  await capture('viewer-zoomed');
});
