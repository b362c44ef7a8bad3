import { randomUUID } from 'node:crypto';
import { createPathConfigForStaticNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { createFakeReminderService } from '../../dev/fakeReminderService';
import { pressButton } from '../../test/actions';
import { renderApp } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { RootStack } from './RootStack';

const server = setUpTestServer();

const INVALID_LINK_MESSAGE = 'That link is incomplete or out of date.';

const findSelectedTab = name => screen.findByRole('tab', { name, selected: true });

it.each([
  ['setups', 'createSetup'],
  ['contests', 'createContest'],
  ['giveaways', 'createGiveaway'],
])('opens a share link to %s from a cold start, above the tabs', async (collection, factory) => {
  const { id, title } = await server.runFactory(factory);

  await renderApp(server, { link: `${collection}/${id}` });

  await screen.findByRole('heading', { name: title });
  await pressButton('Back');
  expect(await findSelectedTab('Contests')).toBeOnTheScreen();
});

it('opens the screen of the notification that started the app', async () => {
  const reminders = createFakeReminderService({ launchPath: 'rewards' });

  await renderApp(server, { services: { reminders } });

  expect(await findSelectedTab('Rewards')).toBeOnTheScreen();
});

it('returns to the tabs for a notification that is tapped on another screen', async () => {
  const { reminders } = await renderApp(server, { link: 'notifications' });

  await act(async () => reminders.emitOpen('rewards'));

  expect(await findSelectedTab('Rewards')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back', hidden: true })).not.toBeOnTheScreen();
});

it.each(['unknown/path', 'contests/3f2b8c1e', 'setups/%E0%A4%A'])(
  'starts on the first tab, and says why, for the link %s',
  async link => {
    await renderApp(server, { link });

    expect(await screen.findByText(INVALID_LINK_MESSAGE)).toBeOnTheScreen();
    expect(await findSelectedTab('Contests')).toBeOnTheScreen();
  }
);

it('offers a way back from every linkable screen when its id matches nothing', async () => {
  const paths = Object.values(createPathConfigForStaticNavigation(RootStack))
    .filter(config => config.path)
    .map(config => config.path.replace(/:\w+\??/g, randomUUID()));
  const { reminders } = await renderApp(server, { user: await server.runFactory('createMember') });

  for (const path of paths) {
    await act(async () => reminders.emitOpen(path));
    await pressButton(/^(Back|Close)$/);
    expect(await findSelectedTab('Contests')).toBeOnTheScreen();
  }
}, 180_000);
