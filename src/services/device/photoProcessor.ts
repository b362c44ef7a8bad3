import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoProcessor, PhotoSize } from '../photos';

const MAX_SIZE_PX = 2048;

async function measurePhoto(uri: string): Promise<PhotoSize> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  // A decoded camera photo holds about 50 MB, too much to leave to the garbage collector.
  image.release();
  context.release();
  return size;
}

export const devicePhotoProcessor: PhotoProcessor = {
  measurePhoto,
  async convertToJpeg(uri, crop) {
    const { width, height } = crop ?? (await measurePhoto(uri));
    const context = ImageManipulator.manipulate(uri);
    if (crop) context.crop(crop);
    if (Math.max(width, height) > MAX_SIZE_PX) {
      context.resize(width >= height ? { width: MAX_SIZE_PX } : { height: MAX_SIZE_PX });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.88 });
    image.release();
    context.release();
    return result.uri;
  },
};
