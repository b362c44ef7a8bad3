import { describe, expect, it } from 'vitest';
import { createMember } from '../../../dev/factories/users.ts';
import { findLatestCode } from '../../../dev/mailbox.ts';
import { createTestApp, DAY_MS, MINUTE_MS } from '../../../test/test-app.ts';
import { signInCodes } from '../../platform/database/schema/auth.ts';
import { setRole } from './set-role.ts';

const { dependencies, database, clock, emails, guest, actAs, sendRequest } = await createTestApp();

const email = 'linh@example.com';

async function requestCode() {
  await guest.post('/auth/request-code', { email });
  return findLatestCode(emails, email);
}

const verifyCode = code => guest.post('/auth/verify', { email, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');
const refreshTokens = ({ refreshToken }) => guest.post('/auth/refresh', { refreshToken });
const getAccount = ({ accessToken }) =>
  sendRequest('/me', { headers: { Authorization: `Bearer ${accessToken}` } });

describe('sign-in code', () => {
  it('creates an unregistered account on the first sign-in', async () => {
    const { body: tokens } = await verifyCode(await requestCode());

    expect((await getAccount(tokens)).body).toMatchObject({ email, handle: null, role: 'member' });
  });

  it('finds the existing account whatever the case and spacing of the email', async () => {
    const member = await createMember(dependencies, { email });
    await guest.post('/auth/request-code', { email: ' Linh@Example.COM ' });

    expect((await verifyCode(findLatestCode(emails, email))).body.userId).toBe(member.id);
  });

  it.each([
    ['vi', 'là mã Deskglow của bạn'],
    ['en', 'is your Deskglow code'],
  ])('writes the email in %s', async (locale, expectedSubject) => {
    await guest.post('/auth/request-code', { email, locale });

    expect(emails[0].subject).toContain(expectedSubject);
  });

  it('is not stored in plain text', async () => {
    const code = await requestCode();

    expect((await database.select().from(signInCodes))[0].codeHash).not.toContain(code);
  });

  it('works once, even for concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('expires after 10 minutes', async () => {
    const code = await requestCode();
    clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts answers the right code with %i',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode();
      await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(getWrongCode(code))));

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    }
  );

  it('limits the requests for one email', async () => {
    for (let index = 0; index < 10; index++) await requestCode();

    expect((await guest.post('/auth/request-code', { email })).body.code).toBe('rate_limited');
  });
});

describe('tokens', () => {
  it('expires an access token after 15 minutes', async () => {
    const member = await createMember(dependencies);
    clock.advance(15 * MINUTE_MS);

    expect((await getAccount(member)).status).toBe(401);
  });

  it('issues a working access token on refresh', async () => {
    const member = await createMember(dependencies);
    clock.advance(DAY_MS);

    const { body: tokens } = await refreshTokens(member);

    expect((await getAccount(tokens)).body.id).toBe(member.id);
  });

  it('accepts a rotated refresh token within the reuse interval', async () => {
    const member = await createMember(dependencies);
    await refreshTokens(member);
    clock.advance(MINUTE_MS);

    expect((await refreshTokens(member)).status).toBe(200);
  });

  it('ends the session when a rotated refresh token is replayed later', async () => {
    const member = await createMember(dependencies);
    const { body: rotatedTokens } = await refreshTokens(member);
    clock.advance(5 * MINUTE_MS);

    expect((await refreshTokens(member)).status).toBe(401);
    expect((await refreshTokens(rotatedTokens)).status).toBe(401);
  });

  it('invalidates both tokens on sign-out', async () => {
    const member = await createMember(dependencies);

    await guest.post('/auth/sign-out', { refreshToken: member.refreshToken });

    expect((await getAccount(member)).status).toBe(401);
    expect((await refreshTokens(member)).status).toBe(401);
  });
});

describe('roles', () => {
  it.each([
    ['member', 'staff', 200],
    ['staff', 'member', 403],
  ])(
    'applies a change from %s to %s on the next request',
    async (role, newRole, expectedStatus) => {
      const user = await createMember(dependencies, { role });

      await setRole(database, user.email, newRole);

      expect((await actAs(user).get('/staff/entries')).status).toBe(expectedStatus);
    }
  );

  it('names an email that has no account', async () => {
    await expect(setRole(database, email, 'staff')).rejects.toThrow(email);
  });
});
