import { buildReopenPayload } from '../approvals/approvals.js';
import { applyPatch } from '../sync/patch.js';
import { listActiveBillings } from './billings.js';
import { buildInvoicePayload } from './invoicePayload.js';

/**
 * Builds the payload of `voidInvoice` for Void and reissue. The reopened estimate, if any, goes back
 * to draft, and the other vehicles go onto a new invoice at their latest approval.
 *
 * @param {object[]} parameters.estimates The estimates on `invoice`, in its order.
 * @param {string[]} [parameters.repricedEstimateIds] These are approved and billed as they are now.
 * @param {() => Promise<{invoiceId: string, number: string}>} parameters.issueInvoiceIdentity Called
 *   only if a vehicle remains, so that no number is wasted.
 * @param {object} [parameters.reissueOptions] `customer`, `termsDays` or `poNumber` for the new
 *   invoice, in place of those of `invoice`.
 */
export async function buildVoidAndReissuePayload({
  invoice,
  estimates,
  settings,
  date,
  reason = '',
  reopenEstimateId,
  repricedEstimateIds = [],
  issueInvoiceIdentity,
  reissueOptions,
}) {
  const payload = { invoiceId: invoice.id, date, reason };
  const reopened = estimates.find(({ id }) => id === reopenEstimateId);
  // An estimate with a supplement's invoice too is reopened when its last invoice is voided.
  if (reopened && listActiveBillings(reopened).length <= 1)
    payload.reopen = buildReopenPayload(reopened);

  const remaining = estimates.filter((estimate) => estimate !== reopened);
  if (remaining.length === 0) return payload;
  payload.reissue = buildInvoicePayload({
    ...(await issueInvoiceIdentity()),
    issueDate: date,
    estimates: remaining.map((estimate) =>
      applyPatch(estimate, { billings: { [invoice.id]: { voided: true } } }),
    ),
    settings,
    customer: { ...invoice.customer, id: invoice.customerId },
    termsDays: invoice.termsDays,
    poNumber: invoice.poNumber,
    reissueOfId: invoice.id,
    currentPriceEstimateIds: repricedEstimateIds,
    ...reissueOptions,
  });
  return payload;
}
