export const MAX_ZOOM_SCALE = 5;
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Moves the content by `{dx, dy}`, but never so far that it uncovers an edge of `frame`. */
export function panBy({ scale, x, y }, { dx, dy }, frame) {
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x + dx, -maxX, maxX), y: clampValue(y + dy, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the content under `{focalX, focalY}` where it is. */
export function zoomBy(transform, { factor, focalX, focalY }, frame) {
  const scale = clampValue(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / transform.scale - 1;
  const dx = (transform.x + frame.width / 2 - focalX) * growth;
  const dy = (transform.y + frame.height / 2 - focalY) * growth;
  return panBy({ ...transform, scale }, { dx, dy }, frame);
}
