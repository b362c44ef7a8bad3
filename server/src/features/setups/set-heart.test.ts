import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createSetup } from '../../../dev/factories/setups.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { ledgerEntries, missionEvents, userBadges } from '../../platform/database/schema/points.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';

const { dependencies, database, actAs } = await createTestApp();

const putHeart = (user, setup) => actAs(user).put(`/setups/${setup.id}/heart`);
const deleteHeart = (user, setup) => actAs(user).delete(`/setups/${setup.id}/heart`);

function createOwners(ownerCount) {
  return Promise.all(
    Array.from({ length: ownerCount }, async () => {
      const member = await createMember(dependencies);
      return { ...member, setup: await createSetup(dependencies, { userId: member.id }) };
    })
  );
}

const getPairs = owners =>
  owners.flatMap(sender => owners.filter(owner => owner !== sender).map(owner => [sender, owner]));

async function listMiscountedIds() {
  const { rows } = await database.execute(sql`
    select id from setups where heart_count <> (select count(*) from hearts where setup_id = setups.id)
    union all
    select id from users where received_heart_count <> (
      select count(*) from hearts join setups on setups.id = setup_id where setups.user_id = users.id
    )`);
  return rows;
}

it('treats a repeated PUT or DELETE as one', async () => {
  const [sender, { setup }] = await createOwners(2);

  await putHeart(sender, setup);
  expect((await putHeart(sender, setup)).body).toEqual({ heartCount: 1, isHearted: true });
  await deleteHeart(sender, setup);
  expect((await deleteHeart(sender, setup)).body).toEqual({ heartCount: 0, isHearted: false });
});

it("refuses a heart on the member's own setup", async () => {
  const [owner] = await createOwners(1);

  expect((await putHeart(owner, owner.setup)).body.code).toBe('own_setup');
});

it('accepts a heart from staff', async () => {
  const response = await putHeart(await createStaff(dependencies), await createSetup(dependencies));

  expect(response.body.heartCount).toBe(1);
});

it('counts one setup once and pays nothing when its heart is toggled 10 times', async () => {
  const sender = await createMember(dependencies);
  const setup = await createSetup(dependencies);

  for (let index = 0; index < 10; index++) {
    await putHeart(sender, setup);
    await deleteHeart(sender, setup);
  }

  expect(await database.$count(missionEvents, eq(missionEvents.missionKey, 'daily_hearts'))).toBe(
    1
  );
  expect(await database.$count(ledgerEntries, eq(ledgerEntries.userId, sender.id))).toBe(0);
});

it('pays the daily mission for three setups', async () => {
  const sender = await createMember(dependencies);

  await Promise.all((await createOwners(3)).map(({ setup }) => putHeart(sender, setup)));

  expect((await actAs(sender).get('/me')).body.walletBalance).toBe(20);
});

it('awards Crowd favourite to the owner at the 100th heart', async () => {
  const [sender, owner] = await createOwners(2);
  await database.update(setups).set({ heartCount: 99 }).where(eq(setups.id, owner.setup.id));

  await putHeart(sender, owner.setup);

  expect(await database.select().from(userBadges)).toMatchObject([
    { userId: owner.id, badgeKey: 'crowd_favourite' },
  ]);
});

it('keeps both counts equal to the rows under concurrent, mutual and repeated hearts', async () => {
  const pairs = getPairs(await createOwners(5));

  const responses = await Promise.all(
    pairs.flatMap(([sender, { setup }]) =>
      [putHeart, deleteHeart, putHeart].map(sendRequest => sendRequest(sender, setup))
    )
  );

  expect(responses.filter(response => response.status !== 200)).toEqual([]);
  expect(await listMiscountedIds()).toEqual([]);
});

it.each([
  ['a block', (sender, owner) => actAs(owner).put(`/blocks/${sender.id}`)],
  [
    'the deletion of the setup',
    (_sender, owner) => actAs(owner).delete(`/setups/${owner.setup.id}`),
  ],
])('leaves no heart that races with %s', async (_name, sendRivalRequest) => {
  const pairs = getPairs(await createOwners(4));

  const responses = await Promise.all(
    pairs.flatMap(([sender, owner]) => [
      putHeart(sender, owner.setup),
      sendRivalRequest(sender, owner),
    ])
  );

  expect(responses.filter(response => response.status >= 500)).toEqual([]);
  expect(await database.$count(hearts)).toBe(0);
  expect(await listMiscountedIds()).toEqual([]);
});
