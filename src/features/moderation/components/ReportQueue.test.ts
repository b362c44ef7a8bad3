import { screen } from '@testing-library/react-native';
import { create } from 'axios';
import { Image } from 'expo-image';
import { fillField, pressButton, pressTab } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();
const http = create();

beforeEach(async () => {
  const owner = await server.runFactory('createMember', { handle: 'gear_shop' });
  const setup = await server.runFactory('createSetup', { userId: owner.id, title: 'Big sale' });
  await server.runFactory('createReport', { targetType: 'setup', targetId: setup.id });
  await renderApp(server, { user: await server.runFactory('createStaff'), link: 'staff' });
  await pressTab('Reports · 1');
});

async function applyDecision(buttonName, confirmName) {
  await pressButton(buttonName);
  await fillField('Reason', 'An advert');
  await pressButton(confirmName);
}

async function hideSetup() {
  await applyDecision('Hide', 'Hide content');
  await screen.findByText('No open reports');
  await pressButton('Hidden and suspended');
  await screen.findByText('“An advert”');
}

it('dismisses a report', async () => {
  expect(await screen.findByText('Spam or scam')).toBeOnTheScreen();

  await applyDecision('Dismiss', 'Dismiss reports');

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Reports' })).toBeOnTheScreen();
});

it('hides a setup and restores it', async () => {
  await hideSetup();

  await applyDecision('Restore', 'Restore content');

  expect(await screen.findByText('Nothing is hidden')).toBeOnTheScreen();
});

it('requests a hidden photo with the credentials that the server requires', async () => {
  await hideSetup();

  const { uri, headers } = screen.UNSAFE_getByType(Image).props.source;

  await expect(http.get(uri)).rejects.toThrow('404');
  await expect(http.get(uri, { headers })).resolves.toMatchObject({ status: 200 });
});

it('suspends a member and lifts the suspension', async () => {
  await applyDecision('Suspend', 'Suspend member');
  await screen.findByText('No open reports');
  await pressButton('Hidden and suspended');
  await pressTab('Suspended');

  await applyDecision('Lift suspension', 'Reactivate account');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});
