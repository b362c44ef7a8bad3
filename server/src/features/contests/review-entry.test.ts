import { beforeEach, describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, MINUTE_MS } from '../../../test/test-app.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

let member;
let staff;
let contest;
let entry;

beforeEach(async () => {
  member = await createMember(dependencies);
  staff = await createStaff(dependencies);
  contest = await createContest(dependencies);
  entry = await createEntry(dependencies, { contestId: contest.id, userId: member.id });
});

const reviewEntry = review =>
  actAs(staff).post(`/staff/entries/${entry.id}/review`, {
    submittedAt: entry.submittedAt,
    ...review,
  });
const listPublicEntries = async () =>
  (await guest.get(`/contests/${contest.id}/entries`)).body.items;
const listNotifications = async () => (await actAs(member).get('/notifications')).body.items;

describe('reviewing an entry', () => {
  it('keeps a pending entry private', async () => {
    expect(await listPublicEntries()).toEqual([]);
  });

  it('publishes an approved entry', async () => {
    await reviewEntry({ status: 'approved' });

    expect(await listPublicEntries()).toMatchObject([
      { id: entry.id, member: { handle: member.handle } },
    ]);
  });

  it("never publishes the entrant's name, phone or note", async () => {
    await reviewEntry({ status: 'approved' });
    clock.set(contest.endsAt);
    await actAs(staff).post(`/staff/contests/${contest.id}/results`, { entryIds: [entry.id] });
    const viewer = actAs(await createMember(dependencies));

    const urls = [
      '/contests?state=finished',
      `/contests/${contest.id}`,
      `/contests/${contest.id}/entries`,
    ];
    const publicText = JSON.stringify(
      await Promise.all(urls.map(async url => (await viewer.get(url)).body))
    );

    expect(publicText).toContain(entry.title);
    expect(
      [entry.fullName, entry.phone, entry.note].filter(value => publicText.includes(value))
    ).toEqual([]);
  });

  it('sends the reason of a rejection to the member', async () => {
    await reviewEntry({ status: 'rejected', reason: 'Too dark' });

    expect(await listNotifications()).toMatchObject([
      { type: 'entry_rejected', detail: 'Too dark' },
    ]);
  });

  it('requires a reason to reject', async () => {
    expect((await reviewEntry({ status: 'rejected', reason: ' ' })).status).toBe(400);
  });

  it('makes one decision and one notification of two concurrent reviews', async () => {
    const responses = await Promise.all([
      reviewEntry({ status: 'approved' }),
      reviewEntry({ status: 'rejected', reason: 'Too dark' }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
    expect(await listNotifications()).toHaveLength(1);
  });

  it('does not approve a resubmission that the reviewer has not seen', async () => {
    await reviewEntry({ status: 'rejected', reason: 'Too dark' });
    clock.advance(MINUTE_MS);
    await createEntry(dependencies, { contestId: contest.id, userId: member.id });

    expect((await reviewEntry({ status: 'approved' })).body.code).toBe('entry_already_reviewed');
  });

  it('removes the entry from the queue', async () => {
    await reviewEntry({ status: 'approved' });

    expect((await actAs(staff).get('/staff/entries')).body.items).toEqual([]);
  });

  it('is written to the audit log', async () => {
    await reviewEntry({ status: 'approved' });

    const [record] = (await actAs(staff).get('/staff/audit-log')).body.items;
    expect(record).toMatchObject({
      action: 'entry_approved',
      staffHandle: staff.handle,
      subject: entry.code,
    });
  });
});
