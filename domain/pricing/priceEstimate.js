import { getPercentOfCents } from '../money/percent.js';
import { PANEL_KEYS } from '../panels/panels.js';
import { collectDamage } from './collectDamage.js';
import { getEntryMode } from './entryMode.js';
import { sumLineCents } from './lines.js';
import { priceAdjustment } from './priceAdjustment.js';
import { EMPTY_PANEL_SUMMARY, pricePanel } from './pricePanel.js';
import { priceVehicle } from './priceVehicle.js';

const EMPTY_PANEL_SUMMARIES = Object.fromEntries(
  PANEL_KEYS.map((panelKey) => [panelKey, EMPTY_PANEL_SUMMARY]),
);

/**
 * Prices an estimate under the `prices` of a price list version. The diagram, the summary, the
 * documents and the server all use this function. Missing `prices` leave the dents unpriced.
 *
 * - `lines`: `{key, panelKey, label, cents}`, adding up to `totalCents`. Null `cents` means "Needs
 *   a price"; a null `panelKey` means that the line belongs to the whole vehicle.
 * - `panels`: a summary for every panel key, whatever the body style.
 * - `unpricedCount`: the number of panels that need a price.
 * - `totalCents` excludes `taxCents`.
 */
export function priceEstimate(estimate, prices) {
  const entryMode = getEntryMode(estimate.workType, prices);
  const pricedPanels = collectDamage(estimate).map((damage) =>
    pricePanel(damage, prices, entryMode),
  );
  const workLines = [
    ...pricedPanels.flatMap((panel) => panel.lines),
    ...priceVehicle(estimate, pricedPanels, prices),
  ];
  const subtotalCents = sumLineCents(workLines);
  const adjustmentLines = priceAdjustment(estimate, subtotalCents);
  const adjustmentCents = sumLineCents(adjustmentLines);
  const totalCents = subtotalCents + adjustmentCents;

  const panels = { ...EMPTY_PANEL_SUMMARIES };
  for (const { damage, summary } of pricedPanels) panels[damage.panelKey] = summary;

  return {
    lines: [...workLines, ...adjustmentLines],
    panels,
    subtotalCents,
    adjustmentCents,
    totalCents,
    taxCents: getPercentOfCents(totalCents, estimate.taxRatePct ?? 0),
    unpricedCount: pricedPanels.filter((panel) => panel.summary.needsPrice).length,
  };
}
