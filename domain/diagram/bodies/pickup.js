import {
  buildArchPath,
  drawBody,
  drawContour,
  drawGlass,
  drawHandle,
  drawHeadlamp,
  drawPillar,
  drawRecess,
  drawSeam,
  drawTailLamp,
  drawTrim,
  drawWheel,
} from '../shapes.js';

const FRONT_WHEEL = { x: 94, radius: 30, rimRadius: 17, sillHeight: 23 };
const REAR_WHEEL = { ...FRONT_WHEEL, x: 372 };
const FLARE_RADIUS = 39;

export const PICKUP = {
  side: [
    drawTrim('M142 23 L146 16 L280 16 L284 23 Z'),
    drawBody('M302 23 L302 83 L452 83 Q455 83 455 79 L455 36 L440 27 L410 23 Z'),
    drawTrim('M302 83 L302 87 L454 87 L454 83 Z'),
    drawBody(
      'M42 23 L40 72 Q40 81 52 82 L136 86 L170 117 Q174 121 184 121 L282 122 Q292 122 294 113 L299 84 L299 23 Z',
    ),
    drawGlass('M136 86 L170 117 L174 116 L146 86 Z'),
    drawGlass(
      'M153 80 L180 111 Q182 114 188 114 L268 114 Q273 114 273 109 L274 85 L182 84 L176 80 Z',
    ),
    drawPillar('M209 84.3 L211 114 L220 114 L219 84.4 Z'),
    drawContour('M66 74 L146 75 M306 74 L438 74 M146 38 L274 38'),
    drawSeam('M144 85 Q139 60 142 28 L270 28 Q278 28 278 38 L279 112 M214 84 L213 28'),
    drawSeam('M312 58 L324 58 L324 69 L312 69 Z'),
    drawHandle('M193 75 L206 75 M257 75 L270 75'),
    drawHeadlamp('M40.5 58 L40 72 Q40 76 42 78 L63 78 L61 68 L51 66 L50 58 Z'),
    drawTailLamp('M455 78 L443 78 L445 54 L455 52 Z'),
    drawTrim('M58 23 L42 23 Q35 25 35 32 L35 44 L58 44 Z'),
    drawTrim('M436 28 L436 42 L460 42 L460 33 Q460 28 454 28 Z'),
    drawTrim('M157 82 L157 95 Q163 98 169 95 L169 82 Z'),
    drawBody(buildArchPath(FRONT_WHEEL, FLARE_RADIUS)),
    drawBody(buildArchPath(REAR_WHEEL, FLARE_RADIUS)),
    ...drawWheel(FRONT_WHEEL),
    ...drawWheel(REAR_WHEEL),
  ],
  top: [
    drawTrim('M-48 50 L-48 36 Q-47 25 -34 24 L34 24 Q47 25 48 36 L48 50 Z'),
    drawTrim('M-48 440 L48 440 L48 451 Q47 459 38 459 L-38 459 Q-47 459 -48 451 Z'),
    drawBody('M-48 280 L48 280 L48 430 Q48 436 42 436 L-42 436 Q-48 436 -48 430 Z'),
    drawBody(
      'M-36 41 L36 41 Q48 42 48 56 L48 270 Q48 277 41 277 L-41 277 Q-48 277 -48 270 L-48 56 Q-48 42 -36 41 Z',
    ),
    drawRecess('M-42 148 Q0 134 42 148 L42 157 Q0 145 -42 157 Z'),
    drawGlass('M-42 157 Q0 145 42 157 L35 190 Q0 185 -35 190 Z'),
    drawGlass('M-33 263 L33 263 L36 273 L-36 273 Z'),
    drawRecess('M-39 286 L39 286 L39 384 L-39 384 Z'),
    drawContour(
      'M-20 291 L-20 379 M-10 291 L-10 379 M0 291 L0 379 M10 291 L10 379 M20 291 L20 379',
    ),
    drawSeam('M-39 436 L-39 389 L39 389 L39 436'),
  ],
  topRight: [
    drawSeam('M37 54 Q42 90 42 148 M35 190 L33 263'),
    drawContour('M20 48 L25 62 L27 134'),
    drawGlass('M45 168 L39 194 L38 256 L44.5 262 Z'),
    drawTrim('M39 326 L32 326 Q27 326 27 333 L27 361 Q27 368 32 368 L39 368 Z'),
    drawHeadlamp('M28 41 L36 41 Q48 42 48 56 L48 60 L30 52 Z'),
    drawTailLamp('M39 396 L48 396 L48 422 L39 422 Z'),
    drawTrim('M47 158 L61 158 Q64 163 61 168 L47 166 Z'),
  ],
  topCircles: { front_bumper: 30, hood: 88, cowl: 146, roof: 228, trunk: 398, rear_bumper: 456 },
  sideCircles: {
    fender: { x: 115, y: 67 },
    frontDoor: { x: 174, y: 50 },
    rearDoor: { x: 234, y: 50 },
    rail: { x: 204, y: 113 },
    cabCorner: { x: 292, y: 42 },
    quarter: { x: 416, y: 60 },
  },
};
