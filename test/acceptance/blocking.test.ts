import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressTab } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

it("8: removes a blocked member's setups from the gallery", async () => {
  const blocked = await server.runFactory('createMember', { handle: 'minh_rgb' });
  await server.runFactory('createSetup', { userId: blocked.id, title: 'Synthwave corner' });
  await server.runFactory('createSetup', { title: 'Forest desk' });
  await renderApp(server, { user: await server.runFactory('createMember') });

  await pressTab('Gallery');
  await pressButton('Synthwave corner');
  await pressButton(/minh_rgb/);
  await pressButton('Block');
  await pressButton('Block member');

  expect(await screen.findByRole('button', { name: 'Forest desk' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Synthwave corner')).not.toBeOnTheScreen());
});

it("8: shows a blocked member's leaderboard row as a placeholder that cannot be opened", async () => {
  const member = await server.runFactory('createMember');
  const blocked = await server.runFactory('createMember', { handle: 'minh_rgb' });
  await server.runFactory('grantPoints', { userId: blocked.id, points: 900 });
  await renderApp(server, { user: member });

  await pressTab('Rank');
  await pressButton(/minh_rgb/);
  await pressButton('Block');
  await pressButton('Block member');

  expect(await screen.findByLabelText(/Anonymous member.*900/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Anonymous member|minh_rgb/ })).not.toBeOnTheScreen();
});
