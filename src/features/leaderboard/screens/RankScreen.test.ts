import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

it('gives equal scores one rank and skips the next', async () => {
  await server.runFactory('createMember', { handle: 'minh', points: 900 });
  await server.runFactory('createMember', { handle: 'khoa', points: 500 });
  await server.runFactory('createMember', { handle: 'ngoc', points: 500 });
  const user = await server.runFactory('createMember', { points: 40 });
  await renderApp(server, { user, link: 'rank' });

  expect(await screen.findByLabelText('Rank 2, @khoa, 500 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 2, @ngoc, 500 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 4, You · 60 to Tinkerer, 40 points')).toBeOnTheScreen();
});

it('pins the own row on the hearts board', async () => {
  const user = await server.runFactory('createMember', { receivedHeartCount: 7 });
  await renderApp(server, { user, link: 'rank' });

  await pressTab('Hearts');

  expect(await screen.findByLabelText('Rank 1, You · Newcomer, 7 hearts')).toBeOnTheScreen();
});

it('shows a blocked member as an anonymous row that cannot be opened', async () => {
  const blocked = await server.runFactory('createMember', { handle: 'minh', points: 900 });
  const user = await server.runFactory('createMember');
  await server.request(user, 'PUT', `/blocks/${blocked.id}`);

  await renderApp(server, { user, link: 'rank' });

  expect(await screen.findByLabelText('Rank 1, Anonymous member, 900 points')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Anonymous member/ })).toBeNull();
});

it('shows a badge’s progress and how to earn it', async () => {
  const user = await server.runFactory('createMemberWithStreak', { streak: 12 });
  await renderApp(server, { user, link: 'rank' });

  await pressButton('Badges');
  await pressButton('Dedicated, 12 / 30');

  expect(await screen.findByText('Check in 30 days in a row.')).toBeOnTheScreen();
});
