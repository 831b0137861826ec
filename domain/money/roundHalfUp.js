/**
 * Divides two BigInts and returns the nearest integer as a Number. Halves round away from zero, so
 * a credit is the exact negation of its charge. `denominator` must be positive.
 */
export function divideRoundingHalfUp(numerator, denominator) {
  const magnitude = numerator < 0n ? -numerator : numerator;
  const quotient = (2n * magnitude + denominator) / (2n * denominator);
  return Number(numerator < 0n ? -quotient : quotient);
}
