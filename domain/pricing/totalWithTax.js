/** `priced` is a result of `priceEstimate`. */
export function getTotalWithTaxCents(priced) {
  return priced.totalCents + priced.taxCents;
}
