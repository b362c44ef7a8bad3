import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

captureScreens(
  'rewards',
  { role: 'member', path: 'rewards' },
  async ({ t, pressButton, capture }) => {
    await capture('rewards');
    await pressButton(t('actions.seeAll'));
    await capture('missions');
    await pressButton(t('actions.back'));
    await pressButton(t('rewards:history.title'));
    await capture('wallet-history');
  }
);

captureScreens('rewards as a guest', { path: 'rewards' }, ({ capture }) =>
  capture('rewards-guest')
);

captureScreens(
  'first check-in',
  { role: 'newMember', path: 'me/wallet' },
  async ({ page, t, session, pressButton, capture }) => {
    await capture('wallet-history-empty');
    await callServer('POST', '/test/factories/grantPoints', { userId: session.id, points: 95 });
    await pressButton(t('rewards:history.emptyAction'));
    await pressButton(t('rewards:checkIn.action', { reward: 5 }));
    await page.getByText(t('badges:celebration.title.label')).waitFor();
    await capture('celebration');
    await pressButton(t('badges:celebration.close'));
    await capture('rewards-checked-in');
  }
);

captureScreens(
  'wallet adjustment',
  { role: 'staff', path: 'staff/wallet-adjustment' },
  async ({ page, t, pressButton, capture }) => {
    await page.getByLabel(t('rewards:adjustment.handle')).fill('@tuan_kb');
    await page.getByLabel(t('rewards:adjustment.amount'), { exact: true }).fill('150');
    await page.getByLabel(t('fields.reason')).fill('Bù điểm cho buổi đố vui bị gián đoạn');
    await capture('staff-wallet-adjustment');
    await pressButton(t('rewards:adjustment.review'));
    await page.getByText(t('rewards:adjustment.confirmTitle')).waitFor();
    await capture('staff-wallet-adjustment-review');
  }
);
