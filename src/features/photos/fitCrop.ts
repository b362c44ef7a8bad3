import type { CropRectangle, PhotoSize } from '@/services/photos';

const clampToRange = (value: number, max: number): number =>
  Math.min(Math.max(Math.round(value), 0), max);

/**
 * Snaps a gesture's rectangle to whole pixels inside the photo, at the exact aspect ratio. The
 * native cropper rejects a rectangle that overshoots by a rounding error.
 */
export function fitCrop(crop: CropRectangle, photo: PhotoSize, aspect: PhotoSize): CropRectangle {
  const unit = Math.max(
    1,
    Math.floor(
      Math.min(crop.width / aspect.width, photo.width / aspect.width, photo.height / aspect.height)
    )
  );
  const width = unit * aspect.width;
  const height = unit * aspect.height;
  return {
    width,
    height,
    originX: clampToRange(crop.originX, photo.width - width),
    originY: clampToRange(crop.originY, photo.height - height),
  };
}
