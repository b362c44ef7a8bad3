import { expect, it } from 'vitest';
import { createGiveaway, createTicket } from '../../../dev/factories/giveaways.ts';
import { suspendMember } from '../../../dev/factories/moderation.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, DAY_MS } from '../../../test/test-app.ts';
import { retainedEmails } from '../../platform/database/schema/retained-emails.ts';
import { setSuspension } from '../moderation/set-suspension.ts';
import { purgeRetainedData } from './purge-retained-data.ts';

const { dependencies, database, clock, actAs, signIn } = await createTestApp();

const EMAIL = 'linh@example.com';

const registerHandle = (client, handle) =>
  client.post('/me/registration', { handle, acceptedTerms: true });
const isSuspended = async client => (await client.get('/me')).body.isSuspended;

async function deleteSuspendedMember() {
  const member = await createMember(dependencies, { email: EMAIL });
  await suspendMember(dependencies, { userId: member.id });
  await actAs(member).delete('/me');
}

async function signInAndLiftSuspension() {
  const client = await signIn(EMAIL);
  const { id } = (await registerHandle(client, 'linh_again')).body;
  const staff = await createStaff(dependencies);
  await setSuspension(dependencies, staff.id, id, { isSuspended: false, reason: 'Appeal upheld' });
  return client;
}

it('releases the handle after 30 days, and not before', async () => {
  await actAs(await createMember(dependencies, { handle: 'linh_ng' })).delete('/me');
  const releaseTimeMs = clock.now().getTime() + 30 * DAY_MS;
  const newAccount = await signIn(EMAIL);

  clock.set(new Date(releaseTimeMs - 1));
  await purgeRetainedData(dependencies);
  expect((await registerHandle(newAccount, 'linh_ng')).body.code).toBe('handle_taken');

  clock.set(new Date(releaseTimeMs));
  await purgeRetainedData(dependencies);
  expect((await registerHandle(newAccount, 'linh_ng')).status).toBe(200);
});

it('retains no email hash without a suspension or an open giveaway', async () => {
  const member = await createMember(dependencies);
  const giveaway = await createGiveaway(dependencies);
  await createTicket(dependencies, { giveawayId: giveaway.id, userId: member.id });
  clock.set(giveaway.endsAt);

  await actAs(member).delete('/me');

  expect(await database.$count(retainedEmails)).toBe(0);
});

it('suspends every new account of a suspended mailbox, whatever its +tag', async () => {
  await deleteSuspendedMember();
  await purgeRetainedData(dependencies);

  expect(await isSuspended(await signIn('linh+new@example.com'))).toBe(true);
  expect(await isSuspended(await signIn(EMAIL))).toBe(true);
  expect(await isSuspended(await signIn('minh@example.com'))).toBe(false);
});

it('keeps a suspension lifted across sign-ins and another deletion', async () => {
  await deleteSuspendedMember();
  const client = await signInAndLiftSuspension();

  expect(await isSuspended(await signIn(EMAIL))).toBe(false);
  await client.delete('/me');
  expect(await isSuspended(await signIn(EMAIL))).toBe(false);
});

it('drops the email hash once the suspension is lifted', async () => {
  await deleteSuspendedMember();
  await signInAndLiftSuspension();

  await purgeRetainedData(dependencies);

  expect(await database.$count(retainedEmails)).toBe(0);
});

it('refuses new tickets in an open giveaway, and drops the hash when it ends', async () => {
  const member = await createMember(dependencies, { email: EMAIL });
  const giveaway = await createGiveaway(dependencies);
  await createTicket(dependencies, { giveawayId: giveaway.id, userId: member.id });
  await actAs(member).delete('/me');
  await purgeRetainedData(dependencies);

  const client = await signIn(EMAIL);
  await registerHandle(client, 'linh_again');
  const response = await client.post(`/giveaways/${giveaway.id}/tickets`, { source: 'join' });
  expect(response.status).toBe(409);

  clock.set(giveaway.endsAt);
  await purgeRetainedData(dependencies);
  expect(await database.$count(retainedEmails)).toBe(0);
});
