import {
  COUNT_FONT_SIZE,
  PRICE_TAG,
  computeDiagramLayout,
  formatTagPrice,
} from '@dentwright/domain/diagram/diagramLayout.js';
import { BODY_STYLES, PANEL_KEYS } from '@dentwright/domain/panels/panels.js';

// The title bar and the footer together.
const BARS_HEIGHT = 142;
const SIZE_PICKER = { name: 'size picker', height: 66 };
const HAIL_KEYPAD = { name: 'hail keypad', height: 218 };

// `insetsHeight` is the status bar and the home bar together.
const SMALL_PHONE = { width: 360, height: 640, insetsHeight: 24 + 48 };
const PHONE = { width: 390, height: 844, insetsHeight: 47 + 34 };
const TABLET = { width: 820, height: 1180, insetsHeight: 24 + 20 };

function buildViewport({ width, height, insetsHeight }, toolbar) {
  return {
    name: `${width}×${height} with the ${toolbar.name}`,
    width,
    height: height - insetsHeight - BARS_HEIGHT - toolbar.height,
  };
}

const VIEWPORTS = [
  buildViewport(SMALL_PHONE, SIZE_PICKER),
  buildViewport(SMALL_PHONE, HAIL_KEYPAD),
  buildViewport(PHONE, SIZE_PICKER),
  buildViewport(PHONE, HAIL_KEYPAD),
  buildViewport(TABLET, SIZE_PICKER),
];

const CASES = BODY_STYLES.flatMap((bodyStyle) =>
  VIEWPORTS.map((viewport) => [bodyStyle, viewport.name, viewport]),
);

// Barlow Bold: a tabular digit is under 0.6 em wide and 0.7 em tall.
const COUNT_WIDTH = 3 * 0.6 * COUNT_FONT_SIZE;
const COUNT_HEIGHT = 0.7 * COUNT_FONT_SIZE;

function isOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function listCollisions(getFirstRect, getSecondRect) {
  return PANEL_KEYS.flatMap((firstKey) =>
    PANEL_KEYS.filter(
      (secondKey) =>
        firstKey !== secondKey && isOverlapping(getFirstRect(firstKey), getSecondRect(secondKey)),
    ).map((secondKey) => `${firstKey} covers ${secondKey}`),
  );
}

function getTagRect(layout, panelKey) {
  const target = layout.targets[panelKey];
  return {
    left: target.left + (target.width - PRICE_TAG.maxWidth) / 2,
    top: target.top + layout.tagOffset,
    width: PRICE_TAG.maxWidth,
    height: PRICE_TAG.height,
  };
}

function getCountRect(layout, panelKey) {
  const target = layout.targets[panelKey];
  return {
    left: target.left + (target.width - COUNT_WIDTH) / 2,
    top: target.top + (target.height - COUNT_HEIGHT) / 2,
    width: COUNT_WIDTH,
    height: COUNT_HEIGHT,
  };
}

describe.each(CASES)('%s at %s', (bodyStyle, _name, viewport) => {
  const layout = computeDiagramLayout(bodyStyle, viewport);
  const getTarget = (panelKey) => layout.targets[panelKey];

  test('every panel has a touch target of at least 48 points', () => {
    const sizes = PANEL_KEYS.flatMap((key) => [getTarget(key).width, getTarget(key).height]);

    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(48);
  });

  test('touch targets do not overlap', () => {
    expect(listCollisions(getTarget, getTarget)).toEqual([]);
  });

  test('the widest price tag covers no three-digit count', () => {
    const collisions = listCollisions(
      (key) => getTagRect(layout, key),
      (key) => getCountRect(layout, key),
    );

    expect(collisions).toEqual([]);
  });

  test('the widest price tags do not cover each other', () => {
    const getTag = (panelKey) => getTagRect(layout, panelKey);

    expect(listCollisions(getTag, getTag)).toEqual([]);
  });

  test('targets and tags stay inside the drawing', () => {
    const rects = PANEL_KEYS.flatMap((key) => [getTarget(key), getTagRect(layout, key)]);

    const outsideRects = rects.filter(
      ({ left, top, width, height }) =>
        left < 0 || top < 0 || left + width > layout.width || top + height > layout.height,
    );

    expect(outsideRects).toEqual([]);
  });

  test('the drawing needs no horizontal scrolling', () => {
    expect(layout.width).toBeLessThanOrEqual(viewport.width);
  });
});

test('a short viewport scrolls instead of shrinking the drawing', () => {
  const shortLayout = computeDiagramLayout('sedan', { width: 360, height: 300 });
  const shorterLayout = computeDiagramLayout('sedan', { width: 360, height: 200 });

  expect(shorterLayout).toEqual(shortLayout);
});

test.each([
  [20000, '$200'],
  [96250, '$962.50'],
  [9_999_999, '$99,999.99'],
  [10_000_000, '$100k+'],
])('the tag for %i cents reads %s', (cents, expected) => {
  expect(formatTagPrice(cents)).toBe(expected);
});
