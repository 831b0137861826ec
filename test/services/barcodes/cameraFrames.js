import sharp from 'sharp';
import { renderBarcodePng } from '../../support/barcodeImages.js';

const FRAME_EDGE_PIXELS = 1080;
const PAINT_COLOR = '#8a97a8';

const createCanvas = () =>
  sharp({
    create: {
      width: FRAME_EDGE_PIXELS,
      height: FRAME_EDGE_PIXELS,
      channels: 4,
      background: PAINT_COLOR,
    },
  });

async function toFrame(image) {
  const pixels = await image.raw().toBuffer();
  return { pixels, width: FRAME_EDGE_PIXELS, height: FRAME_EDGE_PIXELS };
}

export const renderBlankFrame = () => toFrame(createCanvas());

/** Renders a label on paint as a camera sees it: resampled, blurred, dim and rotated. */
export async function renderBarcodeFrame({ symbology, text, rotationDegrees = 0 }) {
  const barcode = sharp(await renderBarcodePng(symbology, text));
  const { width } = await barcode.metadata();
  const label = await barcode
    .resize(Math.round(width * 1.37))
    .blur(0.7)
    .linear(0.6, 50)
    .toBuffer();
  const input = await sharp(label).rotate(rotationDegrees, { background: PAINT_COLOR }).toBuffer();
  return toFrame(createCanvas().composite([{ input }]));
}
