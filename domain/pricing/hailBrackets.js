import { findBracketIndex, formatBracket } from '../priceLists/countBrackets.js';
import { MATRIX_BRACKETS } from '../priceLists/matrixBrackets.js';
import { PANEL_GROUP_BY_PANEL_KEY } from '../priceLists/panelGroups.js';

/** Returns the bracket that holds `count` hail dents on a panel, or undefined. */
export function findHailBracket(prices, panelKey, count) {
  const brackets =
    prices?.listType === 'hailByPanel'
      ? (prices.hailTables[PANEL_GROUP_BY_PANEL_KEY[panelKey]] ?? [])
      : MATRIX_BRACKETS;
  return brackets[findBracketIndex(brackets, count)];
}

/** Returns a label such as "36–50", or null when `count` is 0 or outside every bracket. */
export function getHailBracketLabel(prices, panelKey, count) {
  const bracket = findHailBracket(prices, panelKey, count);
  return bracket ? formatBracket(bracket) : null;
}
