const NORTH_AMERICAN_DIGITS = /^(?:\+?1)?([2-9]\d\d)([2-9]\d\d)(\d{4})$/;

/**
 * Groups a North American number that was typed as bare digits, which is all that the iOS phone
 * keypad offers. Any other `text` is returned as it was typed.
 */
export function formatPhoneNumber(text) {
  return text?.replace(NORTH_AMERICAN_DIGITS, '($1) $2-$3');
}
