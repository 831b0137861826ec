import { sumField } from '../money/sumField.js';
import { lacksHailSize } from '../panels/hailSizes.js';
import { PANEL_KEYS } from '../panels/panels.js';
import { sumLineCents } from '../pricing/lines.js';
import { priceEstimate } from '../pricing/priceEstimate.js';

/** True when `prices` look hail up by size and some panel's hail was counted without one. */
export function needsAssumedHailSize(estimate, prices) {
  return (
    prices.listType === 'hailByPanel' && Object.values(estimate.panels ?? {}).some(lacksHailSize)
  );
}

/** Prices what a list itself pays for the damage, so overrides and left-out marks do not apply. */
export function priceUnderOtherList(estimate, otherPrices, assumedHailSize = null) {
  const panelEntries = Object.entries(estimate.panels ?? {}).map(([panelKey, panel]) => [
    panelKey,
    { ...panel, overrideCents: null, leftOut: false, hailSize: panel.hailSize ?? assumedHailSize },
  ]);
  return priceEstimate({ ...estimate, panels: Object.fromEntries(panelEntries) }, otherPrices);
}

function summarizeSide(pricedEstimate, panelKey) {
  const lines = pricedEstimate.lines.filter((line) => line.panelKey === panelKey);
  const { needsPrice = false, included = false } = pricedEstimate.panels[panelKey] ?? {};
  return { cents: sumLineCents(lines), needsPrice, included };
}

/**
 * Prices the same damage under two lists. Returns both priced estimates and a row per panel, then
 * one with a null `panelKey` for the whole-vehicle lines. A row that either list cannot price has
 * a null `differenceCents` and is left out of the overall difference (other minus current).
 */
export function compareLists({ estimate, currentPrices, otherPrices, assumedHailSize }) {
  const current = priceEstimate(estimate, currentPrices);
  const other = priceUnderOtherList(estimate, otherPrices, assumedHailSize);
  const allLines = [...current.lines, ...other.lines];

  const rows = [...PANEL_KEYS, null]
    .filter((panelKey) => allLines.some((line) => line.panelKey === panelKey))
    .map((panelKey) => {
      const sides = {
        current: summarizeSide(current, panelKey),
        other: summarizeSide(other, panelKey),
      };
      const isComparable = !sides.current.needsPrice && !sides.other.needsPrice;
      const differenceCents = isComparable ? sides.other.cents - sides.current.cents : null;
      return { panelKey, ...sides, differenceCents };
    });
  const differenceCents = sumField(rows, 'differenceCents');
  return { current, other, rows, differenceCents };
}
