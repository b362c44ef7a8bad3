import { addDays, subDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, DAY_MS } from '../../../test/test-app.ts';
import { contests } from '../../platform/database/schema/contests.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

let member;
let contest;

beforeEach(async () => {
  member = await createMember(dependencies);
  contest = await createContest(dependencies);
});

async function submitEntry(fields = {}, user = member) {
  const photo = await createPhoto(dependencies, { ownerId: user.id });
  const body = {
    photoUrl: photo.url,
    title: 'My desk',
    fullName: 'Linh',
    phone: '0912345678',
    ...fields,
  };
  return actAs(user).post(`/contests/${contest.id}/entries`, body);
}

const listOwnEntries = async () => (await actAs(member).get('/me/entries')).body.items;

describe('submitting an entry', () => {
  it('creates a pending entry with an unambiguous 8-character code', async () => {
    await submitEntry();

    expect(await listOwnEntries()).toMatchObject([
      { status: 'pending', code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/) },
    ]);
  });

  it.each([
    ['+84 912 345 678', '+84912345678'],
    ['0912.345.678', '+84912345678'],
    ['(+84) 912 345 678', '+84912345678'],
    ['84912345678', '+84912345678'],
    ['0849123456', '+84849123456'],
  ])('stores the phone %s as %s', async (phone, expectedPhone) => {
    await submitEntry({ phone });

    expect(await listOwnEntries()).toMatchObject([{ phone: expectedPhone }]);
  });

  it('trims the title and normalizes it to NFC', async () => {
    await submitEntry({ title: ' Góc máy '.normalize('NFD') });

    expect(await listOwnEntries()).toMatchObject([{ title: 'Góc máy' }]);
  });

  it('counts the title in code points', async () => {
    expect((await submitEntry({ title: '🎧'.repeat(80) })).status).toBe(200);
  });

  it.each([
    ['title', ' '],
    ['title', 'a'.repeat(81)],
    ['note', 'a\0'],
    ['phone', '0912'],
  ])('names an invalid %s', async (field, value) => {
    expect((await submitEntry({ [field]: value })).body).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining(field),
    });
  });

  it('accepts only one of two concurrent entries', async () => {
    const responses = await Promise.all([submitEntry(), submitEntry()]);

    expect(responses.map(response => response.body.code)).toContain('entry_exists');
    expect(await listOwnEntries()).toHaveLength(1);
  });

  it('returns the first result for a retry', async () => {
    const { url: photoUrl } = await createPhoto(dependencies, { ownerId: member.id });
    const firstResponse = await submitEntry({ photoUrl });

    expect((await submitEntry({ photoUrl })).body).toEqual(firstResponse.body);
  });

  it.each([
    ['before startsAt', () => contest.startsAt.getTime() - 1, 409],
    ['at startsAt', () => contest.startsAt, 200],
    ['at endsAt', () => contest.endsAt, 409],
  ])('checks the server time %s', async (_name, getTime, expectedStatus) => {
    clock.set(getTime());

    expect((await submitEntry()).status).toBe(expectedStatus);
  });

  it('refuses staff', async () => {
    expect((await submitEntry({}, await createStaff(dependencies))).body.code).toBe(
      'staff_not_eligible'
    );
  });

  it("refuses another member's upload", async () => {
    const photo = await createPhoto(dependencies, {
      ownerId: (await createMember(dependencies)).id,
    });

    expect((await submitEntry({ photoUrl: photo.url })).body.code).toBe('invalid_photo');
  });

  it('refuses an expired upload', async () => {
    const photo = await createPhoto(dependencies, { ownerId: member.id });
    clock.advance(DAY_MS);

    expect((await submitEntry({ photoUrl: photo.url })).body.code).toBe('invalid_photo');
  });
});

describe('resubmitting a rejected entry', () => {
  let rejectedEntry;

  beforeEach(async () => {
    rejectedEntry = await createEntry(dependencies, {
      contestId: contest.id,
      userId: member.id,
      status: 'rejected',
    });
  });

  it('updates the entry and keeps its code', async () => {
    await submitEntry({ title: 'Brighter' });

    expect(await listOwnEntries()).toMatchObject([
      { code: rejectedEntry.code, title: 'Brighter', status: 'pending', rejectReason: null },
    ]);
  });

  it('earns nothing in a later week', async () => {
    const endsAt = addDays(clock.now(), 14);
    await database.update(contests).set({ endsAt });
    clock.set(subDays(endsAt, 1));

    expect((await submitEntry()).status).toBe(200);

    expect((await actAs(member).get('/me')).body.points).toBe(50);
  });

  it('removes the replaced photo', async () => {
    await submitEntry();

    expect((await guest.get(rejectedEntry.photo.url)).status).toBe(404);
  });

  it('is refused after the deadline', async () => {
    clock.set(contest.endsAt);

    expect((await submitEntry()).body.code).toBe('contest_closed');
  });
});
