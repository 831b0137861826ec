import { LOGO_SVG } from '@dentwright/domain/brand/logoSvg.js';

const LOGO_EDGE = 96;
const [, TILE, TILE_COLOR, MARK] = /(<rect[^>]*fill="(#\w+)"\/>)(.*)<\/svg>/s.exec(LOGO_SVG);

const drawSquare = (color) => `<rect width="${LOGO_EDGE}" height="${LOGO_EDGE}" fill="${color}"/>`;

const BACKGROUNDS = {
  none: '',
  tile: TILE,
  circle: TILE.replace(/rx="\d+"/, `rx="${LOGO_EDGE / 2}"`),
  square: drawSquare(TILE_COLOR),
  black: drawSquare('black'),
};

/**
 * Returns an SVG of the logo's white mark over `background`, a key of BACKGROUNDS. The logo is
 * centered, and its edge is `logoFraction` of the image's. The dent is a hole in the mark, because
 * Android's monochrome icon uses only the alpha channel.
 */
export function drawIcon({ edgePixels, background, logoFraction = 1 }) {
  const viewBoxEdge = LOGO_EDGE / logoFraction;
  const origin = (LOGO_EDGE - viewBoxEdge) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${edgePixels}" height="${edgePixels}"
      viewBox="${origin} ${origin} ${viewBoxEdge} ${viewBoxEdge}">
    ${BACKGROUNDS[background]}
    <mask id="mark">${MARK.replaceAll(TILE_COLOR, 'black')}</mask>
    <g mask="url(#mark)">${drawSquare('white')}</g>
  </svg>`;
}
