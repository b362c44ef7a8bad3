import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createContest } from '../../../dev/factories/contests.ts';
import { hideContent } from '../../../dev/factories/moderation.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { userBadges } from '../../platform/database/schema/points.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';

const { dependencies, database, guest, actAs } = await createTestApp();

let member;
let client;
let input;

beforeEach(async () => {
  member = await createMember(dependencies);
  client = actAs(member);
  const photo = await createPhoto(dependencies, { ownerId: member.id });
  input = { title: 'My desk', photoUrls: [photo.url], gearItems: [] };
});

const postSetup = fields => client.post('/setups', { ...input, ...fields });
const postSetups = count => Promise.all(Array.from({ length: count }, () => postSetup()));
const hideSetup = id => hideContent(dependencies, { type: 'setup', id });

describe('creating a setup', () => {
  it('pays the upload mission once', async () => {
    await postSetups(2);

    expect((await client.get('/me')).body.walletBalance).toBe(50);
  });

  it('creates one setup from concurrent requests with one id', async () => {
    input.id = randomUUID();

    const responses = await postSetups(4);

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
    expect(await database.$count(setups)).toBe(1);
  });

  it('applies the edits that a retry carries', async () => {
    input.id = randomUUID();
    await postSetup();

    await postSetup({ title: 'Edited' });

    expect((await guest.get('/setups')).body.items).toMatchObject([{ title: 'Edited' }]);
  });

  it('leaves the photos of other content alone when the id equals its id', async () => {
    const { id } = await createContest(dependencies);

    await postSetup({ id });

    const { cover } = (await guest.get(`/contests/${id}`)).body;
    expect((await guest.get(cover.url)).status).toBe(200);
  });

  it('admits five of seven concurrent setups', async () => {
    const responses = await postSetups(7);

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(
      Array(2).fill('setup_limit_reached')
    );
  });

  it('does not count a hidden setup toward the limit', async () => {
    const [first] = await postSetups(5);
    await hideSetup(first.body.id);

    expect((await postSetup()).status).toBe(200);
  });

  it("refuses another member's photo", async () => {
    const { cover } = await createSetup(dependencies);

    expect((await postSetup({ photoUrls: [cover.url] })).body.code).toBe('invalid_photo');
  });

  it.each([
    ['no photo', () => ({ photoUrls: [] })],
    ['a repeated photo', () => ({ photoUrls: [...input.photoUrls, ...input.photoUrls] })],
    ['51 gear items', () => ({ gearItems: Array(51).fill({ category: 'pc', brand: 'NZXT' }) })],
  ])('refuses %s', async (_name, getFields) => {
    expect((await postSetup(getFields())).status).toBe(400);
  });

  it('awards the badges that its gear earns', async () => {
    const categories = ['keyboard', 'mouse', 'monitor', 'audio', 'desk', 'chair'];

    await postSetup({ gearItems: categories.map(category => ({ category, brand: category })) });

    const badges = await database.select().from(userBadges);
    expect(badges.map(badge => badge.badgeKey).sort()).toEqual(['complete_setup', 'multi_brand']);
  });
});

describe('changing a setup', () => {
  it('replaces its content and removed photos, and keeps its hearts', async () => {
    const { id, cover } = await createSetup(dependencies, { userId: member.id });
    await createHeart(dependencies, { setupId: id });

    await client.put(`/setups/${id}`, input);

    expect((await guest.get('/setups?search=desk')).body.items).toMatchObject([
      { cover: { url: input.photoUrls[0] }, gearCount: 0, heartCount: 1 },
    ]);
    expect((await guest.get(cover.url)).status).toBe(404);
  });

  it('deletes its photos and its received hearts with it', async () => {
    const { id, cover } = await createSetup(dependencies, { userId: member.id });
    await createHeart(dependencies, { setupId: id });

    await client.delete(`/setups/${id}`);

    expect((await guest.get(cover.url)).status).toBe(404);
    expect(await database.$count(users, eq(users.receivedHeartCount, 1))).toBe(0);
  });

  it.each(['put', 'delete'])("refuses to %s another member's or a hidden setup", async method => {
    const otherSetup = await createSetup(dependencies);
    const hiddenSetup = await createSetup(dependencies, { userId: member.id });
    await hideSetup(hiddenSetup.id);

    expect((await client[method](`/setups/${otherSetup.id}`, input)).status).toBe(404);
    expect((await client[method](`/setups/${hiddenSetup.id}`, input)).status).toBe(404);
  });
});
