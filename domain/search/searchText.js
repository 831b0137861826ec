const IGNORED_CHARACTERS = /[\u0300-\u036f\s.,'’#()-]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;

/** Drops case, accents, spaces and punctuation, so that "abc 123" finds "ABC-123". */
export function toSearchText(text) {
  // Normalizing is the costly step, and this runs on every row of a 10,000-row index.
  const decomposedText = NON_ASCII_CHARACTER.test(text) ? text.normalize('NFD') : text;
  return decomposedText.toLowerCase().replace(IGNORED_CHARACTERS, '');
}
