import { formatCents } from '../../money/formatMoney.js';
import { getPanelLabel, PANEL_KEYS } from '../../panels/panels.js';
import { ADJUSTMENT_LINE_KEY } from '../../pricing/priceAdjustment.js';
import { getTotalWithTaxCents } from '../../pricing/totalWithTax.js';

export const NEEDS_PRICE_LABEL = 'Needs a price';
export const NOT_REPAIRABLE_LABEL = 'Not PDR-repairable';

export function formatLineAmount({ cents }) {
  return cents === null ? NEEDS_PRICE_LABEL : formatCents(cents);
}

export function formatPanelAmount({ subtotalCents, needsPrice, included, leftOut }) {
  if (subtotalCents === 0 && needsPrice) return NEEDS_PRICE_LABEL;
  if (subtotalCents === 0 && included) return 'Included';
  if (subtotalCents === 0 && leftOut) return 'Not included';
  return formatCents(subtotalCents);
}

/** Lists each marked panel's summary with its `panelKey`, `label` and `lines`. */
export function listPanelGroups(priced, bodyStyle) {
  return PANEL_KEYS.map((panelKey) => ({
    ...priced.panels[panelKey],
    panelKey,
    label: getPanelLabel(panelKey, bodyStyle),
    lines: priced.lines.filter((line) => line.panelKey === panelKey),
  })).filter((group) => group.lines.length > 0 || group.notRepairable);
}

/** Lists the lines that belong to no panel and count toward the subtotal. */
export function listVehicleLines(priced) {
  return priced.lines.filter((line) => !line.panelKey && line.key !== ADJUSTMENT_LINE_KEY);
}

/** Returns the `{label, cents}` rows that lead to the total, and the total with tax. */
export function buildTotals({ inputs, priced }) {
  const adjustments = priced.lines.filter((line) => line.key === ADJUSTMENT_LINE_KEY);
  const taxes =
    inputs.taxRatePct > 0
      ? [{ label: `Sales tax ${inputs.taxRatePct}%`, cents: priced.taxCents }]
      : [];
  const steps = [...adjustments, ...taxes];
  return {
    rows: steps.length > 0 ? [{ label: 'Subtotal', cents: priced.subtotalCents }, ...steps] : [],
    total: {
      label: priced.unpricedCount > 0 ? 'Total (incomplete)' : 'Total',
      cents: getTotalWithTaxCents(priced),
    },
  };
}

/** Returns "Roof needs a price" or "Hood, Roof need a price". */
export function describeUnpricedPanels(priced, bodyStyle) {
  const labels = listPanelGroups(priced, bodyStyle)
    .filter((group) => group.needsPrice)
    .map((group) => group.label);
  const lastLabel = labels.pop();
  return labels.length === 0
    ? `${lastLabel} needs a price`
    : `${labels.join(', ')} and ${lastLabel} need a price`;
}
