/** US Letter inside half-inch margins, in CSS pixels. */
export const PAGE_WIDTH_PX = 720;
export const PAGE_HEIGHT_PX = 960;
export const LINE_HEIGHT_PX = 16;

const BODY_FONT_SIZE_PX = 12;
// Barlow averages 0.45 em a character. The excess covers capitals and the ragged end of a line.
const CHARACTER_WIDTH_EM = 0.52;

/** Predicts how many lines `text` wraps to in a column of `widthPx`, erring toward more. */
export function countTextLines(text, widthPx, fontSizePx = BODY_FONT_SIZE_PX) {
  const charactersPerLine = Math.floor(widthPx / (fontSizePx * CHARACTER_WIDTH_EM));
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}
