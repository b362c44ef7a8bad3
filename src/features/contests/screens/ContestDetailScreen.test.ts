import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { setUpTestServer } from '../../../../test/testServer';

const server = setUpTestServer();

async function openContestWithEntry({ isOwnEntry = false } = {}) {
  const { id: contestId } = await server.runFactory('createContest');
  const owner = await server.runFactory('createMember');
  const entry = { contestId, userId: owner.id, title: 'Forest', status: 'approved' };
  await server.runFactory('createEntry', entry);
  const user = isOwnEntry ? owner : await server.runFactory('createMember');
  await renderApp(server, { user, link: `contests/${contestId}` });
  return owner;
}

it("opens the report sheet for another member's entry", async () => {
  await openContestWithEntry();

  await pressButton('Report: Forest');

  expect(await screen.findByText('Report this entry')).toBeOnTheScreen();
});

it("offers no report for the member's own entry", async () => {
  await openContestWithEntry({ isOwnEntry: true });

  await screen.findByRole('button', { name: 'View photo: Forest' });

  expect(screen.queryByRole('button', { name: 'Report: Forest' })).not.toBeOnTheScreen();
});

it("opens the entrant's profile from their handle", async () => {
  const { handle } = await openContestWithEntry();

  await pressButton(`@${handle}`);

  expect(await screen.findByText(/^Member since/)).toBeOnTheScreen();
});
