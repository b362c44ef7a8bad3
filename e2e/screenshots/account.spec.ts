import { callServer } from '../preview';
import { captureScreens } from './captureScreens';

captureScreens(
  'me',
  { role: 'member', path: 'me' },
  async ({ page, t, pressButton, scrollBy, capture }) => {
    await capture('me');
    await scrollBy(1000);
    await capture('me-bottom');
    await pressButton(t('account:deletion.title'));
    await capture('delete-account');
    const word = t('account:deletion.word');
    await page.getByLabel(t('account:deletion.prompt', { word })).fill(word);
    await capture('delete-account-confirmed');
    await pressButton(t('actions.close'));
    await pressButton(t('account:language.title'));
    await capture('me-language');
  }
);

captureScreens('me as a guest', { path: 'me' }, ({ capture }) => capture('me-guest'));

captureScreens(
  'me while suspended',
  { role: 'newMember', path: 'me' },
  async ({ page, t, session, capture }) => {
    await callServer('POST', '/test/factories/suspendMember', { userId: session.userId });
    await page.reload();
    await page.getByText(t('account:suspended')).waitFor();
    await capture('me-suspended');
    // Keeps this account out of the staff list of suspended members.
    await callServer('DELETE', '/me', undefined, session);
  }
);

captureScreens('web pages', {}, async ({ page, capture }) => {
  const getFirstId = async path => (await callServer('GET', path)).items[0].id;
  const pathsByName = {
    'share-setup': `share/setups/${await getFirstId('/setups?sort=hearts')}`,
    'share-contest': `share/contests/${await getFirstId('/contests?state=open')}`,
    'share-giveaway': `share/giveaways/${await getFirstId('/giveaways?state=open')}`,
    'share-not-found': 'share/setups/unknown',
    privacy: 'privacy',
    contact: 'contact',
    'delete-account': 'delete-account',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${process.env.E2E_API_URL}/${path}`);
    await capture(`web-${name}`);
  }

  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByRole('button').click();
  await page.locator('#code').fill('0');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capture('web-delete-account-code');
});
