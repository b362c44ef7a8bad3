import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createFileForm, createImage } from '../../../test/images.ts';
import { createTestApp, DAY_MS } from '../../../test/test-app.ts';
import { addWatermark } from '../../core/media/add-watermark.ts';
import { setContentPhotosHidden } from '../../core/media/photo-references.ts';
import { users } from '../../platform/database/schema/users.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

async function uploadBlackPhoto({ width = 800, height = 600, handle } = {}) {
  const jpeg = await createImage(width, height, 'black').jpeg().toBuffer();
  const owner = actAs(await createMember(dependencies, { handle }));
  return (await owner.post('/media', createFileForm(jpeg))).body;
}

async function downloadWatermarked(options) {
  return (await guest.get((await uploadBlackPhoto(options)).watermarkedUrl)).body;
}

async function getMaxBrightness(jpeg, region) {
  const pixels = await sharp(jpeg).extract(region).raw().toBuffer();
  return pixels.reduce((maximum, value) => Math.max(maximum, value));
}

async function createPublishedEntry() {
  const { id: contestId } = await createContest(dependencies);
  return createEntry(dependencies, { contestId, status: 'approved' });
}

describe('watermarked photo', () => {
  it('is marked only in the bottom right corner', async () => {
    const jpeg = await downloadWatermarked();

    const corner = { left: 400, top: 500, width: 400, height: 100 };
    const upperPart = { left: 0, top: 0, width: 800, height: 450 };
    expect(await getMaxBrightness(jpeg, corner)).toBeGreaterThan(200);
    expect(await getMaxBrightness(jpeg, upperPart)).toBeLessThan(10);
  });

  it("depends on the owner's handle", async () => {
    const firstJpeg = await downloadWatermarked({ handle: 'linh_ng' });
    const secondJpeg = await downloadWatermarked({ handle: 'tuan_kb' });

    expect(firstJpeg.equals(secondJpeg)).toBe(false);
  });

  it.each([
    [1, 1],
    [2048, 1],
    [1, 2048],
    [2048, 1536],
  ])('is a JPEG that keeps the size %i × %i', async (width, height) => {
    const jpeg = await downloadWatermarked({ width, height, handle: 'w'.repeat(20) });

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  it('renders markup characters as text', async () => {
    const jpeg = await createImage(800, 600).jpeg().toBuffer();

    await expect(addWatermark(jpeg, `<b>&"'`)).resolves.toBeInstanceOf(Buffer);
  });

  it('is found only by staff once its content is hidden', async () => {
    const { id, photo } = await createPublishedEntry();
    const staff = actAs(await createStaff(dependencies));

    await database.transaction(transaction => setContentPhotosHidden(transaction, id, true));

    expect((await guest.get(photo.watermarkedUrl)).status).toBe(404);
    expect((await staff.get(photo.watermarkedUrl)).status).toBe(200);
  });

  it('is not found once its owner is suspended', async () => {
    const { userId, photo } = await createPublishedEntry();

    await database.update(users).set({ suspendedAt: clock.now() }).where(eq(users.id, userId));

    expect((await guest.get(photo.watermarkedUrl)).status).toBe(404);
  });

  it('is not found once the photo has expired', async () => {
    const photo = await uploadBlackPhoto();

    clock.advance(DAY_MS);

    expect((await guest.get(photo.watermarkedUrl)).status).toBe(404);
  });
});
