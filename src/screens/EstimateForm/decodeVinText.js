import { decodeVin } from '@dentwright/domain/vin/decodeVin.js';
import { isWellFormedVin, normalizeVin } from '@dentwright/domain/vin/vin.js';

/** Returns what the VIN in `text` encodes, or null while `text` is not a whole VIN. */
export function decodeVinText(text, now) {
  const vin = normalizeVin(text);
  if (!isWellFormedVin(vin)) return null;
  return decodeVin(vin, { maxYear: new Date(now).getUTCFullYear() + 1 });
}
