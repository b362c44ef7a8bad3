import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

it('4: the seventh check-in in a row pays 25 points and disables the button', async () => {
  const user = await server.runFactory('createMemberWithStreak', { streak: 6 });
  await server.runFactory('grantPoints', { userId: user.id, points: 40 });
  await renderApp(server, { user });
  await pressTab('Rewards');
  expect(await screen.findByText('6-day streak')).toBeOnTheScreen();

  await pressButton('Check in for 25 points');

  expect(await screen.findByText('7-day streak')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Wallet: 65 points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checked in today' })).toBeDisabled();
});
