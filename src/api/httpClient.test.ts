import { getSession, saveSession } from '@/store/session';
import { createFakeTokenStorage } from '../../test/fakes/services';
import { setUpTestServer } from '../../test/testServer';
import { createHttpClient } from './httpClient';
import { getServerTime } from './serverClock';

const server = setUpTestServer();

const HOUR_MS = 3_600_000;

async function createClientWithExpiredToken() {
  const tokenStorage = createFakeTokenStorage();
  const member = await server.runFactory('createMember');
  await saveSession(tokenStorage, member);
  await server.setTime(Date.now() + HOUR_MS);
  const sendRequest = createHttpClient(server.getUrl(), tokenStorage);
  return { member, getAccount: () => sendRequest({ url: '/me' }) };
}

it('shares one refresh between five concurrent 401s', async () => {
  const { member, getAccount } = await createClientWithExpiredToken();

  const accounts = await Promise.all(Array.from({ length: 5 }, getAccount));

  expect(accounts.map(account => account.id)).toEqual(Array(5).fill(member.id));
  expect(await server.countRequests('POST /auth/refresh')).toBe(1);
  expect(getSession().userId).toBe(member.id);
});

it('stays signed in when the response to a refresh is lost', async () => {
  const { member, getAccount } = await createClientWithExpiredToken();
  await server.failRequests('POST /auth/refresh', 'drop-response');

  await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });

  expect((await getAccount()).id).toBe(member.id);
});

it("follows the server's clock", async () => {
  const { getAccount } = await createClientWithExpiredToken();

  await getAccount();

  expect((getServerTime() - Date.now()) / HOUR_MS).toBeCloseTo(1, 1);
});
