import { captureScreens } from './captureScreens';

captureScreens('me', { role: 'member', path: 'me' }, async ({ t, pressButton, capture }) => {
  await capture('me');
  await pressButton(t('account:language.title'));
  await capture('me-language');
});
