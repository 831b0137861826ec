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

const FRONT_WHEEL = { x: 120, radius: 31, rimRadius: 20, sillHeight: 20 };
const REAR_WHEEL = { ...FRONT_WHEEL, x: 356 };
const CLADDING_RADIUS = 40;

export const SUV = {
  side: [
    drawHandle('M232 119 L240 125 L384 124 L392 117 M312 120 L312 124'),
    drawBody(
      'M62 20 Q50 22 49 34 L49 64 Q50 75 62 77 C90 81 126 83 156 84 C172 97 190 112 208 117 C240 122 350 121 416 116 L419 112 L413 110 L433 83 Q438 76 438 66 L438 52 Q443 50 442 40 Q441 24 428 22 L396 20 Z',
    ),
    drawGlass('M156 84 C172 97 190 112 208 117 C194 107 180 95 167 84 Z'),
    drawGlass('M413 110 L433 83 L423 84 L406 110 Z'),
    drawGlass('M178 82 C190 94 204 107 218 111 C260 114 340 113 390 110 L404 89 Q380 85 340 84 Z'),
    drawPillar('M250 83 L253 112.5 L262 112.7 L260 83 Z M334 84 L326 112.5 L338 112 L348 84.3 Z'),
    drawContour('M96 73 L404 77 M172 41 L306 43'),
    drawTrim(
      'M49 36 L84 36 L84 20 L62 20 Q50 22 49 34 Z M156 20 L156 30 L320 30 L320 20 Z M392 20 L392 38 L442 40 Q441 24 428 22 Z',
    ),
    drawSeam(
      'M169 83 C163 68 163 48 167 30 M255 83 C252 64 252 46 254 30 M341 84 Q340 74 334 65 M396 50 L438 52',
    ),
    drawHandle('M230 71 L243 71 M309 73 L322 73'),
    drawHeadlamp('M49 62 Q50 72 56 75 L88 75 Q84 65 72 63 Z'),
    drawTailLamp('M434.5 80 L404 79 Q408 70 420 69 L438 68 Z'),
    drawRecess('M49 55 L60 54 L63 43 L49 42 Z'),
    drawBody('M180 82 Q179 93 188 94 Q196 94 196 87 Q195 82 180 82 Z'),
    drawTrim(buildArchPath(FRONT_WHEEL, CLADDING_RADIUS)),
    drawTrim(buildArchPath(REAR_WHEEL, CLADDING_RADIUS)),
    ...drawWheel(FRONT_WHEEL),
    ...drawWheel(REAR_WHEEL),
  ],
  top: [
    drawBody(
      'M0 24 C26 24 41 27 45 40 Q48 52 48 80 L47 160 L47 330 L48 420 Q48 440 45 447 C42 457 24 458 0 458 C-24 458 -42 457 -45 447 Q-48 440 -48 420 L-47 330 L-47 160 L-48 80 Q-48 52 -45 40 C-41 27 -26 24 0 24 Z',
    ),
    drawSeam('M-47 52 Q-36 43 0 43 Q36 43 47 52 M-47.5 433 Q-30 439 0 439 Q30 439 47.5 433'),
    drawRecess('M-41 156 Q0 136 41 156 L41 165 Q0 148 -41 165 Z'),
    drawGlass('M-41 165 Q0 148 41 165 L34 204 Q0 197 -34 204 Z'),
    drawGlass(
      'M-17 214 L17 214 Q21 214 21 218 L21 238 Q21 242 17 242 L-17 242 Q-21 242 -21 238 L-21 218 Q-21 214 -17 214 Z',
    ),
    drawContour('M-14 300 L-14 342 M0 300 L0 342 M14 300 L14 342'),
    drawGlass('M-34 358 Q0 363 34 358 L38 382 Q0 390 -38 382 Z'),
    drawSeam('M-34 350 Q0 355 34 350 M-38 382 L-37 436 M38 382 L37 436'),
  ],
  topRight: [
    drawSeam('M31 45 C39 70 41 110 41 156 M34 204 L34 358'),
    drawContour('M18 54 Q25 92 26 136'),
    drawGlass('M44 178 L38 208 L38 346 L43.5 368 Z'),
    drawHandle('M28.5 222 L28.5 342'),
    drawHeadlamp('M27 44.5 Q40 46.5 46.5 52 L47 68 Q34 60 27 44.5 Z'),
    drawTailLamp('M47.5 400 L47.5 414 L25 416 L25 408 Z'),
    drawBody('M46 172 L58 175 Q61 180 58 184 L46 181 Z'),
  ],
  topCircles: { front_bumper: 30, hood: 91, cowl: 151, roof: 272, trunk: 398, rear_bumper: 456 },
  sideCircles: {
    fender: { x: 143, y: 66 },
    frontDoor: { x: 207, y: 50 },
    rearDoor: { x: 283, y: 50 },
    rail: { x: 245, y: 113 },
    cabCorner: { x: 334, y: 113 },
    quarter: { x: 394, y: 66 },
  },
};
