import { PICKUP } from './bodies/pickup.js';
import { SEDAN } from './bodies/sedan.js';
import { SUV } from './bodies/suv.js';
import { VAN } from './bodies/van.js';

/**
 * A drawing is a vehicle unfolded: the top view in the middle, front up, and a side view on each
 * side with its wheels outward. A file in bodies/ describes one body style in two coordinate systems:
 *
 * - `top`, `topRight` and `topCircles`: x from the center line, y from the top of the drawing.
 *   `topRight` is also drawn mirrored.
 * - `side` and `sideCircles`: x along the vehicle (the drawing's y), y upward from the ground.
 */

const WIDTH = 360;
const HEIGHT = 494;
const CENTER_X = WIDTH / 2;
const GROUND_INSET = 4;
// Leaves a gap between the top view and the tallest side view.
const TOP_VIEW_SCALE_X = 0.93;

const SIDE_PANEL_KEYS = {
  fender: ['l_fender', 'r_fender'],
  frontDoor: ['lf_door', 'rf_door'],
  rearDoor: ['lr_door', 'rr_door'],
  rail: ['l_rail', 'r_rail'],
  cabCorner: ['l_cab_corner', 'r_cab_corner'],
  quarter: ['l_quarter', 'r_quarter'],
};

const LABELS = [
  { text: 'LEFT', x: 50, y: 24 },
  { text: 'RIGHT', x: WIDTH - 50, y: 24 },
];

function buildCircles({ topCircles, sideCircles }) {
  const circles = {};
  for (const [panelKey, y] of Object.entries(topCircles)) {
    circles[panelKey] = { x: CENTER_X, y };
  }
  for (const [name, { x, y }] of Object.entries(sideCircles)) {
    const [leftKey, rightKey] = SIDE_PANEL_KEYS[name];
    circles[leftKey] = { x: GROUND_INSET + y, y: x };
    circles[rightKey] = { x: WIDTH - GROUND_INSET - y, y: x };
  }
  return circles;
}

function buildDrawing(body) {
  return {
    width: WIDTH,
    height: HEIGHT,
    groups: [
      { transform: `matrix(0 1 1 0 ${GROUND_INSET} 0)`, shapes: body.side },
      { transform: `matrix(0 1 -1 0 ${WIDTH - GROUND_INSET} 0)`, shapes: body.side },
      { transform: `matrix(${TOP_VIEW_SCALE_X} 0 0 1 ${CENTER_X} 0)`, shapes: body.top },
      { transform: `matrix(${TOP_VIEW_SCALE_X} 0 0 1 ${CENTER_X} 0)`, shapes: body.topRight },
      { transform: `matrix(${-TOP_VIEW_SCALE_X} 0 0 1 ${CENTER_X} 0)`, shapes: body.topRight },
    ],
    labels: LABELS,
    circles: buildCircles(body),
  };
}

const DRAWINGS = {
  sedan: buildDrawing(SEDAN),
  suv: buildDrawing(SUV),
  pickup: buildDrawing(PICKUP),
  van: buildDrawing(VAN),
};

/**
 * `circles` has a position for every panel key, including those that `bodyStyle` lacks, so damage
 * entered under another body style can still be shown. See listVisiblePanelKeys.
 */
export function getDrawing(bodyStyle) {
  return DRAWINGS[bodyStyle];
}
