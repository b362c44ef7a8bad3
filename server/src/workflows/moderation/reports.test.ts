import { beforeEach, describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createPost } from '../../../dev/factories/feed.ts';
import { createBlock, createReport } from '../../../dev/factories/moderation.ts';
import { createSetup } from '../../../dev/factories/setups.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, MINUTE_MS } from '../../../test/test-app.ts';

const { dependencies, clock, actAs } = await createTestApp();

let owner;
let reporter;
let staff;
let setup;

beforeEach(async () => {
  owner = await createMember(dependencies);
  reporter = await createMember(dependencies);
  staff = await createStaff(dependencies);
  setup = await createSetup(dependencies, { userId: owner.id, gearItems: [{ notes: 'For sale' }] });
});

const sendReport = (fields, member = reporter) =>
  actAs(member).post('/reports', {
    targetType: 'setup',
    targetId: setup.id,
    reason: 'An advert',
    ...fields,
  });
const listQueue = async (query = '') => (await actAs(staff).get(`/staff/reports${query}`)).body;
const getQueueCount = async () => (await actAs(staff).get('/staff/queue-counts')).body.reportCount;
const dismissReport = ({ id }) =>
  actAs(staff).post(`/staff/reports/${id}/dismissal`, { reason: 'Within the rules' });

describe('reporting', () => {
  it("accepts a blocked member's report on the blocker's setup", async () => {
    await createBlock(dependencies, { blockerId: owner.id, blockedId: reporter.id });

    expect((await sendReport()).status).toBe(204);
    expect(await getQueueCount()).toBe(1);
  });

  it('keeps one open report per reporter and target', async () => {
    const responses = await Promise.all([sendReport(), sendReport()]);

    expect(responses.map(response => response.status)).toEqual([204, 204]);
    expect((await listQueue()).items).toMatchObject([{ reportCount: 1 }]);
  });

  it('requires a reason only for the category other', async () => {
    expect((await sendReport({ category: 'other', reason: ' ' })).status).toBe(400);
    expect((await sendReport({ category: 'spam', reason: '' })).status).toBe(204);
  });

  it('refuses own content', async () => {
    expect((await sendReport({}, owner)).body.code).toBe('cannot_report_self');
  });

  it('does not find a target under another type', async () => {
    expect((await sendReport({ targetType: 'post' })).status).toBe(404);
  });

  it('does not find an entry that awaits review', async () => {
    const entry = await createEntry(dependencies, {
      contestId: (await createContest(dependencies)).id,
    });

    expect((await sendReport({ targetType: 'entry', targetId: entry.id })).status).toBe(404);
  });

  it('refuses the 21st report in an hour', async () => {
    await Promise.all(Array.from({ length: 20 }, () => sendReport()));

    expect((await sendReport()).body.code).toBe('rate_limited');
  });
});

describe('the report queue', () => {
  it('shows the reported content of each type, oldest first', async () => {
    const contest = await createContest(dependencies);
    const entry = await createEntry(dependencies, { contestId: contest.id, status: 'approved' });
    const post = await createPost(dependencies);
    const targetIds = { setup: setup.id, entry: entry.id, post: post.id, user: owner.id };
    for (const [targetType, targetId] of Object.entries(targetIds)) {
      clock.advance(MINUTE_MS);
      await sendReport({ targetType, targetId });
    }

    expect((await listQueue()).items.map(item => item.target)).toMatchObject([
      { title: setup.title, photos: setup.photos, details: ['Keychron Q1 Pro · For sale'] },
      { title: entry.title, photos: [entry.photo], details: [contest.title] },
      { title: post.excerpt, photos: [], owner: null },
      { type: 'user', owner: { handle: owner.handle } },
    ]);
  });

  it('groups the reports on one target, with the five latest', async () => {
    for (const reason of '123456') {
      clock.advance(MINUTE_MS);
      await createReport(dependencies, { targetType: 'setup', targetId: setup.id, reason });
    }

    const { items } = await listQueue();

    expect(items).toMatchObject([{ reportCount: 6 }]);
    expect(items[0].latestReports.map(report => report.reason).join('')).toBe('65432');
    expect(await getQueueCount()).toBe(1);
  });

  it('continues on a second page', async () => {
    for (let index = 0; index < 21; index++) {
      const { id } = await createMember(dependencies);
      await createReport(dependencies, { reporterId: owner.id, targetType: 'user', targetId: id });
    }

    const { nextCursor } = await listQueue();

    expect((await listQueue(`?cursor=${nextCursor}`)).items).toHaveLength(1);
  });

  it('ignores a block between the owner and the moderator', async () => {
    await createBlock(dependencies, { blockerId: owner.id, blockedId: staff.id });
    await sendReport();

    expect((await listQueue()).items).toHaveLength(1);
  });

  it('drops a report whose setup was deleted', async () => {
    await sendReport();

    await actAs(owner).delete(`/setups/${setup.id}`);

    expect((await listQueue()).items).toEqual([]);
    expect(await getQueueCount()).toBe(0);
  });

  it('drops a report whose member deleted the account', async () => {
    await sendReport({ targetType: 'user', targetId: owner.id });

    await actAs(owner).delete('/me');

    expect((await listQueue()).items).toEqual([]);
    expect(await getQueueCount()).toBe(0);
  });
});

describe('dismissing a report', () => {
  it('closes every report on the target, and records the reason', async () => {
    await sendReport();
    await createReport(dependencies, { targetType: 'setup', targetId: setup.id });

    await dismissReport((await listQueue()).items[0]);

    expect(await getQueueCount()).toBe(0);
    expect((await actAs(staff).get('/staff/audit-log')).body.items).toMatchObject([
      { action: 'report_dismissed', subject: setup.title, reason: 'Within the rules' },
    ]);
  });

  it('does not close a later report when it is repeated', async () => {
    await sendReport();
    const [item] = (await listQueue()).items;
    await dismissReport(item);
    await sendReport();

    expect((await dismissReport(item)).body.code).toBe('already_moderated');
    expect(await getQueueCount()).toBe(1);
  });
});
