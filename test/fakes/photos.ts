import sharp from 'sharp';

const toDataUri = jpeg => `data:image/jpeg;base64,${jpeg.toString('base64')}`;
const toBuffer = uri => Buffer.from(uri.split(',')[1], 'base64');

export async function createPhotoUri(width = 800, height = 600) {
  const background = { r: Math.random() * 255, g: Math.random() * 255, b: Math.random() * 255 };
  return toDataUri(
    await sharp({ create: { width, height, channels: 3, background } })
      .jpeg()
      .toBuffer()
  );
}

export function createFakePhotoPicker(overrides = {}) {
  return {
    pickFromLibrary: async () => [await createPhotoUri()],
    takePhoto: async () => ({ status: 'taken', uri: await createPhotoUri() }),
    recoverPendingPhoto: async () => null,
    ...overrides,
  };
}

/** Crops real pixels, so that a test can check what the server received. */
export const fakePhotoProcessor = {
  async measurePhoto(uri) {
    return (await sharp(toBuffer(uri)).metadata()).autoOrient;
  },
  async convertToJpeg(uri, crop) {
    const image = sharp(toBuffer(uri)).autoOrient();
    if (crop)
      image.extract({
        left: crop.originX,
        top: crop.originY,
        width: crop.width,
        height: crop.height,
      });
    return toDataUri(await image.jpeg().toBuffer());
  },
};

export async function createFakeUploadPart({ uri, name, type }) {
  return new File([toBuffer(uri)], name, { type });
}
