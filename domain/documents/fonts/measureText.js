/** Barlow's characters by advance width in hundredths of an em, rounded up, in its wider weight. */
const CHARACTERS_BY_WIDTH = {
  20: " '|",
  24: '`·l',
  28: 'ijI,.',
  36: '();"!{}1:',
  38: 'frt',
  41: '*-[]',
  47: '/\\z^',
  50: '7y+<=>?s−',
  53: '_vx569ak~',
  55: '38ceghnu',
  57: '2Zbdo$0Fpq',
  60: 'LT4JQEPSY',
  62: 'CVDGKRX',
  66: 'ABOHU',
  69: 'N#&',
  72: 'M',
  77: 'w',
  85: '@m%',
  88: 'W',
};

const WIDTHS_EM = new Map(
  Object.entries(CHARACTERS_BY_WIDTH).flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width / 100]),
  ),
);
const UNLISTED_WIDTH_EM = 1;
// Web views round each character's advance differently.
const ROUNDING_FACTOR = 1.03;

/** Predicts the printed width of `text` on one line, erring toward more. */
export function measureTextWidthPx(text, fontSizePx) {
  let widthEm = 0;
  for (const character of text) widthEm += WIDTHS_EM.get(character) ?? UNLISTED_WIDTH_EM;
  return widthEm * fontSizePx * ROUNDING_FACTOR;
}
