import { formatCents } from '../money/formatMoney.js';
import { formatCount } from '../text/formatCount.js';

export const SEVERITY_LABELS = {
  none: 'No damage',
  light: 'Light damage',
  moderate: 'Moderate damage',
  severe: 'Severe damage',
};

/** `summary` is an element of `panels` in the result of priceEstimate, here and below. */
export function isPanelMarked({ dentCount, severity, needsPrice }) {
  return dentCount > 0 || severity !== 'none' || needsPrice;
}

/** Returns the severity to show, or `unpriced` while a missing price could still raise it. */
export function getDisplayedSeverity({ severity, needsPrice }) {
  return needsPrice && severity !== 'severe' ? 'unpriced' : severity;
}

/** Returns the panel's amount, or the words that stand in for it. */
export function describePanelPrice(summary, formatAmount = formatCents) {
  if (summary.needsPrice) return 'Needs a price';
  if (summary.included) {
    return summary.subtotalCents > 0
      ? `Included + ${formatAmount(summary.subtotalCents)}`
      : 'Included';
  }
  if (summary.leftOut && summary.subtotalCents === 0) return 'Left out';
  return formatAmount(summary.subtotalCents);
}

/** Returns the phrases for a panel's count, severity, price and repairability. */
export function listDamagePhrases(summary) {
  if (!isPanelMarked(summary)) return [SEVERITY_LABELS.none.toLowerCase()];
  return [
    formatCount(summary.dentCount, 'dent'),
    summary.severity !== 'none' && SEVERITY_LABELS[getDisplayedSeverity(summary)]?.toLowerCase(),
    describePanelPrice(summary),
    summary.notRepairable && 'not PDR-repairable',
  ].filter(Boolean);
}

/** Returns the spoken label of a panel: its name, count, severity and price, then its marks. */
export function describePanel(panelLabel, summary, photoCount) {
  const photoPhrases = photoCount > 0 ? [formatCount(photoCount, 'photo')] : [];
  return [panelLabel, ...listDamagePhrases(summary), ...photoPhrases].join(', ');
}
