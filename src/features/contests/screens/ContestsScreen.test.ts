import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../../../../test/actions';
import { renderApp, restartApp, setOnline, waitForStoredCache } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

it('shows Judging after the deadline', async () => {
  const contest = await server.runFactory('createContest');
  await server.setTime(contest.endsAt);
  await renderApp(server);

  await pressTab('Finished');
  await pressButton(contest.title);

  expect(await screen.findByText(/the judges are choosing/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Entries are closed' })).toBeDisabled();
});

it('loads after a server error when Retry is pressed', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  await server.failRequests('GET /contests', 'server-error');
  await renderApp(server);

  await pressButton('Retry');

  expect(await screen.findByText('Neon Nights')).toBeOnTheScreen();
});

it('shows the saved list and the banner on an offline start', async () => {
  await server.runFactory('createContest', { title: 'Neon Nights' });
  const services = await renderApp(server);
  await waitForStoredCache('Neon Nights');
  await setOnline(false);

  await restartApp(services);

  expect(await screen.findByText('Neon Nights')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Showing what was saved.')).toBeOnTheScreen();
});
