import { chooseDemoPhoto } from '../preview';
import { captureScreens } from './captureScreens';

const OPEN_CONTEST = 'Đêm Neon: góc RGB đẹp nhất';

captureScreens(
  'contests',
  { role: 'member' },
  async ({ t, pressButton, pressTab, scrollBy, capture }) => {
    await capture('contests');
    await pressButton(OPEN_CONTEST);
    await capture('contest-detail');
    await scrollBy(2000);
    await capture('contest-entries');
    await pressButton(t('actions.back'));
    await pressTab(t('contests:phases.upcoming'));
    await pressButton('Phủ xanh góc máy');
    await capture('contest-upcoming');
    await pressButton(t('actions.back'));

    await pressTab(t('contests:phases.finished'));
    await capture('contests-finished');
    await pressButton('Góc máy của năm');
    await scrollBy(260);
    await capture('contest-winners');
  }
);

captureScreens('list states', {}, async ({ page, t, pressTab, capture }) => {
  await page.route('**/contests?state=upcoming', () => undefined);
  await pressTab(t('contests:phases.upcoming'));
  await capture('contests-loading');
  await page.route('**/contests?state=finished', route => route.abort());
  await pressTab(t('contests:phases.finished'));
  await capture('contests-error');
  await pressTab(t('contests:phases.open'));
  await page.context().setOffline(true);
  await capture('contests-offline');
});

captureScreens('timeout', {}, async ({ page, t, pressButton, capture }) => {
  await page.route(`${process.env.E2E_API_URL}/contests/*`, () => undefined);
  await pressButton(OPEN_CONTEST);
  await capture('contest-loading');
  await page.getByText(t('errors.timeout')).waitFor();
  await capture('contest-timeout');
});

captureScreens('entry form', { role: 'member' }, async ({ page, t, pressButton, capture }) => {
  await pressButton(OPEN_CONTEST);
  await pressButton(t('contests:enter.open'));
  await pressButton(t('entries:form.submit'));
  await capture('entry-form-invalid');
  await pressButton(t('photos:add'));
  await capture('photo-source');
  await chooseDemoPhoto(page, 'setup-03-wide', () => pressButton(t('photos:source.library')));
  await capture('photo-crop');
  await pressButton(t('photos:crop.confirm'));
  await page.getByLabel(t('fields.title')).fill('Góc trắng tối giản của mình');
  await page.getByLabel(t('entries:form.fullName')).fill('Nguyễn Thuỳ Linh');
  await page.getByLabel(t('fields.phone')).fill('0912345678');
  await capture('entry-form');
  // The variants share one database, which a real entry would change.
  await page.route('**/contests/*/entries', route => route.fulfill({ json: { code: 'K7QM4XD2' } }));
  await pressButton(t('entries:form.submit'));
  await page.getByText('K7QM4XD2').waitFor();
  await capture('entry-submitted');
});

captureScreens('my entries', { role: 'member', path: 'me/entries' }, ({ capture }) =>
  capture('my-entries')
);

captureScreens('no entries', { role: 'newMember', path: 'me/entries' }, ({ capture }) =>
  capture('my-entries-empty')
);

captureScreens(
  'staff contests',
  { role: 'staff', path: 'staff/contests' },
  async ({ page, t, pressButton, pressTab, scrollBy, capture }) => {
    await pressButton(t('actions.edit'));
    await scrollBy(400);
    await capture('staff-contest-form');
    await pressButton(t('actions.close'));
    await pressTab(t('contests:phases.finished'));
    await capture('staff-contests');
    await pressButton(t('contests:results.title'));
    await page.getByRole('checkbox').first().click();
    await capture('staff-contest-results');
  }
);
