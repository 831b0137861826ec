import {
  decodeLinearBarcodes,
  decodeMatrixBarcodes,
} from '../../../src/services/barcodes/decodeBarcodes.js';
import { VIN_PREFIXES, buildVin } from '../../support/vins.js';
import { renderBarcodeFrame, renderBlankFrame } from './cameraFrames.js';

const VIN = buildVin(VIN_PREFIXES.accord2021);

describe.each([
  ['code39', `I${VIN}`, decodeLinearBarcodes],
  ['code128', VIN, decodeLinearBarcodes],
  ['qrcode', `${VIN},2021,CV1F3,03,16,21`, decodeMatrixBarcodes],
  ['datamatrix', VIN, decodeMatrixBarcodes],
])('%s', (symbology, text, decodeFrame) => {
  test.each([0, 4, 90, 180])('is read when rotated by %d degrees', async (rotationDegrees) => {
    const frame = await renderBarcodeFrame({ symbology, text, rotationDegrees });
    expect(decodeFrame(frame)).toEqual([text]);
  });
});

test.each([decodeLinearBarcodes, decodeMatrixBarcodes])(
  '%p finds nothing in a blank frame',
  async (decodeFrame) => {
    expect(decodeFrame(await renderBlankFrame())).toEqual([]);
  },
);
