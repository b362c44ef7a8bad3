import { captureScreens } from './captureScreens';

/** Opens a seeded gift from the catalog. */
async function openGift({ page, t, pressTab, pressButton, scrollBy }, name) {
  await pressTab(t('tabs.Rewards'));
  await page.getByRole('button', { name: 'Thảm bàn XL' }).waitFor();
  await scrollBy(600);
  await pressButton(name);
}

captureScreens('gift shortfall', { role: 'member' }, async tools => {
  await openGift(tools, 'Bàn phím cơ 75%');
  await tools.capture('gift-shortfall');
  await tools.pressButton(tools.t('actions.back'));
  await tools.capture('gift-catalog');
});

captureScreens('redemption', { role: 'member' }, async tools => {
  const { page, t, pressButton, capture } = tools;
  await openGift(tools, 'Thảm bàn XL');
  await capture('gift-detail');
  await pressButton(t('addresses:picker.title'));
  await capture('gift-address-choice');
  await page.getByRole('radio').first().click();
  await pressButton(t('gifts:detail.redeem'));
  await capture('gift-confirmation');
  // The variants share one database, which a real redemption would change.
  const address = {
    recipient: 'Nguyễn Thuỳ Linh',
    phone: '+84912345678',
    line: '12 Lê Lợi',
    ward: 'Phường Sài Gòn',
    province: 'Thành phố Hồ Chí Minh',
  };
  await page.route('**/redemptions', route => route.fulfill({ json: { cost: 300, address } }));
  await pressButton(t('gifts:confirm.submit', { count: 300 }));
  await page.getByText(t('gifts:success.title')).waitFor();
  await capture('gift-redeemed');
});

captureScreens(
  'deliveries',
  { role: 'member', path: 'me/deliveries' },
  async ({ t, pressButton, scrollBy, capture }) => {
    await capture('deliveries');
    await pressButton(t('deliveries:claim.title'));
    await capture('prize-claim');
    await pressButton(t('actions.close'));
    await scrollBy(2000);
    await capture('deliveries-history');
    await pressButton(t('deliveries:cancel.open'));
    await capture('deliveries-cancel');
  }
);

captureScreens(
  'address book',
  { role: 'member', path: 'me/addresses' },
  async ({ page, t, pressButton, capture }) => {
    await capture('address-book');
    await pressButton(t('actions.edit'));
    await capture('address-form');
    await pressButton(t('addresses:form.ward'));
    await capture('address-ward-list');
    await page.getByLabel(t('addresses:wards.search')).fill('tan son');
    await capture('address-ward');
  }
);

captureScreens(
  'no addresses',
  { role: 'newMember', path: 'me/addresses' },
  async ({ t, pressButton, capture }) => {
    await capture('address-book-empty');
    await pressButton(t('addresses:add'));
    await pressButton(t('addresses:form.province'));
    await capture('address-province');
  }
);

captureScreens('monthly prize banner', { role: 'member' }, async ({ t, pressTab, capture }) => {
  await pressTab(t('tabs.Rank'));
  await capture('monthly-prize-banner');
});

captureScreens(
  'shipping list',
  { role: 'staff', path: 'staff' },
  async ({ page, t, pressButton, capture }) => {
    await page.getByRole('tab', { name: t('staff:queues.shipping') }).click();
    await capture('staff-shipping');
    await pressButton(t('deliveries:statuses.shipped'));
    await capture('staff-shipment');
  }
);

captureScreens(
  'staff gifts',
  { role: 'staff', path: 'staff/gifts' },
  async ({ pressButton, capture }) => {
    await capture('staff-gifts');
    await pressButton('Bộ keycap PBT');
    await capture('staff-gift-form');
  }
);

captureScreens(
  'staff monthly prize',
  { role: 'staff', path: 'staff/monthly-prize' },
  async ({ t, pressButton, capture }) => {
    await pressButton(t('monthlyPrize:staff.edit'));
    await capture('staff-monthly-prize-form');
    await pressButton(t('actions.close'));
    await capture('staff-monthly-prize');
    await pressButton(t('monthlyPrize:staff.previousMonth'));
    await capture('staff-monthly-prize-closed');
  }
);
