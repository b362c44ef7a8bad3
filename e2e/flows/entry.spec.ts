import { expect, test } from '@playwright/test';
import { callServer, chooseDemoPhoto, getControl, openPreview } from '../preview';

const CONTEST_TITLE = 'Đêm Neon: góc RGB đẹp nhất';
const ENTRY_TITLE = 'Góc máy đầu tiên';

const clickButton = (page, name) => getControl(page, 'button', name).click();

async function registerMember(page, email) {
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  const { code } = await callServer('GET', `/test/sign-in-code?email=${email}`);
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Handle').fill('@New_Member');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Join Deskglow');
}

async function submitEntry(page) {
  await clickButton(page, 'Add a photo');
  await chooseDemoPhoto(page, 'gift-keyboard', () => clickButton(page, 'Choose from library'));
  await clickButton(page, 'Use photo');
  await expect(getControl(page, 'button', 'Change photo')).toBeVisible();
  await page.getByLabel('Title').fill(ENTRY_TITLE);
  await page.getByLabel('Full name').fill('Trần Gia Hân');
  await page.getByLabel('Phone number').fill('+84 912 345 678');
  await clickButton(page, 'Submit entry');
  await clickButton(page, 'Done');
}

async function approveEntry(page) {
  await openPreview(page, 'me');
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Test staff');
  await clickButton(page, 'Staff area');
  await expect(getControl(page, 'button', 'Approve')).toBeVisible();
  // The queue is oldest first, so the new entry is at its end.
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  const approveButton = page.getByRole('button', { name: 'Approve' });
  const card = page
    .locator('div')
    .filter({ hasText: ENTRY_TITLE })
    .filter({ has: approveButton })
    .last();
  await card.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Entry approved')).toBeVisible();
}

test('a new member enters a contest, and staff approve the entry', async ({ page, browser }) => {
  await openPreview(page, '');
  await clickButton(page, CONTEST_TITLE);
  await clickButton(page, 'Enter contest');
  await registerMember(page, 'new.member@example.com');
  await clickButton(page, 'Enter contest');
  await submitEntry(page);
  await expect(page.getByText('Pending')).toBeVisible();

  await approveEntry(await browser.newPage());

  await page.reload();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: `, ${CONTEST_TITLE}` }).click();
  await expect(page.getByText('@new_member')).toBeAttached();
});
