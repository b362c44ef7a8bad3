import { createRoute, z } from '@hono/zod-openapi';
import { addWatermark } from '../../core/media/add-watermark.ts';
import { Photo, toPhoto } from '../../core/media/photo.ts';
import { processImage } from '../../core/media/process-image.ts';
import { readPhotoFile } from '../../core/media/read-photo-file.ts';
import { storePhoto } from '../../core/media/store-photo.ts';
import { guestAccess, memberAccess } from '../../platform/http/access.ts';
import { getClientAddress } from '../../platform/http/client-address.ts';
import { fileBody, readUploadedFile } from '../../platform/http/file-upload.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit.ts';
import { createRouter, errorResponses, describeJsonResponses } from '../../platform/http/router.ts';

const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxRequestCount: 200, windowSeconds: 3600 };
// Guests are counted by address, which mobile carriers share between many subscribers.
const WATERMARK_LIMIT: RateLimit = { name: 'watermark', maxRequestCount: 120, windowSeconds: 60 };

// A shared cache would keep serving a photo after it is hidden or deleted.
const CACHE_CONTROL = 'private, max-age=86400';

const FileParams = z.object({ fileName: z.string().regex(/^[0-9a-f]{32}\.(jpg|webp)$/) });
const JpegParams = z.object({ fileName: z.string().regex(/^[0-9a-f]{32}\.jpg$/) });

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP photo of at most 20 MB and 64 megapixels',
    request: { body: fileBody },
    responses: describeJsonResponses(Photo),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await consumeRateLimit(dependencies, UPLOAD_LIMIT, viewer.id);
    const { content } = await readUploadedFile(context.req.raw, MAX_UPLOAD_BYTES);
    const image = await processImage(content);
    return context.json(
      toPhoto(dependencies, await storePhoto(dependencies, viewer.id, image)),
      200
    );
  }
);

mediaRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/media/{fileName}',
    summary: 'Download a photo (.jpg) or its thumbnail (.webp)',
    request: { params: FileParams },
    responses: { 200: { description: 'The image' }, ...errorResponses },
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { fileName } = context.req.valid('param');
    const { content } = await readPhotoFile(dependencies, viewer, fileName);
    return context.body(new Uint8Array(content), 200, {
      'Content-Type': fileName.endsWith('.jpg') ? 'image/jpeg' : 'image/webp',
      'Cache-Control': CACHE_CONTROL,
    });
  }
);

mediaRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/media/watermarked/{fileName}',
    summary: "Download a photo with the logo and its owner's handle",
    request: { params: JpegParams },
    responses: { 200: { description: 'The JPEG image' }, ...errorResponses },
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { fileName } = context.req.valid('param');
    const clientKey = viewer?.id ?? getClientAddress(context, dependencies.trustedProxyCount);
    await consumeRateLimit(dependencies, WATERMARK_LIMIT, clientKey);
    const { content, authorHandle } = await readPhotoFile(dependencies, viewer, fileName);
    return context.body(new Uint8Array(await addWatermark(content, authorHandle)), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': CACHE_CONTROL,
    });
  }
);
