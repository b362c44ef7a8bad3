import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createFileForm, createImage } from '../../../test/images.ts';
import { createTestApp, DAY_MS } from '../../../test/test-app.ts';
import { deleteExpiredPhotos } from '../../core/media/delete-expired-photos.ts';
import { media } from '../../platform/database/schema/media.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

async function uploadFile(content) {
  return actAs(await createMember(dependencies)).post('/media', createFileForm(content));
}

async function downloadImage(url) {
  return sharp((await guest.get(url)).body);
}

/** The stored pixels of an upright 60 × 40 image whose top-left corner is red. */
async function createOrientedJpeg(orientation) {
  const corner = await createImage(20, 20, 'red').png().toBuffer();
  const upright = await createImage(60, 40, 'blue')
    .composite([{ input: corner, top: 0, left: 0 }])
    .png()
    .toBuffer();
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(upright)
    .withMetadata({ orientation: inverseOrientation })
    .jpeg()
    .toBuffer();
  return sharp(tagged).autoOrient().withMetadata({ orientation }).jpeg().toBuffer();
}

describe('photo upload', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('stores EXIF orientation %i upright', async orientation => {
    const { body: photo } = await uploadFile(await createOrientedJpeg(orientation));

    const [red, , blue] = await (await downloadImage(photo.url)).raw().toBuffer();
    expect(photo).toMatchObject({ width: 60, height: 40 });
    expect(red - blue).toBeGreaterThan(200);
  });

  it.each(['url', 'thumbnailUrl'])('removes GPS and XMP metadata from %s', async field => {
    const jpeg = await createImage(64, 48)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .jpeg()
      .toBuffer();

    const { body: photo } = await uploadFile(jpeg);

    const { exif, xmp } = await (await downloadImage(photo[field])).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  it.each(['jpeg', 'png', 'webp'])('scales a large %s down to 2,048 px', async format => {
    const { body } = await uploadFile(await createImage(4000, 3000).toFormat(format).toBuffer());

    expect(body).toMatchObject({ width: 2048, height: 1536 });
  });

  it.each([
    ['HEIF', () => createImage(64, 48).heif({ compression: 'av1' }).toBuffer()],
    ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['empty', () => ''],
  ])(
    'answers a %s file named photo.jpg with 415 and stores nothing',
    async (_name, createContent) => {
      const response = await uploadFile(await createContent());

      expect(response).toMatchObject({
        status: 415,
        body: { message: expect.stringContaining('JPEG, PNG or WebP') },
      });
      expect(await database.$count(media)).toBe(0);
    }
  );

  it('rejects a truncated image', async () => {
    const png = await createImage(2000, 2000).png().toBuffer();

    expect((await uploadFile(png.subarray(0, png.length / 2))).body.code).toBe('corrupt_image');
  });

  it('rejects more than 64 megapixels', async () => {
    expect((await uploadFile(await createImage(8001, 8000).jpeg().toBuffer())).body.code).toBe(
      'image_too_large'
    );
  });

  it('rejects more than 20 MB', async () => {
    expect((await uploadFile(Buffer.alloc(21 * 1024 * 1024))).body.code).toBe('payload_too_large');
  });
});

describe('photo cleanup', () => {
  it('deletes an upload that nothing references after 24 hours', async () => {
    const photo = await createPhoto(dependencies, {
      ownerId: (await createMember(dependencies)).id,
    });
    clock.advance(DAY_MS);

    await deleteExpiredPhotos(dependencies);

    expect(await dependencies.mediaStore.read(`${photo.id}.jpg`)).toBeNull();
  });

  it('keeps a referenced photo', async () => {
    const entry = await createEntry(dependencies, {
      contestId: (await createContest(dependencies)).id,
    });
    clock.advance(2 * DAY_MS);

    await deleteExpiredPhotos(dependencies);

    expect((await guest.get(entry.photo.url)).status).toBe(200);
  });
});
