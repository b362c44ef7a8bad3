import { expect } from '@playwright/test';
import { getControl } from '../preview';
import { captureScreens } from './captureScreens';

const getBox = (page, name) => getControl(page, 'button', name).boundingBox();

captureScreens(
  'gallery',
  { role: 'member', path: 'gallery' },
  async ({ page, t, pressButton, scrollBy, capture }) => {
    await capture('gallery');
    await pressButton(t('setups:gallery.sortTitle'));
    await capture('gallery-sort');
    await getControl(page, 'radio', t('setups:gallery.sorts.gear')).click();
    await page.getByRole('searchbox').fill('ghế gaming');
    await page.getByText(t('setups:gallery.noResultsTitle')).waitFor();
    await capture('gallery-no-results');
    await pressButton(t('setups:gallery.showAll'));
    await pressButton('Gỗ óc chó và đồng thau');
    await capture('setup-detail');
    await scrollBy(600);
    await pressButton(t('actions.more'));
    await capture('setup-menu');
    await page.mouse.click(160, 200);
    await pressButton('Keychron Q1 Pro');
    await capture('gear-setups');
  }
);

captureScreens(
  'no setups',
  { role: 'newMember', path: 'me/setups' },
  async ({ page, t, pressButton, capture }) => {
    await capture('my-setups-empty');
    await pressButton(t('setups:build'));
    await pressButton(t('actions.save'));
    await page.getByText(t('photos:required')).waitFor();
    await capture('setup-editor-invalid');
  }
);

captureScreens(
  'setup editor',
  { role: 'member', path: 'me/setups' },
  async ({ page, t, pressButton, scrollBy, capture }) => {
    await capture('my-setups');
    await pressButton('Trắng tinh khôi');
    await pressButton(t('actions.more'));
    await pressButton(t('setups:editor.editTitle'));

    // The first upload is refused, and the second stays in flight.
    await page.route('**/media', () => undefined);
    await page.route(
      '**/media',
      route => route.fulfill({ status: 422, json: { code: 'corrupt_image' } }),
      { times: 1 }
    );
    await pressButton(t('setups:photos.add'));
    const pendingChooser = page.waitForEvent('filechooser');
    await pressButton(t('photos:source.library'));
    await (
      await pendingChooser
    ).setFiles(
      ['setup-11-wide', 'setup-11-detail'].map(name => `server/dev/demo-photos/${name}.webp`)
    );
    await getControl(page, 'button', t('setups:photos.retry', { position: 3 })).waitFor();
    await capture('setup-editor');

    const source = await getBox(page, t('setups:photos.retry', { position: 3 }));
    const target = await getBox(page, t('setups:photos.name', { position: 2 }));
    await page.mouse.move(source.x + 30, source.y + 60);
    await page.mouse.down();
    await capture('setup-editor-dragging');
    await page.mouse.move(target.x + 30, target.y + 60, { steps: 20 });
    await page.mouse.up();
    await expect(
      getControl(page, 'button', t('setups:photos.retry', { position: 2 }))
    ).toBeVisible();

    await pressButton(t('setups:photos.name', { position: 3 }));
    await capture('setup-editor-move');
    await pressButton(t('setups:photos.makeCover'));
    await pressButton(t('setups:gear.add'));
    await page.getByLabel(t('setups:gear.brand'), { exact: true }).fill('k');
    await capture('gear-editor');
    await pressButton('Keychron');
    await pressButton('Q1 Pro');
    await pressButton(t('actions.done'));
    await scrollBy(1000);
    await pressButton(t('setups:editor.delete'));
    await capture('setup-editor-delete');
  }
);
