import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export const README_SCENE_NAMES = [
  'estimates-list',
  'diagram-retail',
  'diagram-hail-keypad',
  'summary-draft',
];
export const README_VARIANT_NAME = 'phone-light';

const IMAGE_PATH = fileURLToPath(new URL('../../docs/images/screens.png', import.meta.url));
const STYLES = `
  body { display: inline-flex; gap: 28px; margin: 0; padding: 28px; background: #cbd2dc; }
  img { border-radius: 28px; }`;

/** Writes the README's image: the screenshots at `screenshotPaths`, side by side. */
export async function writeReadmeImage(browser, screenshotPaths) {
  const images = screenshotPaths.map(
    (screenshotPath) =>
      `<img src="data:image/png;base64,${readFileSync(screenshotPath, 'base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLES}</style>${images.join('')}`);
  const png = await page.locator('body').screenshot();
  await sharp(png).png({ palette: true, dither: 0 }).toFile(IMAGE_PATH);
}
