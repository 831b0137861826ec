const IGNORED_CHARACTERS = /[\u0300-\u036f\s.,'’#()-]/g;

/** Drops case, accents, spaces and punctuation, so that "abc 123" finds "ABC-123". */
export function toSearchText(text) {
  return text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, '');
}
