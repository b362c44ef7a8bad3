import { captureScreens } from './captureScreens';

captureScreens(
  'entry queue',
  { role: 'staff', path: 'staff' },
  async ({ t, pressButton, capture }) => {
    await capture('staff-entries');
    await pressButton(t('entries:review.reject'));
    await capture('staff-reject-entry');
  }
);

captureScreens(
  'tools',
  { role: 'staff', path: 'staff/tools' },
  async ({ t, pressButton, capture }) => {
    await capture('staff-tools');
    await pressButton(t('staff:auditLog.title'));
    await capture('staff-audit-log');
  }
);
