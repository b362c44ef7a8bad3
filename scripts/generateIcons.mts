import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const logo = await readFile('assets/logo.svg');

const renderLogo = (sizePx: number): Sharp => sharp(logo, { density: 1200 }).resize(sizePx);
const renderSquareLogo = (sizePx: number): Sharp =>
  renderLogo(sizePx).flatten({ background: '#D0F205' });

/** The logo's dark shapes alone, in one color on a transparent ground. */
async function renderGlyph(sizePx: number, color: string): Promise<Sharp> {
  const alpha = await renderSquareLogo(sizePx).extractChannel('green').png().toBuffer();
  const mask = await sharp(alpha).normalise().negate().toColourspace('b-w').png().toBuffer();
  const fill = sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: color } });
  return sharp(await fill.joinChannel(mask).png().toBuffer());
}

// Android masks an adaptive icon to its central two thirds.
const ADAPTIVE_MARGIN_PX = 192;

await renderSquareLogo(1024).toFile('assets/icon.png');
await renderLogo(512).toFile('assets/splash-icon.png');
await (await renderGlyph(96, '#FFFFFF')).toFile('assets/notification-icon.png');
await (
  await renderGlyph(1024 - 2 * ADAPTIVE_MARGIN_PX, '#111111')
)
  .extend({
    top: ADAPTIVE_MARGIN_PX,
    right: ADAPTIVE_MARGIN_PX,
    bottom: ADAPTIVE_MARGIN_PX,
    left: ADAPTIVE_MARGIN_PX,
    background: 'transparent',
  })
  .toFile('assets/adaptive-icon.png');
