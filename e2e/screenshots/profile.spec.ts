import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

async function openProfile(page, userId) {
  await page.goto(`${process.env.E2E_PREVIEW_URL}/members/${userId}`);
  await page.getByRole('heading', { name: /^@/ }).waitFor();
}

captureScreens('profile', { role: 'member' }, async ({ page, t, pressButton, capture }) => {
  const { userId } = await callServer('POST', '/test/factories/signInAs', { handle: 'thuylinh' });
  await openProfile(page, userId);
  await capture('profile');
  await pressButton(t('profile:block'));
  await capture('profile-block');
  await pressButton(t('actions.notNow'));
  await pressButton(t('actions.more'));
  await capture('profile-menu');
  await pressButton(t('profile:menu.report'));
  await page.getByRole('radio').first().click();
  await capture('report-sheet');
});

captureScreens('own profile', { role: 'newMember' }, async ({ page, session, capture }) => {
  await openProfile(page, session.userId);
  await capture('profile-own-empty');
});
