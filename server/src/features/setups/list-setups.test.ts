import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp, MINUTE_MS } from '../../../test/test-app.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

async function listTitles(query, client = guest) {
  const { body } = await client.get(`/setups?${new URLSearchParams(query)}`);
  return body.items.map(setup => setup.title);
}

async function listSuggestions(query, client = guest) {
  return (await client.get(`/gear-suggestions?${new URLSearchParams(query)}`)).body.names;
}

describe('the gallery', () => {
  it.each([
    ['hearts', 'Most hearts'],
    ['newest', 'Newest'],
    ['gear', 'Most gear'],
  ])('sorted by %s starts with %s', async (sort, expectedTitle) => {
    const { id: setupId } = await createSetup(dependencies, { title: 'Most hearts' });
    await createHeart(dependencies, { setupId });
    await createSetup(dependencies, { title: 'Most gear', gearItems: [{}, {}] });
    clock.advance(MINUTE_MS);
    await createSetup(dependencies, { title: 'Newest' });

    expect((await listTitles({ sort }))[0]).toBe(expectedTitle);
  });

  it('pages through equal sort values without repeating or skipping a setup', async () => {
    const created = await Promise.all(Array.from({ length: 23 }, () => createSetup(dependencies)));

    for (const query of ['sort=hearts', 'sort=newest', 'sort=gear', 'search=walnut']) {
      const { body: first } = await guest.get(`/setups?${query}`);
      const { body: second } = await guest.get(`/setups?${query}&cursor=${first.nextCursor}`);

      expect([...first.items, ...second.items].map(setup => setup.id).sort()).toEqual(
        created.map(setup => setup.id).sort()
      );
      expect(second.nextCursor).toBeNull();
    }
  });

  it("accepts another sort's cursor without an error", async () => {
    const { id } = await createSetup(dependencies);
    const cursor = Buffer.from(JSON.stringify([clock.now().getTime(), id])).toString('base64url');

    expect(await listTitles({ sort: 'hearts', cursor })).toHaveLength(1);
  });

  it('marks a heart only for its sender', async () => {
    const member = await createMember(dependencies);
    const { id: setupId } = await createSetup(dependencies);
    await createHeart(dependencies, { userId: member.id, setupId });

    expect((await actAs(member).get('/setups')).body.items).toMatchObject([{ isHearted: true }]);
    expect((await guest.get('/setups')).body.items).toMatchObject([{ isHearted: false }]);
  });

  it('filters by owner', async () => {
    const { userId } = await createSetup(dependencies, { title: 'Own' });
    await createSetup(dependencies);

    expect(await listTitles({ userId })).toEqual(['Own']);
  });

  it('filters by gear item, ignoring case, or by brand alone', async () => {
    await createSetup(dependencies, { title: 'Q1', gearItems: [{}, {}] });
    await createSetup(dependencies, { title: 'K2', gearItems: [{ model: 'K2' }] });

    expect(await listTitles({ brand: 'KEYCHRON', model: 'q1 pro' })).toEqual(['Q1']);
    expect(await listTitles({ brand: 'keychron', sort: 'gear' })).toEqual(['Q1', 'K2']);
  });

  it.each([
    ['ban phim', 1],
    ['BÀN PHÍM'.normalize('NFD'), 1],
    ['den', 1],
    ['edifier ban', 1],
    ['1280', 1],
    ['b', 1],
    ['ed', 1],
    ['if', 0],
    ['ban chuot', 0],
    ['%', 0],
    ['b_n\\', 0],
  ])('searching for %s finds %i', async (search, expectedCount) => {
    await createSetup(dependencies, {
      title: 'Bàn phím Đen',
      gearItems: [{ brand: 'Edifier', model: 'R1280DB' }],
    });

    expect(await listTitles({ search })).toHaveLength(expectedCount);
  });
});

describe('gear suggestions', () => {
  it('lists each matching brand once, the most used first, in its usual spelling', async () => {
    const brands = ['Kanto', 'Keychron', 'Keychron', 'KEYCHRON', 'Logitech'];
    await createSetup(dependencies, { gearItems: brands.map(brand => ({ brand })) });

    expect(await listSuggestions({ prefix: 'k' })).toEqual(['Keychron', 'Kanto']);
  });

  it('ignores diacritics', async () => {
    await createSetup(dependencies, { gearItems: [{ brand: 'Điện Quang' }] });

    expect(await listSuggestions({ prefix: 'dien' })).toEqual(['Điện Quang']);
  });

  it("lists one brand's models", async () => {
    await createSetup(dependencies, {
      gearItems: [{}, { model: '' }, { brand: 'Keychron Lab', model: 'Q2' }],
    });

    expect(await listSuggestions({ brand: 'keychron' })).toEqual(['Q1 Pro']);
  });
});

it.each([
  [
    'hidden',
    ({ id }) => database.update(setups).set({ hiddenAt: clock.now() }).where(eq(setups.id, id)),
  ],
  [
    "suspended member's",
    ({ userId }) =>
      database.update(users).set({ suspendedAt: clock.now() }).where(eq(users.id, userId)),
  ],
  [
    "blocking member's",
    ({ userId }, blockedId) =>
      database.insert(blocks).values({ blockerId: userId, blockedId, createdAt: clock.now() }),
  ],
])('keeps a %s setup out of lists, suggestions, the detail and hearts', async (_name, conceal) => {
  const member = await createMember(dependencies);
  const client = actAs(member);
  const setup = await createSetup(dependencies);
  await conceal(setup, member.id);

  expect(await listTitles({}, client)).toEqual([]);
  expect(await listTitles({ search: 'walnut' }, client)).toEqual([]);
  expect(await listSuggestions({}, client)).toEqual([]);
  expect((await client.get(`/setups/${setup.id}`)).status).toBe(404);
  expect((await client.put(`/setups/${setup.id}/heart`)).status).toBe(404);
});
