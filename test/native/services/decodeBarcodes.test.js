import sharp from 'sharp';
import { decodeMatrixBarcodes } from '../../../src/services/barcodes/decodeBarcodes.js';

// Its React Native build draws through a native module, so Node resolves this one.
const bwipjs = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`)(
  'bwip-js',
);

test.each(['qrcode', 'datamatrix'])(
  'ZXing reads the text of a %s without TextDecoder',
  async (bcid) => {
    const text = 'vin=1HGCM82633A004352';
    const png = await bwipjs.toBuffer({
      bcid,
      text,
      scale: 5,
      padding: 20,
      backgroundcolor: 'FFFFFF',
    });
    const { data, info } = await sharp(png)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });

    expect(typeof TextDecoder).toBe('undefined');
    expect(decodeMatrixBarcodes({ pixels: data, width: info.width, height: info.height })).toEqual([
      text,
    ]);
  },
);
