import { captureScreens } from './captureScreens';

captureScreens(
  'inbox',
  { role: 'member', path: 'notifications' },
  async ({ t, pressButton, capture }) => {
    await capture('inbox');
    await pressButton(t('notifications:settings.title'));
    await capture('notification-settings');
  }
);

captureScreens('inbox as a guest', { path: 'notifications' }, ({ capture }) =>
  capture('inbox-guest')
);
