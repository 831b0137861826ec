import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { VARIANTS } from './variants.js';

export const README_SCENE_NAMES = [
  'estimates-list',
  'diagram-retail',
  'diagram-hail-keypad',
  'summary-draft',
];
export const README_VARIANT_NAME = 'phone-light';

const IMAGE_PATH = fileURLToPath(new URL('../../docs/images/screens.png', import.meta.url));
const BACKGROUND_COLOR = '#CBD2DC';
const GAP = 28;
const CORNER_RADIUS = 28;

/** Writes the README's image: the screenshots at `screenshotPaths`, side by side. */
export async function writeReadmeImage(screenshotPaths) {
  const { width, height } = VARIANTS[README_VARIANT_NAME].viewport;
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const layers = await Promise.all(
    screenshotPaths.map(async (screenshotPath, index) => ({
      input: await sharp(screenshotPath)
        .composite([{ input: cornerMask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const canvas = {
    width: GAP + layers.length * (width + GAP),
    height: height + 2 * GAP,
    channels: 3,
    background: BACKGROUND_COLOR,
  };
  await sharp({ create: canvas })
    .composite(layers)
    .png({ palette: true, dither: 0 })
    .toFile(IMAGE_PATH);
}
