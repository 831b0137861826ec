import {
  drawBody,
  drawContour,
  drawGlass,
  drawHandle,
  drawHeadlamp,
  drawRecess,
  drawSeam,
  drawTailLamp,
  drawTrim,
  drawWheel,
} from '../shapes.js';

const WHEEL = { radius: 25, rimRadius: 15, sillHeight: 15 };

export const VAN = {
  side: [
    drawBody(
      'M62 15 Q52 16 52 26 L52 48 Q53 60 64 64 Q84 72 108 76 L146 114 Q156 125 180 126 L428 126 Q439 126 440 114 L443 70 L443 22 Q443 15 434 15 Z',
    ),
    drawGlass('M108 76 L146 114 L152 113 L118 76 Z'),
    drawGlass('M128 70 L158 106 Q161 110 168 110 L203 110 Q207 110 207 106 L207 77 L156 75 Z'),
    drawGlass(
      'M230 77 Q226 77 226 81 L226 106 Q226 110 230 110 L306 110 Q310 110 310 106 L310 81 Q310 77 306 77 Z',
    ),
    drawContour(
      'M334 77 Q330 77 330 81 L330 106 Q330 110 334 110 L422 110 Q426 110 426 106 L427 81 Q427 77 423 77 Z',
    ),
    drawTrim(
      'M52 40 L86 40 L86 15 L62 15 Q52 16 52 26 Z M128 15 L128 27 L340 27 L340 15 Z M386 15 L386 32 L447 32 L447 20 Q446 15 440 15 Z',
    ),
    drawSeam(
      'M121 74 Q122 62 128 53 Q142 44 144 27 M121 74 L156 113 Q159 116 166 116 L314 116 Q319 116 319 111 L319 27 M216 116 L216 27',
    ),
    drawHandle('M194 66 L207 66 M225 66 L238 66'),
    drawTrim('M319 67 L412 67 L412 70.5 L319 70.5 Z'),
    drawHeadlamp('M52.5 50 Q54 60 64 64 L90 72 Q88 58 72 52 Z'),
    drawTailLamp('M443 72 L434 70 L433 40 L443 38 Z'),
    drawTrim('M134 72 L134 88 Q140 91 145 88 L145 72 Z'),
    ...drawWheel({ ...WHEEL, x: 107 }),
    ...drawWheel({ ...WHEEL, x: 362 }),
  ],
  top: [
    drawTrim('M-47 66 L-46 48 Q-43 26 0 26 Q43 26 46 48 L47 66 Z'),
    drawTrim('M-47 440 L47 440 L47 451 Q46 459 38 459 L-38 459 Q-46 459 -47 451 Z'),
    drawBody(
      'M0 48 Q34 48 43 57 Q47 62 47 80 L47 430 Q47 436 41 436 L-41 436 Q-47 436 -47 430 L-47 80 Q-47 62 -43 57 Q-34 48 0 48 Z',
    ),
    drawRecess('M-42 136 Q0 118 42 136 L42 147 Q0 133 -42 147 Z'),
    drawGlass('M-42 147 Q0 133 42 147 L37 184 Q0 177 -37 184 Z'),
    drawContour('M-25 202 L-25 352 M-9 202 L-9 352 M9 202 L9 352 M25 202 L25 352'),
    drawSeam('M-47 362 L47 362 M0 362 L0 436'),
  ],
  topRight: [
    drawSeam('M29 51 Q41 84 42 136 M37 184 L38 362 L39 436'),
    drawContour('M17 58 Q25 86 26 118'),
    drawGlass('M6 369 L33 369 L33 394 L6 394 Z'),
    drawHeadlamp('M29 51 Q39 53 43 57 Q47 62 47 84 Q36 72 29 51 Z'),
    drawTailLamp('M39 400 L47 400 L47 428 L39 428 Z'),
    drawTrim('M46 138 L58 138 Q61 143 58 148 L46 146 Z'),
  ],
  topCircles: { front_bumper: 30, hood: 88, cowl: 146, roof: 264, trunk: 398, rear_bumper: 456 },
  sideCircles: {
    fender: { x: 102, y: 62 },
    frontDoor: { x: 172, y: 48 },
    rearDoor: { x: 272, y: 48 },
    rail: { x: 232, y: 113 },
    cabCorner: { x: 336, y: 113 },
    quarter: { x: 404, y: 58 },
  },
};
