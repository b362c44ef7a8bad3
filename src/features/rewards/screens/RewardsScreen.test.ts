import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressTab } from '../../../../test/actions';
import { renderApp, restartApp, waitForStoredCache } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

it('enables the check-in again at midnight in Vietnam', async () => {
  await server.setTime('2027-01-11T16:58:00Z');
  const user = await server.runFactory('createMember');
  await server.request(user, 'POST', '/check-ins');
  const services = await renderApp(server, { user, link: 'rewards' });
  expect(await screen.findByRole('button', { name: 'Checked in today' })).toBeDisabled();
  // The restart then schedules from cached data, before it has learned the server's time.
  await waitForStoredCache('resetsAt');

  await server.setTime('2027-01-11T16:59:56Z');
  await restartApp(services, 'rewards');

  expect(await screen.findByRole('button', { name: 'Check in for 5 points' })).toBeEnabled();
});

it('shows mission progress and the time until it resets', async () => {
  await server.setTime('2027-01-11T03:30:00Z');
  const user = await server.runFactory('createMember');
  await server.runFactory('createActivity', { userId: user.id, type: 'heart_sent' });
  await renderApp(server, { user, link: 'rewards' });

  await pressButton('See all');

  expect(await screen.findByText('Resets in 13 hours')).toBeOnTheScreen();
  expect(screen.getByText('1 / 3 today')).toBeOnTheScreen();
});

it('names the mission and the gift in the wallet history', async () => {
  const user = await server.runFactory('createMember');
  await server.runFactory('createActivity', { userId: user.id, type: 'setup_created' });
  await server.runFactory('createRedemption', { userId: user.id });

  await renderApp(server, { user, link: 'me/wallet' });

  expect(await screen.findByText('Upload a setup')).toBeOnTheScreen();
  expect(screen.getByText('Wireless mouse')).toBeOnTheScreen();
  expect(screen.getByText('−100')).toBeOnTheScreen();
});

it('celebrates a new badge and a new title, and neither again after a restart', async () => {
  const user = await server.runFactory('createMemberWithStreak', { streak: 29 });
  await server.runFactory('grantPoints', { userId: user.id, points: 95 });
  const services = await renderApp(server, { user, link: 'rewards' });

  await pressButton('Check in for 5 points');
  expect(await screen.findByText('Dedicated')).toBeOnTheScreen();
  await pressButton('Nice!');
  expect(await screen.findByText('Tinkerer')).toBeOnTheScreen();
  await pressButton('Nice!');
  await restartApp(services);
  await pressTab('Rank');

  expect(await screen.findByText('You · 400 to Builder')).toBeOnTheScreen();
  expect(await server.request(user, 'GET', '/me/celebrations?since=2020-01-01T00:00:00Z')).toEqual({
    badgeKeys: [],
    points: 100,
    previousPoints: 100,
  });
});

async function fillAdjustment(handle) {
  await renderApp(server, {
    user: await server.runFactory('createStaff'),
    link: 'staff/wallet-adjustment',
  });
  await fillField('Member’s handle', handle);
  await fillField('Points', '1.000');
  await fillField('Reason', 'Quiz outage');
  await pressButton('Review');
}

it('applies a staff adjustment once when its response is lost', async () => {
  const member = await server.runFactory('createMember', { handle: 'linh_ng' });
  await server.failRequests('POST /staff/wallet-adjustments', 'drop-response');
  await fillAdjustment('@Linh_NG ');

  await pressButton('Adjust wallet');
  await pressButton('Retry');

  expect(await screen.findByText('The wallet of @linh_ng was adjusted.')).toBeOnTheScreen();
  expect((await server.request(member, 'GET', '/me')).walletBalance).toBe(1000);
});

it('reports an unknown handle beside its field', async () => {
  await fillAdjustment('nobody');

  expect(await screen.findByText('No member has this handle.')).toBeOnTheScreen();
});
