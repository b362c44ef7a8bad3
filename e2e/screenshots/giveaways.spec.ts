import { captureScreens } from './captureScreens';

const JOINED_GIVEAWAY = 'Bàn phím cơ khai xuân';
const UNJOINED_GIVEAWAY = 'Đèn màn hình cho cú đêm';
const DRAWN_GIVEAWAY = 'Chuột không dây đón Tết';
const WON_GIVEAWAY = 'Quà thử vận may đầu tiên';
const CANCELLED_GIVEAWAY = 'Loa để bàn cho mùa lễ hội';

/** Shows states that the seed cannot hold, without changing the shared database. */
function overrideGiveawayDetail(page, fields) {
  return page.route(`${process.env.E2E_API_URL}/giveaways/*`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

captureScreens(
  'open giveaways',
  { role: 'member', path: 'giveaways' },
  async ({ t, pressButton, scrollBy, capture }) => {
    await capture('giveaways');
    await pressButton(UNJOINED_GIVEAWAY);
    await capture('giveaway-open');
    await pressButton(t('actions.back'));
    await pressButton(JOINED_GIVEAWAY);
    await scrollBy(330);
    await capture('giveaway-joined');
    await pressButton(t('giveaways:tickets.title'));
    await capture('giveaway-tickets');
  }
);

captureScreens(
  'finished giveaways',
  { role: 'member', path: 'giveaways' },
  async ({ t, pressButton, pressTab, capture }) => {
    await pressTab(t('giveaways:lists.finished.label'));
    await capture('giveaways-finished');
    for (const [title, name] of [
      [DRAWN_GIVEAWAY, 'giveaway-drawn'],
      [WON_GIVEAWAY, 'giveaway-won'],
      [CANCELLED_GIVEAWAY, 'giveaway-cancelled'],
    ]) {
      await pressButton(title);
      await capture(name);
      await pressButton(t('actions.back'));
    }
  }
);

captureScreens(
  'failed verification',
  { path: 'giveaways' },
  async ({ page, t, pressButton, pressTab, scrollBy, capture }) => {
    await overrideGiveawayDetail(page, { seed: 'f'.repeat(64) });
    await pressTab(t('giveaways:lists.finished.label'));
    await pressButton(DRAWN_GIVEAWAY);
    await page.getByText(t('giveaways:verify.failed')).waitFor();
    await scrollBy(110);
    await capture('giveaway-mismatch');
  }
);

captureScreens(
  'awaiting the draw',
  { path: 'giveaways' },
  async ({ page, pressButton, capture }) => {
    await overrideGiveawayDetail(page, { status: 'drawing' });
    await pressButton(JOINED_GIVEAWAY);
    await capture('giveaway-drawing');
  }
);

captureScreens(
  'staff giveaways',
  { role: 'staff', path: 'staff/giveaways' },
  async ({ t, pressButton, capture }) => {
    await capture('staff-giveaways');
    await pressButton(t('actions.edit'));
    await capture('staff-giveaway-edit');
    await pressButton(t('actions.close'));
    await pressButton(t('giveaways:form.createTitle'));
    await capture('staff-giveaway-new');
  }
);
