import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { drawIcon } from './drawIcon.js';
import { ICON_IMAGES } from './iconImages.js';

for (const image of ICON_IMAGES) {
  const outputPath = path.resolve(import.meta.dirname, '../..', image.path);
  const pipeline = sharp(Buffer.from(drawIcon(image)));
  if (image.isOpaque) pipeline.removeAlpha();
  await mkdir(path.dirname(outputPath), { recursive: true });
  await pipeline.png({ compressionLevel: 9 }).toFile(outputPath);
}
console.log(`Wrote ${ICON_IMAGES.length} images into android/ and ios/`);
