import { getPercentOfCents } from '../money/percent.js';
import { createPanelLine } from './lines.js';

/** Returns the full price of one measured dent, or null when the rates do not cover it. */
function findInchCents(inchRates, { lengthInches, crease }) {
  const bracket = inchRates?.brackets.find(({ maxInches }) => lengthInches <= maxInches);
  return (crease ? bracket?.creaseCents : bracket?.dentCents) ?? null;
}

function getAdditionalDentCents(additionalDent, fullCents) {
  return additionalDent.mode === 'percent'
    ? getPercentOfCents(fullCents, additionalDent.pct)
    : Math.min(additionalDent.cents, fullCents);
}

/**
 * Prices one panel's groups of equal dents, `{keySuffix, label, count, lengthInches, crease}`.
 * The most expensive dent pays in full and every other pays the additional dent rate.
 */
export function priceByInch(panelKey, dentGroups, inchRates) {
  return dentGroups
    .map((group) => ({ ...group, fullCents: findInchCents(inchRates, group) }))
    .sort((first, second) => (second.fullCents ?? -1) - (first.fullCents ?? -1))
    .map(({ keySuffix, label, count, fullCents }, index) => {
      if (fullCents === null) return createPanelLine(panelKey, keySuffix, label, null);

      const additionalCents = getAdditionalDentCents(inchRates.additionalDent, fullCents);
      return index === 0
        ? createPanelLine(panelKey, keySuffix, label, fullCents + (count - 1) * additionalCents)
        : createPanelLine(panelKey, keySuffix, `${label} (additional)`, count * additionalCents);
    });
}
