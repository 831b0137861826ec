import bwipjs from 'bwip-js';

/** Renders a PNG of `text`. `symbology` is code39, code128, qrcode or datamatrix. */
export function renderBarcodePng(symbology, text) {
  const isLinear = symbology.startsWith('code');
  return bwipjs.toBuffer({
    bcid: symbology,
    text,
    scale: isLinear ? 2 : 5,
    ...(isLinear && { height: 16 }),
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
}
