import { beforeEach, describe, expect, it } from 'vitest';
import { grantPoints } from '../../../dev/factories/ledger.ts';
import { hideContent, suspendMember } from '../../../dev/factories/moderation.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';

const { dependencies, guest, actAs } = await createTestApp();

let member;

beforeEach(async () => {
  member = await createMember(dependencies);
});

const getProfile = async (client = guest) => (await client.get(`/members/${member.id}`)).body;

async function uploadAvatar() {
  const photo = await createPhoto(dependencies, { ownerId: member.id });
  await actAs(member).put('/me/avatar', { photoUrl: photo.url });
  return photo;
}

describe('a profile', () => {
  it('shows a guest the points of a member without setups', async () => {
    await grantPoints(dependencies, { userId: member.id, points: 120 });

    expect(await getProfile()).toMatchObject({ points: 120, setupCount: 0, cover: null });
  });

  it('takes its cover from the most hearted setup', async () => {
    await createSetup(dependencies, { userId: member.id });
    const setup = await createSetup(dependencies, { userId: member.id });
    await createHeart(dependencies, { setupId: setup.id });

    expect(await getProfile()).toMatchObject({
      cover: setup.photos[0],
      setupCount: 2,
      receivedHeartCount: 1,
    });
  });

  it('leaves a hidden setup out of the cover and the counts', async () => {
    const setup = await createSetup(dependencies, { userId: member.id });
    await createHeart(dependencies, { setupId: setup.id });

    await hideContent(dependencies, { type: 'setup', id: setup.id });

    expect(await getProfile()).toMatchObject({ cover: null, setupCount: 0, receivedHeartCount: 0 });
  });

  it('stays visible to its suspended owner only', async () => {
    await suspendMember(dependencies, { userId: member.id });

    expect((await getProfile(actAs(member))).handle).toBe(member.handle);
    expect((await getProfile()).code).toBe('not_found');
  });
});

describe('an avatar', () => {
  it('replaces and deletes the previous one', async () => {
    const previousPhoto = await uploadAvatar();

    const photo = await uploadAvatar();

    expect((await getProfile()).avatarUrl).toBe(photo.thumbnailUrl);
    expect((await guest.get(previousPhoto.url)).status).toBe(404);
  });

  it('is deleted when it is removed', async () => {
    const photo = await uploadAvatar();

    await actAs(member).delete('/me/avatar');

    expect((await getProfile()).avatarUrl).toBeNull();
    expect((await guest.get(photo.url)).status).toBe(404);
  });

  it("cannot be another member's upload", async () => {
    const photo = await createPhoto(dependencies, { ownerId: member.id });
    const otherMember = await createMember(dependencies);

    const response = await actAs(otherMember).put('/me/avatar', { photoUrl: photo.url });

    expect(response.body.code).toBe('invalid_photo');
  });
});
