import { VIN_LENGTH, hasValidCheckDigit, isWellFormedVin, normalizeVin } from './vin.js';

const MAX_EXTRA_CHARACTER_COUNT = 2;

// Part and parcel labels often hold 17 digits; a VIN has both letters and digits.
const isVinCandidate = (text) => isWellFormedVin(text) && /[A-Z]/.test(text) && /\d/.test(text);

/** Lists the VIN-sized substrings of a field that has a short prefix or a checksum suffix. */
function listEmbeddedCandidates(field) {
  const extraCharacterCount = field.length - VIN_LENGTH;
  if (extraCharacterCount < 1 || extraCharacterCount > MAX_EXTRA_CHARACTER_COUNT) return [];
  return Array.from({ length: extraCharacterCount + 1 }, (_, start) =>
    field.slice(start, start + VIN_LENGTH),
  ).filter(isVinCandidate);
}

/**
 * Returns the VIN in a barcode's `payload`, or null if it holds none.
 * The letter I never occurs in a VIN, so Code 39's leading import marker is treated as a separator.
 */
export function parseVinBarcode(payload) {
  const fields = payload.toUpperCase().split(/[^A-HJ-Z0-9]+/);

  const delimitedVins = [...fields, normalizeVin(payload)].filter(isVinCandidate);
  if (delimitedVins.length > 0) return delimitedVins.find(hasValidCheckDigit) ?? delimitedVins[0];

  // Without delimiters, only the check digit shows where the VIN starts.
  const embeddedVins = fields.flatMap(listEmbeddedCandidates).filter(hasValidCheckDigit);
  return embeddedVins.length === 1 ? embeddedVins[0] : null;
}
