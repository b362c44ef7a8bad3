import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';

const { dependencies, database, clock, actAs } = await createTestApp();

const RACE_COUNT = 10;

let blocker;
let blocked;

async function createSetupOwner() {
  const member = await createMember(dependencies);
  const setup = await createSetup(dependencies, { userId: member.id });
  return { ...member, setupId: setup.id };
}

beforeEach(async () => {
  blocker = await createSetupOwner();
  blocked = await createSetupOwner();
});

const blockMember = (member, target) => actAs(member).put(`/blocks/${target.id}`);
const sendHeart = (member, owner) => actAs(member).put(`/setups/${owner.setupId}/heart`);
const listBlocks = async (member, query = '') =>
  (await actAs(member).get(`/me/blocks${query}`)).body;

/** The heart rows of the owner's setup, its `heartCount` and the owner's `receivedHeartCount`. */
async function getHeartCounts({ id, setupId }) {
  const [setup] = await database.select().from(setups).where(eq(setups.id, setupId));
  const [owner] = await database.select().from(users).where(eq(users.id, id));
  const rowCount = await database.$count(hearts, eq(hearts.setupId, setupId));
  return [rowCount, setup.heartCount, owner.receivedHeartCount];
}

describe('blocking a member', () => {
  it('removes the hearts in both directions, and keeps those of other members', async () => {
    await sendHeart(blocker, blocked);
    await sendHeart(blocked, blocker);
    await createHeart(dependencies, { setupId: blocked.setupId });

    await blockMember(blocker, blocked);

    expect(await getHeartCounts(blocker)).toEqual([0, 0, 0]);
    expect(await getHeartCounts(blocked)).toEqual([1, 1, 1]);
  });

  it('leaves no heart and no count when it races with mutual hearts', async () => {
    for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex++) {
      const responses = await Promise.all([
        sendHeart(blocked, blocker),
        blockMember(blocker, blocked),
        sendHeart(blocker, blocked),
      ]);

      expect(responses.filter(({ status }) => ![200, 204, 404].includes(status))).toEqual([]);
      expect(await getHeartCounts(blocker)).toEqual([0, 0, 0]);
      expect(await getHeartCounts(blocked)).toEqual([0, 0, 0]);
      await actAs(blocker).delete(`/blocks/${blocked.id}`);
    }
  });

  it('stores one block for two concurrent requests', async () => {
    const responses = await Promise.all([
      blockMember(blocker, blocked),
      blockMember(blocker, blocked),
    ]);

    expect(responses.map(response => response.status)).toEqual([204, 204]);
    expect((await listBlocks(blocker)).items).toMatchObject([{ handle: blocked.handle }]);
  });

  it('is not revealed to the blocked member', async () => {
    await blockMember(blocker, blocked);

    expect((await listBlocks(blocked)).items).toEqual([]);
    expect((await actAs(blocked).get('/notifications')).body.items).toEqual([]);
  });

  it('refuses the own account', async () => {
    expect((await blockMember(blocker, blocker)).body.code).toBe('cannot_block_self');
  });

  it('lists the blocked members newest first, across pages', async () => {
    const blockedIds = [];
    for (let index = 0; index < 22; index++) {
      const member = await createMember(dependencies);
      clock.advance(1);
      await blockMember(blocker, member);
      blockedIds.unshift(member.id);
    }

    const firstPage = await listBlocks(blocker);
    const secondPage = await listBlocks(blocker, `?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(blockedIds);
  });
});

describe('unblocking a member', () => {
  it('shows their setup again without restoring hearts', async () => {
    await sendHeart(blocker, blocked);
    await blockMember(blocker, blocked);

    await actAs(blocker).delete(`/blocks/${blocked.id}`);

    expect((await actAs(blocker).get(`/setups/${blocked.setupId}`)).body.heartCount).toBe(0);
  });

  it('cannot be done by the blocked member', async () => {
    await blockMember(blocker, blocked);

    await actAs(blocked).delete(`/blocks/${blocker.id}`);

    expect((await actAs(blocked).get(`/members/${blocker.id}`)).status).toBe(404);
  });
});
