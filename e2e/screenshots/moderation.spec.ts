import { captureScreens } from './captureScreens';

captureScreens(
  'report queue',
  { role: 'staff', path: 'staff' },
  async ({ page, t, pressButton, scrollBy, capture }) => {
    await page.getByRole('tab', { name: t('staff:queues.reports') }).click();
    await capture('staff-reports');
    await scrollBy(700);
    await capture('staff-reports-scrolled');
    await pressButton(t('moderation:decisions.suspend.label'));
    await capture('staff-suspend');
  }
);

captureScreens(
  'restrictions',
  { role: 'staff', path: 'staff/restrictions' },
  async ({ t, pressTab, capture }) => {
    await capture('staff-hidden');
    await pressTab(t('moderation:states.suspended'));
    await capture('staff-suspended');
  }
);

captureScreens('blocked members', { role: 'member', path: 'me/blocked' }, ({ capture }) =>
  capture('blocked-members')
);

captureScreens('no blocked members', { role: 'newMember', path: 'me/blocked' }, ({ capture }) =>
  capture('blocked-members-empty')
);
