import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { AppError } from '../../platform/errors.ts';

const MAX_PIXEL_COUNT = 64_000_000;
const FULL_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 640;
const THUMBHASH_SIZE_PX = 64;

// Only the three accepted decoders ever receive uploaded bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is processed twice, so the operation cache would only retain memory.
sharp.cache(false);

/** sharp shares libuv's four threads with file reads and DNS lookups, so it gets two. */
export const limitImageJob = pLimit(2);

export interface ProcessedImage {
  fullSize: Buffer;
  thumbnail: Buffer;
  thumbhash: string;
  width: number;
  height: number;
}

function resizeToFit(image: Sharp, sizePx: number): Sharp {
  return image.resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true });
}

async function readDimensions(content: Buffer): Promise<{ width: number; height: number }> {
  try {
    return await sharp(content, { limitInputPixels: false }).metadata();
  } catch {
    throw new AppError(415, 'unsupported_image', 'The file must be a JPEG, PNG or WebP image.');
  }
}

async function assertAcceptedImage(content: Buffer): Promise<void> {
  const { width, height } = await readDimensions(content);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new AppError(
      413,
      'image_too_large',
      `${width} × ${height} exceeds ${MAX_PIXEL_COUNT} pixels.`
    );
  }
}

/** Decodes once to upright sRGB pixels. Encoding from raw pixels leaves no metadata. */
async function decodeImage(
  content: Buffer
): Promise<{ image: Sharp; width: number; height: number }> {
  const { data, info } = await resizeToFit(
    sharp(content, { failOn: 'error' }).autoOrient(),
    FULL_SIZE_PX
  )
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new AppError(422, 'corrupt_image', 'The image data is truncated or corrupt.');
    });
  const { width, height, channels } = info;
  return { image: sharp(data, { raw: { width, height, channels } }), width, height };
}

async function createThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await resizeToFit(image, THUMBHASH_SIZE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export function processImage(content: Buffer): Promise<ProcessedImage> {
  return limitImageJob(async () => {
    await assertAcceptedImage(content);
    const { image, width, height } = await decodeImage(content);
    return {
      fullSize: await image.clone().jpeg({ quality: 84 }).toBuffer(),
      thumbnail: await resizeToFit(image.clone(), THUMBNAIL_SIZE_PX)
        .webp({ quality: 66, effort: 4 })
        .toBuffer(),
      thumbhash: await createThumbhash(image.clone()),
      width,
      height,
    };
  });
}
