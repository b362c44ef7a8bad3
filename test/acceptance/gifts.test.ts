import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

/** Opens a gift that costs 100 and has a stock of 5. Returns a reader of the server's state. */
async function openGift(points) {
  const user = await server.runFactory('createMember');
  await server.runFactory('grantPoints', { userId: user.id, points });
  await server.runFactory('createAddress', { userId: user.id });
  const gift = await server.runFactory('createGift', { cost: 100, stock: 5 });
  await renderApp(server, { user, link: `gifts/${gift.id}` });
  await screen.findByText(/12 Lê Lợi/);

  return async () => ({
    wallet: (await server.request(user, 'GET', '/me')).walletBalance,
    stock: (await server.request(user, 'GET', `/gifts/${gift.id}`)).stock,
    statuses: (await server.request(user, 'GET', '/me/deliveries')).items.map(item => item.status),
  });
}

it('5: disables Redeem and shows the shortfall when the wallet is too low', async () => {
  await openGift(80);

  expect(screen.getByText('You need 20 more points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
});

it('6: deducts the cost and one item, and lists the redemption as requested', async () => {
  const getServerState = await openGift(150);

  await pressButton('Redeem');
  await pressButton('Redeem for 100 points');
  await pressButton('Done');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
  expect(await getServerState()).toEqual({ wallet: 50, stock: 4, statuses: ['requested'] });
});

it('redeems once when the response is lost and the member retries', async () => {
  const getServerState = await openGift(250);
  await server.failRequests('POST /redemptions', 'drop-response');

  await pressButton('Redeem');
  await pressButton('Redeem for 100 points');
  await pressButton('Retry');

  expect(await screen.findByText('It’s yours!')).toBeOnTheScreen();
  expect(await getServerState()).toEqual({ wallet: 150, stock: 4, statuses: ['requested'] });
});
