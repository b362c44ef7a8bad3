import { afterEach, describe, expect, it, vi } from 'vitest';
import { createMemberWithStreak } from '../../../dev/factories/points.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp, DAY_MS, START_TIME } from '../../../test/test-app.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';

const { dependencies, database, clock, actAs } = await createTestApp();

const setDay = dayIndex => clock.set(new Date(Date.parse(START_TIME) + dayIndex * DAY_MS));

afterEach(() => vi.unstubAllEnvs());

describe('POST /check-ins', () => {
  it.each(['UTC', 'America/Los_Angeles'])(
    'starts a new day at midnight in Vietnam when TZ is %s',
    async timeZone => {
      vi.stubEnv('TZ', timeZone);
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
      const member = actAs(await createMember(dependencies));

      const responses = [];
      for (const time of ['2027-01-10T16:59:59Z', '2027-01-10T17:00:00Z', '2027-01-11T00:00:01Z']) {
        clock.set(time);
        responses.push((await member.post('/check-ins')).body);
      }

      expect(responses).toMatchObject([
        { streak: 1 },
        { streak: 2 },
        { code: 'already_checked_in' },
      ]);
      expect((await member.get('/me')).body).toMatchObject({ walletBalance: 10, points: 10 });
      expect(await database.select().from(ledgerEntries).orderBy(ledgerEntries.id)).toMatchObject([
        { referenceKey: '2027-01-10' },
        { referenceKey: '2027-01-11' },
      ]);
    }
  );

  it.each([
    [5, 5],
    [6, 25],
    [7, 5],
    [13, 25],
  ])('after a streak of %i pays %i', async (streak, reward) => {
    const member = actAs(await createMemberWithStreak(dependencies, { streak }));

    expect((await member.post('/check-ins')).body).toEqual({ streak: streak + 1, reward });
  });

  it('reads a streak of 0 after a missed day, and restarts at 1', async () => {
    const member = actAs(await createMemberWithStreak(dependencies, { streak: 6 }));
    setDay(1);

    expect((await member.get('/me')).body.streak).toBe(0);
    expect((await member.post('/check-ins')).body).toEqual({ streak: 1, reward: 5 });
  });

  it('pays one of ten concurrent requests', async () => {
    const member = actAs(await createMemberWithStreak(dependencies, { streak: 6 }));

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => member.post('/check-ins'))
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, ...Array(9).fill(409)]);
    expect((await member.get('/me')).body).toMatchObject({ streak: 7, walletBalance: 25 });
  });

  it('refuses a request whose clock is still on the day before the last check-in', async () => {
    const member = actAs(await createMember(dependencies));
    await member.post('/check-ins');
    setDay(-1);

    expect((await member.post('/check-ins')).body.code).toBe('already_checked_in');
  });
});
