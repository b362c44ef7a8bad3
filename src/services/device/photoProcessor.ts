import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { PhotoProcessor } from '../photos';

const MAX_SIZE_PX = 2048;
/** Twice the upload size, so that a zoomed crop stays sharp. */
const MAX_DECODED_SIZE_PX = 4096;

/**
 * expo-image downsamples while it decodes. The manipulator alone would allocate 800 MB for a
 * 200-megapixel photo. The caller releases the result, which still holds up to 67 MB.
 */
async function decodePhoto(uri: string): Promise<ImageRef> {
  const source = await Image.loadAsync(uri, {
    maxWidth: MAX_DECODED_SIZE_PX,
    maxHeight: MAX_DECODED_SIZE_PX,
  });
  // The size of `source` is in points, and that of a rendered image in pixels.
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync();
  context.release();
  source.release();
  return image;
}

export const devicePhotoProcessor: PhotoProcessor = {
  async measurePhoto(uri) {
    const image = await decodePhoto(uri);
    const size = { width: image.width, height: image.height };
    image.release();
    return size;
  },
  async convertToJpeg(uri, crop) {
    const source = await decodePhoto(uri);
    const { width, height } = crop ?? source;
    const context = ImageManipulator.manipulate(source);
    if (crop) context.crop(crop);
    if (Math.max(width, height) > MAX_SIZE_PX) {
      context.resize(width >= height ? { width: MAX_SIZE_PX } : { height: MAX_SIZE_PX });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.88 });
    for (const nativeObject of [image, context, source]) nativeObject.release();
    return result.uri;
  },
};
