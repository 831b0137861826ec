export const VIN_LENGTH = 17;

const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

// 49 CFR 565.15: a character's value is its index in this string, modulo 10.
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGITS = '0123456789X';
const CHECK_DIGIT_INDEX = 8;

/** Converts `text` to upper case and removes its spaces and dashes. */
export function normalizeVin(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function isWellFormedVin(vin) {
  return VIN_PATTERN.test(vin);
}

export function computeCheckDigit(vin) {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(vin[index]) % 10),
    0,
  );
  return CHECK_DIGITS[weightedSum % CHECK_DIGITS.length];
}

/** Only North America requires a check digit, so `false` warrants a warning and never a refusal. */
export function hasValidCheckDigit(vin) {
  return vin[CHECK_DIGIT_INDEX] === computeCheckDigit(vin);
}
