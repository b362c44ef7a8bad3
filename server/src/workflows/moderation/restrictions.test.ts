import { beforeEach, describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createPost } from '../../../dev/factories/feed.ts';
import { createReport, hideContent } from '../../../dev/factories/moderation.ts';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, MINUTE_MS } from '../../../test/test-app.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

let owner;
let staff;
let setup;

beforeEach(async () => {
  owner = await createMember(dependencies);
  staff = await createStaff(dependencies);
  setup = await createSetup(dependencies, { userId: owner.id });
});

const setHidden = (isHidden, reason = 'An advert') =>
  actAs(staff).put(`/staff/content/${setup.id}/visibility`, { type: 'setup', isHidden, reason });
const setSuspended = (isSuspended, member = owner) =>
  actAs(staff).put(`/staff/members/${member.id}/suspension`, { isSuspended, reason: 'Scam' });
const listItems = async (user, url) => (await actAs(user).get(url)).body.items;

describe('hiding content', () => {
  it('closes its reports, notifies the owner and is recorded', async () => {
    await createReport(dependencies, { targetType: 'setup', targetId: setup.id });

    await setHidden(true);

    expect(await listItems(staff, '/staff/reports')).toEqual([]);
    expect(await listItems(owner, '/notifications')).toMatchObject([
      { type: 'setup_hidden', subject: setup.title, detail: 'An advert' },
    ]);
    expect(await listItems(staff, '/staff/audit-log')).toMatchObject([
      { action: 'content_hidden', memberHandle: owner.handle, reason: 'An advert' },
    ]);
  });

  it('requires a reason', async () => {
    expect((await setHidden(true, ' ')).status).toBe(400);
  });

  it('makes one decision and one notification of two concurrent requests', async () => {
    const responses = await Promise.all([setHidden(true), setHidden(true)]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
    expect(await listItems(owner, '/notifications')).toHaveLength(1);
  });

  it('serves its photos only to staff', async () => {
    await setHidden(true);

    expect((await actAs(owner).get(setup.photos[0].url)).status).toBe(404);
    expect((await actAs(staff).get(setup.photos[0].url)).status).toBe(200);
  });

  it("keeps an entry in its owner's list, marked as hidden", async () => {
    const contestId = (await createContest(dependencies)).id;
    const entry = await createEntry(dependencies, {
      contestId,
      userId: owner.id,
      status: 'approved',
    });

    await hideContent(dependencies, { type: 'entry', id: entry.id });

    expect(await listItems(owner, '/me/entries')).toMatchObject([{ isHidden: true }]);
    expect((await listItems(owner, '/notifications'))[0].type).toBe('entry_hidden');
  });

  it('lists it for staff with the latest reason, newest first across pages', async () => {
    await setHidden(true, 'First reason');
    await setHidden(false);
    await setHidden(true, 'Second reason');
    for (let index = 0; index < 20; index++) {
      clock.advance(MINUTE_MS);
      const { id } = await createPost(dependencies, { staffId: staff.id });
      await hideContent(dependencies, { type: 'post', id, staffId: staff.id });
    }

    const { nextCursor } = (await actAs(staff).get('/staff/hidden-content')).body;

    expect(await listItems(staff, `/staff/hidden-content?cursor=${nextCursor}`)).toMatchObject([
      { reason: 'Second reason', target: { id: setup.id, isHidden: true } },
    ]);
  });
});

describe('restoring content', () => {
  it('brings back the setup, its photos and its hearts, and notifies the owner', async () => {
    await createHeart(dependencies, { setupId: setup.id });
    await setHidden(true);

    await setHidden(false);

    expect((await guest.get(`/setups/${setup.id}`)).status).toBe(200);
    expect((await guest.get(setup.photos[0].url)).status).toBe(200);
    expect((await guest.get(`/members/${owner.id}`)).body.receivedHeartCount).toBe(1);
    expect((await listItems(owner, '/notifications'))[0].type).toBe('setup_restored');
  });
});

describe('suspending a member', () => {
  it('closes the reports on the member and their content, and notifies them', async () => {
    await createReport(dependencies, { targetType: 'setup', targetId: setup.id });
    await createReport(dependencies, { targetType: 'user', targetId: owner.id });

    await setSuspended(true);

    expect(await listItems(staff, '/staff/reports')).toEqual([]);
    expect(await listItems(owner, '/notifications')).toMatchObject([
      { type: 'account_suspended', detail: 'Scam' },
    ]);
  });

  it('lists them for staff with the reason', async () => {
    await setSuspended(true);

    expect(await listItems(staff, '/staff/suspended-members')).toMatchObject([
      { reason: 'Scam', target: { owner: { handle: owner.handle, isSuspended: true } } },
    ]);
  });

  it('refuses a staff account', async () => {
    const response = await setSuspended(true, await createStaff(dependencies));

    expect(response.body.code).toBe('cannot_suspend_staff');
  });

  it('makes one decision of two concurrent requests', async () => {
    const responses = await Promise.all([setSuspended(true), setSuspended(true)]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});

describe('lifting a suspension', () => {
  it('brings back only the content that was not hidden separately', async () => {
    const otherSetup = await createSetup(dependencies, { userId: owner.id });
    await setHidden(true);
    await setSuspended(true);

    await setSuspended(false);

    expect((await guest.get('/setups')).body.items).toMatchObject([{ id: otherSetup.id }]);
    expect((await listItems(staff, '/staff/audit-log'))[0].action).toBe('member_restored');
  });
});
