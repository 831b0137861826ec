import { toPartsPerMillion } from './percent.js';

function toIntegerWeights(weights) {
  if (weights.every((weight) => weight === 0)) return weights.map(() => 1n);
  return weights.every(Number.isInteger) ? weights.map(BigInt) : weights.map(toPartsPerMillion);
}

/**
 * Splits `totalCents` in proportion to `weights` by the largest remainder method, so the shares
 * add up to `totalCents` exactly. Weights are non-negative, with at most four decimals; all zeros
 * split evenly. Ties go to the lowest index. A negative total gives the negated shares.
 */
export function allocateCents(totalCents, weights) {
  if (totalCents < 0) return allocateCents(-totalCents, weights).map((share) => 0 - share);
  // Reports allocate for every invoice, and nearly all of those are wholly paid or wholly unpaid.
  if (totalCents === 0 || weights.filter((weight) => weight > 0).length === 1) {
    return weights.map((weight) => (weight > 0 ? totalCents : 0));
  }

  const integerWeights = toIntegerWeights(weights);
  const weightSum = integerWeights.reduce((sum, weight) => sum + weight, 0n);
  const products = integerWeights.map((weight) => BigInt(totalCents) * weight);
  const shares = products.map((product) => Number(product / weightSum));
  const unallocatedCents = totalCents - shares.reduce((sum, share) => sum + share, 0);

  const byLargestRemainder = products
    .map((product, index) => ({ index, remainder: product % weightSum }))
    .sort(
      (first, second) => Number(second.remainder - first.remainder) || first.index - second.index,
    );
  for (const { index } of byLargestRemainder.slice(0, unallocatedCents)) shares[index] += 1;
  return shares;
}
