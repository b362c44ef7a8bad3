import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { renderApp, restartApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

const FAILURE_MESSAGE = /^This draw did not pass the check/;

const computeSha256 = text => createHash('sha256').update(text).digest('hex');

/** Joins in the app after four other members. */
async function joinGiveaway() {
  const { id, endsAt } = await server.runFactory('createGiveaway');
  for (let count = 0; count < 4; count++) {
    await server.runFactory('createTicket', { giveawayId: id });
  }
  const link = `giveaways/${id}`;
  const services = await renderApp(server, { user: await server.runFactory('createMember'), link });
  await pressButton('Join for free');
  await screen.findByLabelText('Your tickets: 4');

  return {
    id,
    async runDraw() {
      await server.setTime(endsAt);
      await server.runJobs();
      return server.request(undefined, 'get', `/giveaways/${id}`);
    },
    reopenGiveaway: () => restartApp(services, link),
  };
}

it("9: the verify panel recomputes the hash and the winner's ticket", async () => {
  const { runDraw, reopenGiveaway } = await joinGiveaway();
  const { winner } = await runDraw();
  await reopenGiveaway();

  await pressButton('Check again');

  expect(await screen.findByText('The seed matches the hash')).toBeOnTheScreen();
  expect(screen.getByText('Same hash as when you joined')).toBeOnTheScreen();
  expect(screen.getByText(`Your phone also drew ticket #${winner.index}`)).toBeOnTheScreen();
  expect(screen.getByText(`@${winner.member.handle}`)).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
});

it.each([
  ['the seed', { seed: 'ff'.repeat(32) }, 'The seed does not match the hash'],
  [
    'both the seed and the hash',
    { seed: 'ff'.repeat(32), seedHash: computeSha256('ff'.repeat(32)) },
    'The hash changed after you joined',
  ],
])('9: the panel fails when the server replaces %s', async (_name, columns, expectedMessage) => {
  const { id, runDraw, reopenGiveaway } = await joinGiveaway();
  await server.runFactory('overwriteGiveaway', { id, ...columns });
  await runDraw();

  await reopenGiveaway();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('9: the panel fails when the server announces another ticket', async () => {
  const { id, runDraw, reopenGiveaway } = await joinGiveaway();
  const { index } = (await runDraw()).winner;
  await server.runFactory('overwriteGiveaway', { id, winnerTicketIndex: (index + 1) % 5 });

  await reopenGiveaway();

  expect(await screen.findByText(`Your phone drew ticket #${index} instead`)).toBeOnTheScreen();
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});
