import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, DAY_MS } from '../../../test/test-app.ts';
import { announceOpenedContests } from './announce-opened-contests.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

let staff;

beforeEach(async () => {
  staff = await createStaff(dependencies);
});

const listTitles = async state =>
  (await guest.get(`/contests?state=${state}`)).body.items.map(contest => contest.title);
const listNotifications = async member => (await actAs(member).get('/notifications')).body.items;

async function createContestInput(fields = {}) {
  const cover = await createPhoto(dependencies, { ownerId: staff.id });
  return {
    title: 'Neon',
    rulesMd: 'Rules',
    prizes: 'Keyboard',
    coverUrl: cover.url,
    startsAt: clock.now(),
    endsAt: addDays(clock.now(), 3),
    ...fields,
  };
}

describe('contest list', () => {
  it.each([
    ['upcoming', 0],
    ['open', 1],
    ['finished', 7],
  ])('lists a contest as %s on day %i', async (state, dayCount) => {
    await createContest(dependencies, { title: 'Neon', startsAt: addDays(clock.now(), 1) });
    clock.advance(dayCount * DAY_MS);

    expect(await listTitles(state)).toEqual(['Neon']);
  });

  it('pages through contests that share a deadline', async () => {
    await Promise.all(
      Array.from({ length: 23 }, () => createContest(dependencies, { staffId: staff.id }))
    );

    const firstPage = (await guest.get('/contests')).body;
    const secondPage = (await guest.get(`/contests?cursor=${firstPage.nextCursor}`)).body;

    expect(new Set([...firstPage.items, ...secondPage.items].map(contest => contest.id)).size).toBe(
      23
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  it('rejects an invalid cursor', async () => {
    expect((await guest.get('/contests?cursor=abc')).body.code).toBe('validation_failed');
  });

  it('counts only approved entries', async () => {
    const { id: contestId } = await createContest(dependencies);
    await createContest(dependencies, { endsAt: addDays(clock.now(), 9) });
    for (const status of ['approved', 'pending', 'rejected'])
      await createEntry(dependencies, { contestId, status });

    expect((await guest.get('/contests')).body.items).toMatchObject([
      { entryCount: 1 },
      { entryCount: 0 },
    ]);
  });
});

describe('managing a contest', () => {
  it('reads one prize per line, skipping empty lines', async () => {
    const { body } = await actAs(staff).post(
      '/staff/contests',
      await createContestInput({ prizes: 'Keyboard \r\n\r\n Mouse' })
    );

    expect((await guest.get(`/contests/${body.id}`)).body.prizes).toEqual(['Keyboard', 'Mouse']);
  });

  it('rejects a deadline before the start', async () => {
    const input = await createContestInput({ startsAt: addDays(clock.now(), 4) });

    expect((await actAs(staff).post('/staff/contests', input)).body.code).toBe('invalid_deadline');
  });

  it("lets staff edit a contest and keep a colleague's cover", async () => {
    const { id } = await createContest(dependencies);
    const { cover } = (await guest.get(`/contests/${id}`)).body;

    await actAs(staff).put(
      `/staff/contests/${id}`,
      await createContestInput({ title: 'Renamed', coverUrl: cover.url })
    );

    expect(await listTitles('open')).toEqual(['Renamed']);
  });

  it('closes a cancelled contest and sends the reason to its entrants', async () => {
    const { id: contestId } = await createContest(dependencies);
    const entrant = await createMember(dependencies);
    await createEntry(dependencies, { contestId, userId: entrant.id });

    await actAs(staff).post(`/staff/contests/${contestId}/cancellation`, { reason: 'No sponsor' });

    expect(await listTitles('open')).toEqual([]);
    expect(await listNotifications(entrant)).toMatchObject([
      { type: 'contest_cancelled', detail: 'No sponsor' },
    ]);
  });
});

describe('announcing a contest', () => {
  it('waits for startsAt', async () => {
    const member = await createMember(dependencies);
    await createContest(dependencies, { startsAt: addDays(clock.now(), 1) });

    await announceOpenedContests(dependencies);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('notifies once when two jobs run concurrently', async () => {
    const member = await createMember(dependencies);
    const contest = await createContest(dependencies);

    await Promise.all([announceOpenedContests(dependencies), announceOpenedContests(dependencies)]);

    expect(await listNotifications(member)).toMatchObject([
      { type: 'contest_opened', targetId: contest.id },
    ]);
  });
});
