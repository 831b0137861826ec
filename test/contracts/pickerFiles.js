import { BarcodeFormat, QRCodeWriter } from '@zxing/library';
import sharp from 'sharp';
import { createMarkedImage, createTestJpeg, findMarkedQuadrant } from '../support/photoImages.js';

const MIME_TYPES = { csv: 'text/csv', jpg: 'image/jpeg', png: 'image/png' };

export const BARCODE_PAYLOAD = 'PAYLOAD-17';
const BARCODE_EDGE_PIXELS = 160;

function createBarcodePng() {
  const size = BARCODE_EDGE_PIXELS;
  const matrix = new QRCodeWriter().encode(
    BARCODE_PAYLOAD,
    BarcodeFormat.QR_CODE,
    size,
    size,
    new Map(),
  );
  const pixels = Uint8Array.from({ length: size * size }, (_, index) =>
    matrix.get(index % size, Math.floor(index / size)) ? 0 : 255,
  );
  return sharp(Buffer.from(pixels), { raw: { width: size, height: size, channels: 1 } })
    .png()
    .toBuffer();
}

/** Each image but the barcode has 80 × 60 stored pixels, and its top left quarter is marked. */
const BUFFER_FACTORIES = {
  'dent.jpg': () => createTestJpeg(),
  'rotated.jpg': () => createMarkedImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  'logo.png': () => createMarkedImage().png().toBuffer(),
  'barcode.png': createBarcodePng,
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
  return { format, width, height, markedQuarter: await findMarkedQuadrant(buffer) };
}
