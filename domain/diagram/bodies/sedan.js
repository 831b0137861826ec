import {
  buildCirclePath,
  drawBody,
  drawContour,
  drawGlass,
  drawHandle,
  drawHeadlamp,
  drawPillar,
  drawRecess,
  drawSeam,
  drawTailLamp,
  drawWheel,
} from '../shapes.js';

const WHEEL = { radius: 28, rimRadius: 19, sillHeight: 15 };

export const SEDAN = {
  side: [
    drawBody(
      'M52 15 Q44 16 44 26 L43 44 Q44 57 57 61 C82 69 120 74 154 76 C176 91 198 107 222 111 C250 116 292 115 316 110 C342 104 368 91 392 83 L434 81 Q442 81 442 74 L443 57 Q449 53 448 43 L446 30 Q444 22 434 20 L392 15 Z',
    ),
    drawGlass('M154 76 C176 91 198 107 222 111 C200 101 182 88 166 76 Z'),
    drawGlass('M322 108.5 C346 102 370 90 392 83 L381 83 C362 92 344 101 322 108.5 Z'),
    drawGlass(
      'M177 75 C194 89 211 101 229 104 C254 108 290 107 310 103 C328 99 346 91 359 83 Q357 79 349 79 Z',
    ),
    drawPillar('M251 76.7 L255 106.4 L263 106.6 L261 77 Z M326 78.5 L322 100 L325 99 L329 78.5 Z'),
    drawContour('M150 62 C230 64 330 68 408 70 M172 29 L312 32'),
    drawSeam(
      'M168 75 C160 60 160 40 165 21 L312 21 C316 46 328 60 343 67 L349 79 M256 77 C253 58 253 40 255 21',
    ),
    drawSeam('M78 54 L89 44 M391 46 L414 55 L443 57'),
    drawSeam(buildCirclePath(380, 71, 4.5)),
    drawHandle('M231 67 L243 67.4 M314 70 L326 70.4'),
    drawHeadlamp('M45 50 Q48 58 57 61 L86 66 Q84 57 74 53 Z'),
    drawTailLamp('M442 75 L410 73 Q416 64 428 63 L442.7 63 Z'),
    drawRecess('M44 36 L60 34 L64 24 L44 24 Z'),
    drawBody('M180 75 Q179 85 188 86 Q195 86 195 80 Q194 75 180 75 Z'),
    ...drawWheel({ ...WHEEL, x: 117 }),
    ...drawWheel({ ...WHEEL, x: 362 }),
  ],
  top: [
    drawBody(
      'M0 22 C24 22 40 28 45 44 Q49 58 49 90 L48 160 L48 330 L49 380 Q49 424 45 440 C41 455 22 458 0 458 C-22 458 -41 455 -45 440 Q-49 424 -49 380 L-48 330 L-48 160 L-49 90 Q-49 58 -45 44 C-40 28 -24 22 0 22 Z',
    ),
    drawSeam('M-47 56 Q-36 42 0 42 Q36 42 47 56 M-47 428 Q-30 438 0 438 Q30 438 47 428'),
    drawRecess('M-41 160 Q0 132 41 160 L41 169 Q0 146 -41 169 Z'),
    drawGlass('M-41 169 Q0 146 41 169 L32 216 Q0 207 -32 216 Z'),
    drawGlass('M-31 316 Q0 322 31 316 L37 358 Q0 375 -37 358 Z'),
    drawSeam('M-34 434 L-38 365 Q0 382 38 365 L34 434'),
  ],
  topRight: [
    drawSeam('M28 45 C38 70 41 110 41 160 M32 216 Q29 266 31 316'),
    drawContour('M15 54 Q23 92 25 138'),
    drawGlass('M44.5 180 L36.5 220 Q34 266 36 312 L43 346 Q45 266 44.5 180 Z'),
    drawHeadlamp('M28 45 Q41 48 46.5 56 L47 76 Q36 66 28 45 Z'),
    drawTailLamp('M47.5 416 L46.5 428 Q37 434 22 436.5 L23 429 Q38 426 47.5 416 Z'),
    drawBody('M47 176 L58 180 Q61 184 58 188 L47 185 Z'),
  ],
  topCircles: { front_bumper: 30, hood: 92, cowl: 152, roof: 268, trunk: 397, rear_bumper: 455 },
  sideCircles: {
    fender: { x: 143, y: 58 },
    frontDoor: { x: 206, y: 45 },
    rearDoor: { x: 282, y: 46 },
    rail: { x: 244, y: 112 },
    cabCorner: { x: 341, y: 108 },
    quarter: { x: 402, y: 56 },
  },
};
