import { DENT_SIZES } from '../panels/panels.js';
import { findBracketIndex } from '../priceLists/countBrackets.js';
import { MATRIX_BRACKETS } from '../priceLists/matrixBrackets.js';
import {
  describeCoinDents,
  describeDamage,
  describeHailDents,
  describeMeasuredDent,
} from './damageLabels.js';
import { findHailBracket } from './hailBrackets.js';
import { createPanelLine } from './lines.js';
import { priceByInch } from './priceByInch.js';

const COIN_DIAMETER_INCHES = { dime: 0.71, nickel: 0.84, quarter: 0.96, half: 1.21 };

const listCoinSizes = (damage) => DENT_SIZES.filter((size) => damage[size] > 0);

function findMatrixCents(row, count) {
  return row?.[findBracketIndex(MATRIX_BRACKETS, count)] ?? null;
}

/** Without `cells`, the lines are unpriced. */
function priceCoinDents(damage, cells) {
  return listCoinSizes(damage).map((size) => {
    const cents = findMatrixCents(cells?.[size], damage[size]);
    return createPanelLine(damage.panelKey, size, describeCoinDents(damage[size], size), cents);
  });
}

/** Without `cells`, the line is unpriced. */
function priceHailCount({ panelKey, hailCount }, cells) {
  if (hailCount === 0) return [];
  const cents = findMatrixCents(cells?.hail, hailCount);
  return [createPanelLine(panelKey, 'hail', describeHailDents(hailCount), cents)];
}

function listMeasuredGroups(damage) {
  return damage.dents.map((dent) => ({
    keySuffix: `dent:${dent.id}`,
    label: describeMeasuredDent(dent),
    count: 1,
    lengthInches: dent.lengthInches,
    crease: dent.crease,
  }));
}

function listCoinGroups(damage) {
  return listCoinSizes(damage).map((size) => ({
    keySuffix: size,
    label: describeCoinDents(damage[size], size),
    count: damage[size],
    lengthInches: COIN_DIAMETER_INCHES[size],
    crease: false,
  }));
}

/** Without `inchRates`, the lines are unpriced. */
function priceMeasuredDents(damage, inchRates) {
  return priceByInch(damage.panelKey, listMeasuredGroups(damage), inchRates);
}

/** A tie goes to the larger size. A hail count with no size gives null. */
function findMajoritySize(damage) {
  if (damage.hailCount > 0 && !damage.hailSize) return null;
  const countSize = (size) => damage[size] + (size === damage.hailSize ? damage.hailCount : 0);
  return DENT_SIZES.reduce((best, size) => (countSize(size) >= countSize(best) ? size : best));
}

/** One look-up per panel: the total of its hail and coin counts, at the majority size. */
function priceHailByPanel(damage, prices) {
  const count = DENT_SIZES.reduce((sum, size) => sum + damage[size], damage.hailCount);
  if (count === 0) return [];
  const size = findMajoritySize(damage);
  const cents = findHailBracket(prices, damage.panelKey, count)?.[size] ?? null;
  return [createPanelLine(damage.panelKey, 'hail', describeHailDents(count, size), cents)];
}

function priceFlatRate(damage, { flatRate, oversizeCents }) {
  // Oversize dents that cost extra have a line of their own.
  const label = describeDamage(oversizeCents > 0 ? { ...damage, oversize: 0 } : damage);
  return flatRate.per === 'panel'
    ? createPanelLine(damage.panelKey, 'flat', label, flatRate.cents)
    : createPanelLine(damage.panelKey, 'flat', `${label} (included)`, 0);
}

// Every mode accounts for coin, hail and measured dents, so that damage entered under another
// work type or list stays on the estimate: priced where the list can, and unpriced otherwise.
const PRICE_FUNCTION_BY_ENTRY_MODE = {
  coin: (damage, prices) => [
    ...priceCoinDents(damage, prices?.cells),
    ...priceHailCount(damage, null),
    ...priceMeasuredDents(damage, prices?.inchRates),
  ],
  hailCount: (damage, prices) => [
    ...priceHailCount(damage, prices?.cells),
    ...priceCoinDents(damage, null),
    ...priceMeasuredDents(damage, prices?.inchRates),
  ],
  hailCountWithSize: (damage, prices) => [
    ...priceHailByPanel(damage, prices),
    ...priceMeasuredDents(damage, null),
  ],
  inch: (damage, prices) => [
    ...priceByInch(
      damage.panelKey,
      [...listMeasuredGroups(damage), ...listCoinGroups(damage)],
      prices.inchRates,
    ),
    ...priceHailCount(damage, null),
  ],
  flat: (damage, prices) => (damage.dentCount > 0 ? [priceFlatRate(damage, prices)] : []),
};

/** Returns the lines for one panel's dents, before oversize, markups and R&I. */
export function priceDents(damage, prices, entryMode) {
  return PRICE_FUNCTION_BY_ENTRY_MODE[entryMode](damage, prices);
}
