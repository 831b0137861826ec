import {
  describeApprovalMethod,
  describeApprover,
  describeAuthorization,
} from '../../approvals/describeApproval.js';
import { formatTimestamp } from '../../dates/formatDate.js';
import { formatCents } from '../../money/formatMoney.js';
import { getTotalWithTaxCents } from '../../pricing/totalWithTax.js';
import { html } from '../html.js';

function renderSignature({ path, width, height }) {
  return html`<svg
    class="signature"
    viewBox="0 0 ${width} ${height}"
    preserveAspectRatio="xMinYMax meet"
    role="img"
    aria-label="Signature"
  >
    <path d="${path}" fill="currentColor" />
  </svg>`;
}

function renderApproval(approval, timeZone) {
  const amount = formatCents(getTotalWithTaxCents(approval.priced));
  return html`<div class="approval">
    ${approval.signature && renderSignature(approval.signature)}
    <p><strong>${amount} approved by ${describeApprover(approval)}</strong></p>
    <p class="muted">
      ${describeApprovalMethod(approval)} · ${formatTimestamp(approval.approvedAt, timeZone)}
    </p>
    ${!approval.isExact && html`<p class="muted">Details have changed since; the price has not.</p>`}
  </div>`;
}

export function renderApprovals({ inputs, approvals }, { timeZone }) {
  if (approvals.length === 0) return null;
  return html`<section class="block">
    <h2>Approval of ${inputs.number}</h2>
    <div class="approvals">${approvals.map((approval) => renderApproval(approval, timeZone))}</div>
  </section>`;
}

/** Lines for signing on paper. An approved or incomplete estimate has nothing to sign. */
export function renderSignatureLines({ inputs, approvals, priced }, { businessName }) {
  if (approvals.length > 0 || priced.unpricedCount > 0) return null;
  return html`<section class="block">
    <h2>Authorization for ${inputs.number}</h2>
    <p>${describeAuthorization({ businessName, amountCents: getTotalWithTaxCents(priced) })}</p>
    <div class="signature-lines">
      <p>Signature</p>
      <p>Date</p>
    </div>
  </section>`;
}
