import { getPercentOfCents, PARTS_PER_WHOLE, toPartsPerMillion } from '../money/percent.js';
import { divideRoundingHalfUp } from '../money/roundHalfUp.js';
import { MAX_MARKUP_CAP_PCT } from '../priceLists/pricesSchema.js';

/** Returns the markup on `baseCents` from all of `markups` together, rounded once. */
function getCombinedCents(baseCents, markups, stacking) {
  const rates = markups.map((markup) => toPartsPerMillion(markup.pct));
  if (stacking !== 'compounded') {
    const rateSum = rates.reduce((sum, rate) => sum + rate, 0n);
    return divideRoundingHalfUp(BigInt(baseCents) * rateSum, PARTS_PER_WHOLE);
  }
  const numerator = rates.reduce((product, rate) => product * (PARTS_PER_WHOLE + rate), 1n);
  const denominator = rates.reduce((product) => product * PARTS_PER_WHOLE, 1n);
  return divideRoundingHalfUp(BigInt(baseCents) * (numerator - denominator), denominator);
}

/**
 * Returns `{markupKey, label, cents}` for each of the list's markups named in `markupKeys`, highest
 * first. Each amount is the step in a running total, so the amounts add up to the once-rounded
 * combined markup. A list without a cap takes the largest valid one, which keeps compounded
 * totals below Number.MAX_SAFE_INTEGER.
 */
export function stackMarkups(baseCents, markupKeys, { markups, stacking, markupCapPct }) {
  const selectedMarkups = markups
    .filter((markup) => markupKeys.includes(markup.key))
    .sort((first, second) => second.pct - first.pct);
  const capPct = markupCapPct ?? MAX_MARKUP_CAP_PCT;
  const capCents = getPercentOfCents(baseCents, capPct);

  let chargedCents = 0;
  return selectedMarkups.map(({ key: markupKey, name, pct }, index) => {
    if (stacking === 'highest' && index > 0) {
      return { markupKey, label: `${name} (highest markup only)`, cents: 0 };
    }
    const combinedCents = getCombinedCents(
      baseCents,
      selectedMarkups.slice(0, index + 1),
      stacking,
    );
    const cents = Math.min(combinedCents, capCents) - chargedCents;
    chargedCents += cents;
    const capNote = combinedCents > capCents ? ` (markups capped at ${capPct}%)` : '';
    return { markupKey, label: `${name} ${pct}%${capNote}`, cents };
  });
}
