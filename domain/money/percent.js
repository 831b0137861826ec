import { divideRoundingHalfUp } from './roundHalfUp.js';

/** 100% in parts per million. Four decimals of a percent cover sales tax rates such as 8.875%. */
export const PARTS_PER_WHOLE = 1000000n;

export function toPartsPerMillion(pct) {
  return BigInt(Math.round(pct * 10000));
}

/**
 * Returns `pct` percent of `cents`, rounded half up. `pct` has at most four decimals.
 * BigInt keeps the product exact above Number.MAX_SAFE_INTEGER.
 */
export function getPercentOfCents(cents, pct) {
  return divideRoundingHalfUp(BigInt(cents) * toPartsPerMillion(pct), PARTS_PER_WHOLE);
}

/** Returns `cents × (1 + pct / 100)`, rounded half up. A negative `pct` is a discount. */
export function addPercentToCents(cents, pct) {
  const factor = PARTS_PER_WHOLE + toPartsPerMillion(pct);
  return divideRoundingHalfUp(BigInt(cents) * factor, PARTS_PER_WHOLE);
}
