import {
  BinaryBitmap,
  Code128Reader,
  Code39Reader,
  DataMatrixReader,
  HybridBinarizer,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';

/** @typedef {{pixels: Uint8Array | Uint8ClampedArray, width: number, height: number}} RgbaFrame */

const BYTES_PER_PIXEL = 4;
// Green carries most of the luminance, and one read per pixel matters on Hermes, which has no JIT.
const GREEN_OFFSET = 1;
// ZXing's linear readers try at most this many rows of an image.
const SCAN_LINE_COUNT = 15;
const MAX_MATRIX_EDGE_PIXELS = 720;

/** Builds a `width` × `height` image whose pixel (x, y) is `frame`'s pixel `getPixelIndex(x, y)`. */
function sampleLuminance(frame, { width, height, getPixelIndex }) {
  const luminances = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      luminances[y * width + x] =
        frame.pixels[getPixelIndex(x, y) * BYTES_PER_PIXEL + GREEN_OFFSET];
    }
  }
  return new RGBLuminanceSource(luminances, width, height);
}

function readPayloads(luminanceSource, readers) {
  const bitmap = new BinaryBitmap(new HybridBinarizer(luminanceSource));
  return readers.flatMap((reader) => {
    try {
      return [reader.decode(bitmap).getText()];
    } catch {
      // ZXing throws for every frame that has no readable barcode of the reader's format.
      return [];
    }
  });
}

const getScanLineOffset = (lineIndex, edgeLength) =>
  Math.floor(((lineIndex + 1) * edgeLength) / (SCAN_LINE_COUNT + 1));

/**
 * Returns the Code 39 and Code 128 payloads in a frame. Door jamb labels run in either direction,
 * so it reads columns as well as rows.
 *
 * @param {RgbaFrame} frame
 */
export function decodeLinearBarcodes(frame) {
  const { width, height } = frame;
  const rows = sampleLuminance(frame, {
    width,
    height: SCAN_LINE_COUNT,
    getPixelIndex: (x, lineIndex) => getScanLineOffset(lineIndex, height) * width + x,
  });
  const columns = sampleLuminance(frame, {
    width: height,
    height: SCAN_LINE_COUNT,
    getPixelIndex: (y, lineIndex) => y * width + getScanLineOffset(lineIndex, width),
  });
  const readers = [new Code39Reader(), new Code128Reader()];
  return [rows, columns].flatMap((scanLines) => readPayloads(scanLines, readers));
}

/**
 * Returns the QR and Data Matrix payloads in a frame. A Data Matrix must cover the frame's center.
 *
 * @param {RgbaFrame} frame
 */
export function decodeMatrixBarcodes(frame) {
  const stride = Math.ceil(Math.max(frame.width, frame.height) / MAX_MATRIX_EDGE_PIXELS);
  const luminanceSource = sampleLuminance(frame, {
    width: Math.floor(frame.width / stride),
    height: Math.floor(frame.height / stride),
    getPixelIndex: (x, y) => (y * frame.width + x) * stride,
  });
  return readPayloads(luminanceSource, [new QRCodeReader(), new DataMatrixReader()]);
}
