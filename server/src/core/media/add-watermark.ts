import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { html } from 'hono/html';
import sharp from 'sharp';
import { limitImageJob } from './process-image.ts';

const assetDirectory = new URL('../../../assets/', import.meta.url);
const fontPath = fileURLToPath(new URL('BeVietnamPro_600SemiBold.ttf', assetDirectory));
// A PNG in a buffer, because this process blocks the SVG and file loaders.
const logo = await readFile(new URL('watermark-logo.png', assetDirectory));

// The label is laid out at this size, then scaled to the photo.
const LOGO_SIZE_PX = 192;
const TEXT_GAP_PX = 48;
const MARGIN_PX = 96;

const MAX_LABEL_WIDTH_RATIO = 0.6;
const MAX_LABEL_HEIGHT_RATIO = 0.11;
const SCRIM_HEIGHT_RATIO = 0.18;
const SCRIM_MAX_ALPHA = 125;

/** The logo beside "Deskglow" and `handle`, with a margin to the right and below. */
async function renderLabel(handle: string | null): Promise<Buffer> {
  // Pango markup is XML, so the HTML template escapes `handle` correctly.
  const markup = await (handle
    ? html`<span foreground="white">@${handle}&#10;<span size="70%">Deskglow</span></span>`
    : html`<span foreground="white">Deskglow</span>`);
  const { data: text, info } = await sharp({
    text: {
      text: String(markup),
      font: 'Be Vietnam Pro SemiBold 88px',
      fontfile: fontPath,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  const textLeft = LOGO_SIZE_PX + TEXT_GAP_PX;
  const textTop = Math.max(0, Math.round((LOGO_SIZE_PX - info.height) / 2));
  return sharp(logo)
    .extend({
      right: TEXT_GAP_PX + info.width + MARGIN_PX,
      bottom: MARGIN_PX,
      background: 'transparent',
    })
    .composite([{ input: text, left: textLeft, top: textTop }])
    .png()
    .toBuffer();
}

/** A black gradient that keeps the white text legible on a bright photo. */
function renderScrim(width: number, height: number): Promise<Buffer> {
  const column = Array.from({ length: height }, (_, rowIndex) => [
    0,
    Math.round(SCRIM_MAX_ALPHA * (rowIndex / height) ** 1.5),
  ]);
  return sharp(Buffer.from(column.flat()), { raw: { width: 1, height, channels: 2 } })
    .resize(width, height, { fit: 'fill' })
    .png()
    .toBuffer();
}

/** Returns a JPEG of the same size, marked in its bottom right corner. */
export function addWatermark(content: Buffer, handle: string | null): Promise<Buffer> {
  return limitImageJob(async () => {
    const photo = sharp(content);
    const { width, height } = await photo.metadata();
    const scrim = await renderScrim(width, Math.ceil(height * SCRIM_HEIGHT_RATIO));
    const label = await sharp(await renderLabel(handle))
      .resize(
        Math.ceil(width * MAX_LABEL_WIDTH_RATIO),
        Math.ceil(height * MAX_LABEL_HEIGHT_RATIO),
        {
          fit: 'inside',
        }
      )
      .toBuffer();
    return photo
      .composite([scrim, label].map(input => ({ input, gravity: 'southeast' })))
      .jpeg({ quality: 90 })
      .toBuffer();
  });
}
