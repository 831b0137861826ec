import sharp from 'sharp';
import { createMarkedImage, createTestJpeg, findMarkedQuarter } from '../support/photoImages.js';

const MIME_TYPES = { csv: 'text/csv', jpg: 'image/jpeg', png: 'image/png' };

/** Each image has 80 × 60 stored pixels, and its top left quarter is marked. */
const BUFFER_FACTORIES = {
  'dent.jpg': () => createTestJpeg(),
  'rotated.jpg': () => createMarkedImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  'logo.png': () => createMarkedImage().png().toBuffer(),
  'hail.csv': () => Buffer.from('Panel,Dime'),
};

export function createPickerFiles(fileNames) {
  return Promise.all(
    fileNames.map(async (name) => ({
      name,
      mimeType: MIME_TYPES[name.split('.').pop()],
      buffer: await BUFFER_FACTORIES[name](),
    })),
  );
}

export async function describeImage(dataUri) {
  const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
  const { format, width, height } = await sharp(buffer).metadata();
  return { format, width, height, markedQuarter: await findMarkedQuarter(buffer) };
}
