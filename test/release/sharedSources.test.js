import sharp from 'sharp';
import { drawIcon } from '../../dev/icons/drawIcon.js';
import { ICON_IMAGES } from '../../dev/icons/iconImages.js';
import { fonts } from '../../src/components/theme/tokens.js';
import { listProjectFiles, PACKAGE_MANIFEST, resolveProjectPath } from '../support/projectFiles.js';

// Of 255. Rasterizers differ slightly in antialiasing.
const MAX_MEAN_CHANNEL_DIFFERENCE = 0.5;

const readChannels = (image) => image.flatten().resize(48, 48).raw().toBuffer();

// Importing the server blocks this loader in libvips, whose state every file of a worker shares.
const SVG_LOADER = { operation: ['VipsForeignLoadSvg'] };
beforeAll(() => sharp.unblock(SVG_LOADER));
afterAll(() => sharp.block(SVG_LOADER));

test('the version fits an Android version code and an iOS bundle version', () => {
  expect(PACKAGE_MANIFEST.version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test("assets/, which ships whole, holds only the theme's fonts and their license", () => {
  const fontPaths = Object.values(fonts).map((name) => `assets/fonts/${name}.ttf`);

  expect(listProjectFiles('assets').sort()).toEqual(
    ['assets/fonts', ...fontPaths, 'assets/fonts/OFL.txt'].sort(),
  );
});

test.each(ICON_IMAGES)('$path shows the current logo', async (icon) => {
  const image = sharp(resolveProjectPath(icon.path));
  const { width, hasAlpha } = await image.metadata();
  const expectedPng = await sharp(Buffer.from(drawIcon(icon)))
    .png()
    .toBuffer();
  const expected = await readChannels(sharp(expectedPng));

  const difference = (await readChannels(image)).reduce(
    (sum, value, index) => sum + Math.abs(value - expected[index]),
    0,
  );

  expect({ width, hasAlpha }).toEqual({ width: icon.edgePixels, hasAlpha: !icon.isOpaque });
  expect(difference / expected.length).toBeLessThan(MAX_MEAN_CHANNEL_DIFFERENCE);
});
