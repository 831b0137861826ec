import {
  MAX_ZOOM_SCALE,
  panBy,
  UNZOOMED,
  zoomBy,
} from '../../../src/screens/PhotoViewer/zoomTransform.js';

const FRAME = { width: 400, height: 600 };

test('zooming keeps the content under the fingers in place', () => {
  expect(zoomBy(UNZOOMED, { factor: 2, focalX: 300, focalY: 200 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 100,
  });
});

test('zooming stops at the largest scale', () => {
  expect(zoomBy(UNZOOMED, { factor: 50, focalX: 200, focalY: 300 }, FRAME).scale).toBe(
    MAX_ZOOM_SCALE,
  );
});

test('panning stops at the edges of the frame', () => {
  expect(panBy({ scale: 2, x: 0, y: 0 }, { dx: 900, dy: -900 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
