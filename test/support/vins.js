import { computeCheckDigit } from '@dentwright/domain/vin/vin.js';

/** Replaces position 9 of `vin` with its check digit. */
export function replaceCheckDigit(vin) {
  return `${vin.slice(0, 8)}${computeCheckDigit(vin)}${vin.slice(9)}`;
}

/** Makes a valid VIN from its first 11 characters and a made-up `serialNumber`. */
export function buildVin(prefix, serialNumber = 1) {
  return replaceCheckDigit(`${prefix}${String(serialNumber).padStart(6, '0')}`);
}

export const VIN_PREFIXES = {
  accord2021: '1HGCV1F30MA',
  camry2022: '4T1G11AK0NU',
  f150From2023: '1FTFW1E80PF',
  telluride2020: '5XYP34HC0LG',
  odyssey2008: '5FNRL38408B',
};
