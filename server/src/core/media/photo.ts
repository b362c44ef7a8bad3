import { z } from '@hono/zod-openapi';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';

export const Photo = z
  .object({
    url: z.string(),
    thumbnailUrl: z.string(),
    watermarkedUrl: z.string(),
    thumbhash: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .openapi('Photo');

export type Photo = z.infer<typeof Photo>;

export const MEDIA_ID_LENGTH = 32;

const PHOTO_URL_PATTERN = /\/media\/([0-9a-f]{32})\.jpg$/;

/** A request field: the `url` that `POST /media` returned, parsed to its media id. */
export const PhotoUrlInput = z
  .string()
  .max(500)
  .transform((url, context) => {
    const mediaId = PHOTO_URL_PATTERN.exec(url)?.[1];
    if (mediaId) return mediaId;
    context.addIssue('must be a url returned by POST /media');
    return z.NEVER;
  });

/** Select these from a join on `media`, then pass them to `toPhoto`. */
export const photoColumns = {
  id: media.id,
  thumbhash: media.thumbhash,
  width: media.width,
  height: media.height,
};

export type PhotoRow = Pick<typeof media.$inferSelect, keyof typeof photoColumns>;

export function getFileNames(mediaId: string): { fullSize: string; thumbnail: string } {
  return { fullSize: `${mediaId}.jpg`, thumbnail: `${mediaId}.webp` };
}

export function getThumbnailUrl({ getPublicUrl }: Dependencies, mediaId: string): string {
  return `${getPublicUrl()}/media/${getFileNames(mediaId).thumbnail}`;
}

export function toPhoto(
  dependencies: Dependencies,
  { id, thumbhash, width, height }: PhotoRow
): Photo {
  const mediaUrl = `${dependencies.getPublicUrl()}/media`;
  const fileName = getFileNames(id).fullSize;
  return {
    url: `${mediaUrl}/${fileName}`,
    thumbnailUrl: getThumbnailUrl(dependencies, id),
    watermarkedUrl: `${mediaUrl}/watermarked/${fileName}`,
    thumbhash,
    width,
    height,
  };
}
