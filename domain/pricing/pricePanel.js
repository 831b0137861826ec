import { getRuleNameFromKey } from '../priceLists/ruleKeys.js';
import { describeDamage, describeOversizeDents } from './damageLabels.js';
import { createPanelLine, sumLineCents } from './lines.js';
import { priceDents } from './priceDents.js';
import { priceRiItems } from './riItems.js';
import { getSeverity } from './severity.js';
import { stackMarkups } from './stackMarkups.js';

const isUnpriced = (line) => line.cents === null;
const isPricedPerCar = (prices) => prices?.flatRate?.per === 'car';

function priceOversize({ panelKey, oversize }, prices) {
  const isCoveredByFlatRate = prices?.listType === 'flat' && prices.oversizeCents === 0;
  if (oversize === 0 || isCoveredByFlatRate) return [];
  const cents = prices ? oversize * prices.oversizeCents : null;
  return [createPanelLine(panelKey, 'oversize', describeOversizeDents(oversize), cents)];
}

function priceMarkups({ panelKey, markupKeys }, baseLines, prices) {
  if (markupKeys.length === 0 || baseLines.every(isUnpriced) || isPricedPerCar(prices)) return [];
  return stackMarkups(sumLineCents(baseLines), markupKeys, prices).map((markup) =>
    createPanelLine(panelKey, `markup:${markup.markupKey}`, markup.label, markup.cents),
  );
}

/** A markup or charge that was selected under another list needs a price; it is not dropped. */
function listUndefinedRuleLines(damage, prices) {
  if (!prices) return [];
  const createLines = (ruleType, selectedKeys, rules) =>
    selectedKeys
      .filter((key) => !rules.some((rule) => rule.key === key))
      .map((key) =>
        createPanelLine(damage.panelKey, `${ruleType}:${key}`, getRuleNameFromKey(key), null),
      );
  return [
    ...(damage.dentCount > 0 ? createLines('markup', damage.markupKeys, prices.markups) : []),
    ...createLines('charge', damage.chargeKeys, prices.charges),
  ];
}

/** Returns the lines for dents, oversize and markups, or the override that replaces them. */
function priceRepair(damage, prices, entryMode) {
  if (damage.overrideCents !== null) {
    const label = describeDamage(damage);
    return [createPanelLine(damage.panelKey, 'override', label, damage.overrideCents)];
  }
  const dentLines = priceDents(damage, prices, entryMode);
  const oversizeLines = priceOversize(damage, prices);
  const markedUpLines = prices?.markUpOversize ? [...dentLines, ...oversizeLines] : dentLines;
  return [
    ...markedUpLines,
    ...priceMarkups(damage, markedUpLines, prices),
    ...(prices?.markUpOversize ? [] : oversizeLines),
    ...listUndefinedRuleLines(damage, prices),
  ];
}

function priceRemoveAndInstall({ panelKey, riCents, riItems }) {
  return [
    ...(riCents > 0 ? [createPanelLine(panelKey, 'ri', 'R&I', riCents)] : []),
    ...priceRiItems(riItems, panelKey),
  ];
}

function leaveOutIfUnpriced(line) {
  return isUnpriced(line) ? { ...line, label: `${line.label} (not included)`, cents: 0 } : line;
}

function summarizePanel({ dentCount, notRepairable }, lines, { included, leftOut }) {
  const subtotalCents = sumLineCents(lines);
  return {
    subtotalCents,
    dentCount,
    severity: getSeverity({ subtotalCents, notRepairable, included }),
    needsPrice: lines.some(isUnpriced),
    included,
    notRepairable,
    leftOut,
  };
}

export const EMPTY_PANEL_SUMMARY = summarizePanel({ dentCount: 0, notRepairable: false }, [], {
  included: false,
  leftOut: false,
});

/**
 * Prices one element of collectDamage. Returns its `lines` and `summary`, plus two flags for
 * per-panel charges: `isBillable` (its charge was not removed) and `hasPricedRepair`.
 */
export function pricePanel(damage, prices, entryMode) {
  if (damage.notRepairable && damage.chargeRemoved) {
    const label = damage.dentCount > 0 ? `${describeDamage(damage)} (no charge)` : 'No charge';
    const lines = [createPanelLine(damage.panelKey, 'noCharge', label, 0)];
    const summary = summarizePanel(damage, lines, { included: false, leftOut: false });
    return { damage, lines, summary, isBillable: false, hasPricedRepair: false };
  }

  const repairLines = priceRepair(damage, prices, entryMode);
  const leftOut = damage.leftOut && repairLines.some(isUnpriced);
  const included = isPricedPerCar(prices) && damage.dentCount > 0 && damage.overrideCents === null;
  const lines = [
    ...(leftOut ? repairLines.map(leaveOutIfUnpriced) : repairLines),
    ...priceRemoveAndInstall(damage),
  ];
  return {
    damage,
    lines,
    summary: summarizePanel(damage, lines, { included, leftOut }),
    isBillable: true,
    hasPricedRepair: !repairLines.every(isUnpriced),
  };
}
