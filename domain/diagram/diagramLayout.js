import { formatCentsCompact } from '../money/formatMoney.js';
import { getDrawing } from './drawings.js';

/** Every drawing keeps its circles this many drawing units apart on at least one axis. */
const CIRCLE_SPACING = 58;
const MIN_TARGET_SIZE = 48;
const MAX_TARGET_SIZE = 64;
// Half a point of slack keeps neighboring targets apart after rounding to device pixels.
const MIN_SCALE = (MIN_TARGET_SIZE + 0.5) / CIRCLE_SPACING;
const MAX_SCALE = 1.7;
const SIDE_MARGIN = 4;

const MARKED_DIAMETER_RATIO = 0.78;
const EMPTY_DIAMETER_RATIO = 0.6;

export const PRICE_TAG = {
  height: 18,
  maxWidth: 72,
  fontSize: 13,
  smallFontSize: 11,
  circleOverlap: 6,
};
export const COUNT_FONT_SIZE = 18;

const MAX_TAG_CENTS = 9_999_999;

/**
 * Fits the drawing of `bodyStyle` into `viewport`; all results are in points. The drawing never
 * shrinks below the scale at which touch targets would overlap, so `height` can exceed
 * `viewport.height`, and the caller then scrolls.
 */
export function computeDiagramLayout(bodyStyle, viewport) {
  const drawing = getDrawing(bodyStyle);
  const fitScale = Math.min(
    (viewport.width - 2 * SIDE_MARGIN) / drawing.width,
    viewport.height / drawing.height,
  );
  const scale = Math.min(Math.max(fitScale, MIN_SCALE), MAX_SCALE);
  const targetSize = Math.min(Math.floor(CIRCLE_SPACING * scale), MAX_TARGET_SIZE);
  const markedDiameter = Math.round(targetSize * MARKED_DIAMETER_RATIO);

  const targets = {};
  for (const [panelKey, { x, y }] of Object.entries(drawing.circles)) {
    targets[panelKey] = {
      left: x * scale - targetSize / 2,
      top: y * scale - targetSize / 2,
      width: targetSize,
      height: targetSize,
    };
  }

  return {
    width: drawing.width * scale,
    height: drawing.height * scale,
    targets,
    markedDiameter,
    emptyDiameter: Math.round(targetSize * EMPTY_DIAMETER_RATIO),
    tagOffset: (targetSize + markedDiameter) / 2 - PRICE_TAG.circleOverlap,
  };
}

/** An amount above MAX_TAG_CENTS is wider than PRICE_TAG.maxWidth; the panel list shows it in full. */
export function formatTagPrice(cents) {
  return cents > MAX_TAG_CENTS ? '$100k+' : formatCentsCompact(cents);
}
