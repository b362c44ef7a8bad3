import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

captureScreens('sign-in', { path: 'me' }, async ({ page, t, pressButton, capture }) => {
  await pressButton(t('auth:signIn'));
  await capture('sign-in-email');

  const email = `guest${Math.floor(Math.random() * 1e6)}@example.com`;
  await page.getByLabel(t('auth:email.label')).fill(email);
  await pressButton(t('auth:email.submit'));
  await page.getByLabel(t('auth:code.label')).fill('482');
  await capture('sign-in-code');

  const { code } = await callServer('GET', `/test/sign-in-code?email=${email}`);
  await page.getByLabel(t('auth:code.label')).fill(code);
  await pressButton(t('auth:registration.submit'));
  await capture('sign-in-registration');

  await pressButton(t('actions.close'));
  await capture('me-unregistered');
});
