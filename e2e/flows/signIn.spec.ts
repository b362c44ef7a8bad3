import { expect, test } from '@playwright/test';
import { getControl, openPreview } from '../preview';

test('a list on another tab renders again after sign-in', async ({ page }) => {
  const contestCard = getControl(page, 'button', 'Gỗ ấm, dây gọn');
  await openPreview(page, '');
  await expect(contestCard).toBeVisible();

  await getControl(page, 'tab', 'Me').click();
  await getControl(page, 'button', 'Sign in').click();
  await getControl(page, 'button', 'Test member').click();
  await expect(getControl(page, 'button', 'Sign out')).toBeAttached();
  await getControl(page, 'tab', 'Contests').click();

  await expect(contestCard).toBeInViewport();
});
