import { measureTextWidthPx } from './fonts/measureText.js';

/** US Letter inside half-inch margins, in CSS pixels. */
export const PAGE_WIDTH_PX = 720;
export const PAGE_HEIGHT_PX = 960;
export const LINE_HEIGHT_PX = 16;

const BODY_FONT_SIZE_PX = 12;

function countParagraphLines(paragraph, widthPx, fontSizePx) {
  const spaceWidthPx = measureTextWidthPx(' ', fontSizePx);
  let lineCount = 1;
  let usedWidthPx = 0;
  for (const word of paragraph.split(' ')) {
    if (usedWidthPx > 0 && usedWidthPx + measureTextWidthPx(word, fontSizePx) > widthPx) {
      lineCount += 1;
      usedWidthPx = 0;
    }
    // A word wider than the column breaks between any two characters.
    for (const character of word) {
      const characterWidthPx = measureTextWidthPx(character, fontSizePx);
      if (usedWidthPx + characterWidthPx > widthPx) {
        lineCount += 1;
        usedWidthPx = 0;
      }
      usedWidthPx += characterWidthPx;
    }
    usedWidthPx += spaceWidthPx;
  }
  return lineCount;
}

/** Predicts how many lines `text` wraps to in a column of `widthPx`, erring toward more. */
export function countTextLines(text, widthPx, fontSizePx = BODY_FONT_SIZE_PX) {
  return text
    .split('\n')
    .reduce((count, paragraph) => count + countParagraphLines(paragraph, widthPx, fontSizePx), 0);
}

/** Returns the body's font size, or the smaller one at which `text` fits on one line of `widthPx`. */
export function fitFontSizePx(text, widthPx) {
  const fittingSizePx = widthPx / measureTextWidthPx(text, 1);
  return Math.min(BODY_FONT_SIZE_PX, Math.floor(fittingSizePx * 10) / 10);
}
