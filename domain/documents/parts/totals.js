import { formatCents } from '../../money/formatMoney.js';
import { html } from '../html.js';

const ROW_HEIGHT_PX = 20;
const GRAND_TOTAL_HEIGHT_PX = 40;

export function renderAmountRow({ label, cents }, className) {
  return html`<div class="pair ${className}">
    <dt>${label}</dt>
    <dd class="amount">${formatCents(cents)}</dd>
  </div>`;
}

/** Each of `rows`, and `total`, is `{label, cents}`. */
export function renderTotals({ rows, total }) {
  return html`<dl class="totals">
    ${rows.map((row) => renderAmountRow(row))} ${renderAmountRow(total, 'grand')}
  </dl>`;
}

export function measureTotalsHeightPx({ rows }) {
  return rows.length * ROW_HEIGHT_PX + GRAND_TOTAL_HEIGHT_PX;
}
