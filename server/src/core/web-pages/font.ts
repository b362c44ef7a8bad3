import { readFile } from 'node:fs/promises';
import type { Context } from 'hono';

const FONT_FILE_NAME = 'BeVietnamPro_600SemiBold.ttf';

export const FONT_PATH = `/fonts/${FONT_FILE_NAME}`;

/** The pages load the app's typeface from this server, so that no third party sees a visit. */
export async function sendFont(context: Context): Promise<Response> {
  const font = await readFile(new URL(`../../../assets/${FONT_FILE_NAME}`, import.meta.url));
  return context.body(new Uint8Array(font), 200, {
    'Content-Type': 'font/ttf',
    'Cache-Control': 'public, max-age=31536000, immutable',
  });
}
