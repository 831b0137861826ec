import { compareLines } from '../../approvals/comparePrices.js';
import { formatDifference } from '../../money/formatMoney.js';
import { getPanelLabel } from '../../panels/panels.js';
import { getTotalWithTaxCents } from '../../pricing/totalWithTax.js';
import { joinParts } from '../../text/textParts.js';
import { html } from '../html.js';
import { countTextLines } from '../pageMetrics.js';
import { buildTotals, formatLineAmount } from './priceBreakdown.js';

const COLUMNS = [
  { label: 'Repair' },
  { label: 'Approved', isAmount: true },
  { label: 'Now', isAmount: true },
  { label: 'Difference', isAmount: true },
];
const LABEL_WIDTH_PX = 270;
const NO_AMOUNT = '—';

export function describeLineChange({ approved, current }) {
  if (!approved) return '(added)';
  if (!current) return '(removed)';
  return approved.label === current.label ? null : `(was ${approved.label})`;
}

function buildRow(line, bodyStyle) {
  const { panelKey, label, approved, current, differenceCents, isChanged } = line;
  const panelLabel = panelKey && getPanelLabel(panelKey, bodyStyle);
  const change = describeLineChange(line);
  return {
    markup: html`<tr class="${isChanged ? 'changed' : 'unchanged compact'}">
      <td>
        ${panelLabel && html`<strong>${panelLabel}</strong> ·`} ${label}
        <span class="muted">${change}</span>
      </td>
      <td class="amount">${approved ? formatLineAmount(approved) : NO_AMOUNT}</td>
      <td class="amount">${current ? formatLineAmount(current) : NO_AMOUNT}</td>
      <td class="amount difference">
        ${differenceCents === 0 ? NO_AMOUNT : formatDifference(differenceCents)}
      </td>
    </tr>`,
    isCompact: !isChanged,
    lineCount: countTextLines(joinParts([panelLabel, label, change], ' '), LABEL_WIDTH_PX),
  };
}

/** Treats sales tax as a line, so that the Difference column adds up to the amount requested. */
function includeTaxLine({ inputs, priced }) {
  if (priced.taxCents === 0) return priced;
  const label = `Sales tax ${inputs.taxRatePct}%`;
  return {
    lines: [...priced.lines, { key: 'tax', panelKey: null, label, cents: priced.taxCents }],
  };
}

/** Compares a supplement with its baseline as `compareLines` does, sales tax included. */
export function listSupplementLines(version) {
  return compareLines(includeTaxLine(version.baseline), includeTaxLine(version));
}

/** Returns the `columns` and `rows` of a supplement: the changed lines, then the unchanged. */
export function buildSupplementTable(version) {
  const lines = listSupplementLines(version);
  const rows = [
    ...lines.filter((line) => line.isChanged),
    ...lines.filter((line) => !line.isChanged),
  ].map((line) => buildRow(line, version.inputs.bodyStyle));
  return { className: 'comparison', columns: COLUMNS, rows };
}

export function getSupplementCents({ priced, baseline }) {
  return getTotalWithTaxCents(priced) - getTotalWithTaxCents(baseline.priced);
}

export function buildSupplementTotals(version) {
  return {
    rows: [
      { label: 'Approved before', cents: getTotalWithTaxCents(version.baseline.priced) },
      { label: `Supplement ${version.supplementNumber}`, cents: getSupplementCents(version) },
    ],
    total: buildTotals(version).total,
  };
}
