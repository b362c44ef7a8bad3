import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createAddress } from '../dev/factories/addresses.ts';
import { createGift } from '../dev/factories/gifts.ts';
import { createGiveaway, createTicket, overwriteGiveaway } from '../dev/factories/giveaways.ts';
import { grantPoints } from '../dev/factories/ledger.ts';
import { createMember } from '../dev/factories/users.ts';
import { listViolatedInvariants } from './invariants.ts';
import { createProcessEnvironment } from './process-environment.ts';

const { dependencies, database, startServer } = await createProcessEnvironment();

const MEMBER_COUNT = 40;
const GIFT_STOCK = 100;
const ACKNOWLEDGED_COUNT_AT_KILL = 20;

const selectRows = async query => (await database.execute(query)).rows;

/** A check-in and a redemption for each of many members. */
async function createWrites() {
  const gift = await createGift(dependencies, { cost: 100, stock: GIFT_STOCK });
  const writes = [];
  for (let index = 0; index < MEMBER_COUNT; index++) {
    const user = await createMember(dependencies);
    await grantPoints(dependencies, { userId: user.id, points: 250 });
    const address = await createAddress(dependencies, { userId: user.id });
    const body = { id: randomUUID(), giftId: gift.id, addressId: address.id, cost: gift.cost };
    writes.push(
      { path: '/check-ins', user, key: `checkin:${user.id}` },
      { path: '/redemptions', user, body, key: `redeem:${user.id}` }
    );
  }
  return writes;
}

/** Sends all of `writes` at once, and kills the server midway. Resolves to the acknowledged keys. */
async function killDuringWrites(writes) {
  const server = await startServer();
  const acknowledgedKeys = [];
  await Promise.allSettled(
    writes.map(async write => {
      const { status } = await server.sendRequest('POST', write.path, write);
      if (status === 200) acknowledgedKeys.push(write.key);
      if (acknowledgedKeys.length === ACKNOWLEDGED_COUNT_AT_KILL) await server.stop('SIGKILL');
    })
  );
  return acknowledgedKeys;
}

async function listStoredKeys() {
  const rows = await selectRows(
    sql`select reason || ':' || user_id as key from ledger_entries where reason in ('checkin', 'redeem')`
  );
  return rows.map(row => row.key);
}

it('keeps every acknowledged write and the ledger invariants when killed', async () => {
  const writes = await createWrites();

  const acknowledgedKeys = await killDuringWrites(writes);

  expect(acknowledgedKeys.length).toBeLessThan(writes.length);
  expect(await listStoredKeys()).toEqual(expect.arrayContaining(acknowledgedKeys));
  expect(await listViolatedInvariants(database, GIFT_STOCK)).toEqual([]);
});

it('applies each write once when all are retried after a restart', async () => {
  const writes = await createWrites();
  await killDuringWrites(writes);

  const { sendRequest } = await startServer();
  await Promise.all(writes.map(write => sendRequest('POST', write.path, write)));

  expect((await listStoredKeys()).sort()).toEqual(writes.map(write => write.key).sort());
  expect(await listViolatedInvariants(database, GIFT_STOCK)).toEqual([]);
});

it('awards one prize after being killed in the middle of a draw', async () => {
  const giveaway = await createGiveaway(dependencies);
  await createTicket(dependencies, { giveawayId: giveaway.id });
  const queueDraw = () =>
    database.execute(sql`select graphile_worker.add_job('draw_due_giveaways')`);
  const server = await startServer();

  // The draw stores its result, then waits for this lock to insert the prize.
  await database.transaction(async transaction => {
    await transaction.execute(sql`lock table prizes`);
    await overwriteGiveaway(dependencies, { id: giveaway.id, endsAt: new Date() });
    await queueDraw();
    await vi.waitFor(
      async () =>
        expect(
          await selectRows(
            sql`select from pg_locks where relation = 'prizes'::regclass and not granted`
          )
        ).not.toEqual([]),
      30_000
    );
    await server.stop('SIGKILL');
  });
  await startServer();
  await queueDraw();

  await vi.waitFor(
    async () =>
      expect(await selectRows(sql`select source_id as id from prizes`)).toEqual([
        { id: giveaway.id },
      ]),
    30_000
  );
});
