export interface PhotoSize {
  width: number;
  height: number;
}

/** In the coordinates of `measurePhoto`. */
export interface CropRectangle extends PhotoSize {
  originX: number;
  originY: number;
}

export type CameraResult = { status: 'taken'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Resolves to the chosen URIs, which are none when the member cancels. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  takePhoto(): Promise<CameraResult>;
  /** The photo of a camera session during which Android ended the app's process. */
  recoverPendingPhoto(): Promise<string | null>;
}

export interface PhotoProcessor {
  /** The upright size in pixels as decoded, which is below the file's for a very large photo. */
  measurePhoto(uri: string): Promise<PhotoSize>;
  /** Resolves to the URI of an upright JPEG of at most 2,048 px. */
  convertToJpeg(uri: string, crop?: CropRectangle): Promise<string>;
}

export interface PhotoLibrary {
  /** Downloads a JPEG into the device's library, with add-only permission. */
  savePhoto(url: string): Promise<'saved' | 'denied'>;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** Resolves to the value that this platform's FormData accepts for a file. */
export type CreateUploadPart = (file: LocalFile) => Promise<Blob | LocalFile>;
