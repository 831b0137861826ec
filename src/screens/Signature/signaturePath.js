import { getStroke } from 'perfect-freehand';

// A stroke is the `[x, y]` points of one touch.

const STROKE_OPTIONS = { size: 4, thinning: 0.4, smoothing: 0.5, streamline: 0.4, last: true };
const MARGIN = STROKE_OPTIONS.size;
/** Anything smaller in both directions is a stray touch. */
const MIN_SIGNATURE_EXTENT = 20;
const MAX_POINT_DISTANCE = 6;

/** A fast finger leaves its points far apart, and the outline would pinch between them. */
function interpolatePoints(points) {
  return points.flatMap(([x, y], index) => {
    const [previousX, previousY] = points[Math.max(0, index - 1)];
    const distance = Math.hypot(x - previousX, y - previousY);
    const stepCount = Math.max(1, Math.ceil(distance / MAX_POINT_DISTANCE));
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      return [previousX + (x - previousX) * fraction, previousY + (y - previousY) * fraction];
    });
  });
}

/** Returns the outline of a stroke as a closed SVG path, to be filled. */
export function getStrokePath(points) {
  const outline = getStroke(interpolatePoints(points), STROKE_OPTIONS);
  return `M${outline.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

function getRange(values) {
  const min = Math.min(...values);
  return { min, extent: Math.max(...values) - min };
}

/** Returns an approval's `signature`, cropped to the strokes, or null if they are too small. */
export function buildSignature(strokes) {
  const points = strokes.flat();
  if (points.length === 0) return null;
  const xRange = getRange(points.map(([x]) => x));
  const yRange = getRange(points.map(([, y]) => y));
  if (Math.max(xRange.extent, yRange.extent) < MIN_SIGNATURE_EXTENT) return null;

  const moveToOrigin = ([x, y]) => [x - xRange.min + MARGIN, y - yRange.min + MARGIN];
  return {
    path: strokes.map((stroke) => getStrokePath(stroke.map(moveToOrigin))).join(''),
    width: Math.ceil(xRange.extent + 2 * MARGIN),
    height: Math.ceil(yRange.extent + 2 * MARGIN),
  };
}
