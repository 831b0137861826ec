/**
 * Shape constructors for the vehicle drawings. A shape is an SVG path whose `fill` and `stroke`
 * name color roles (see diagramColors.js), so each renderer applies its own palette.
 */

const SPOKE_COUNT = 5;
const WHEEL_WELL_GAP = 4;

function defineShape(fill, stroke, strokeWidth) {
  return (d) => ({ d, fill, stroke, strokeWidth });
}

export const drawBody = defineShape('body', 'outline', 1.5);
export const drawGlass = defineShape('glass', 'outline', 0.9);
export const drawHeadlamp = defineShape('lamp', 'outline', 0.9);
export const drawTailLamp = defineShape('trim', 'outline', 0.9);
export const drawTrim = defineShape('trim', 'outline', 1.1);
export const drawRecess = defineShape('recess', 'outline', 1.1);
export const drawPillar = defineShape('tire', 'none', 0);
export const drawSeam = defineShape('none', 'outline', 1.1);
export const drawContour = defineShape('none', 'contour', 1.1);
export const drawHandle = defineShape('none', 'outline', 2.6);

const drawWheelWell = defineShape('recess', 'outline', 1.3);
const drawTire = defineShape('tire', 'outline', 0.9);
const drawRim = defineShape('rim', 'none', 0);
const drawRimOpenings = defineShape('tire', 'none', 0);

function formatPoint(x, y) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildCirclePath(x, y, radius) {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y} ${arc} ${x + radius} ${y} ${arc} ${x - radius} ${y} Z`;
}

/** The part of a circle of `archRadius` around the axle that lies above `sillHeight`. */
export function buildArchPath({ x, radius, sillHeight }, archRadius) {
  const halfChord = Math.sqrt(archRadius ** 2 - (radius - sillHeight) ** 2);
  const start = formatPoint(x - halfChord, sillHeight);
  const end = formatPoint(x + halfChord, sillHeight);
  return `M${start} A${archRadius} ${archRadius} 0 1 0 ${end} Z`;
}

function buildRimOpeningsPath(x, y, rimRadius) {
  const formatPolarPoint = (angle, ratio) =>
    formatPoint(x + Math.cos(angle) * rimRadius * ratio, y + Math.sin(angle) * rimRadius * ratio);

  return Array.from({ length: SPOKE_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / SPOKE_COUNT;
    return [
      `M${formatPolarPoint(angle, 0.32)}`,
      `L${formatPolarPoint(angle - 0.38, 0.84)}`,
      `Q${formatPolarPoint(angle, 0.92)} ${formatPolarPoint(angle + 0.38, 0.84)} Z`,
    ].join(' ');
  }).join(' ');
}

/** A wheel of a side view, standing on the ground at `x`. */
export function drawWheel(wheel) {
  const { x, radius, rimRadius } = wheel;
  return [
    drawWheelWell(buildArchPath(wheel, radius + WHEEL_WELL_GAP)),
    drawTire(buildCirclePath(x, radius, radius)),
    drawRim(buildCirclePath(x, radius, rimRadius)),
    drawRimOpenings(buildRimOpeningsPath(x, radius, rimRadius)),
  ];
}
