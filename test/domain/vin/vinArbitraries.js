import fc from 'fast-check';
import { replaceCheckDigit } from '../../support/vins.js';

export const PROPERTY_OPTIONS = { seed: 565, numRuns: 500 };

const LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';
const DIGITS = '0123456789';

const buildStringArbitrary = (alphabet, length) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length });

/** Well-formed VINs with at least one letter and a numeric tail, as every real VIN has. */
export const vinArbitrary = fc
  .tuple(
    buildStringArbitrary(LETTERS + DIGITS, 1),
    buildStringArbitrary(LETTERS, 1),
    buildStringArbitrary(LETTERS + DIGITS, 11),
    buildStringArbitrary(DIGITS, 4),
  )
  .map((sections) => sections.join(''));

export const validVinArbitrary = vinArbitrary.map(replaceCheckDigit);
