import { sumField } from '../money/sumField.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import { listItems } from '../sync/patch.js';
import { listActiveBillings } from './billings.js';

export const ALREADY_INVOICED_LINE_KEY = 'alreadyInvoiced';

/**
 * Says why an invoice made on a stale phone cannot bill `estimate`: 'duplicate' when another invoice
 * bills it already, 'changed' when an approval or invoice that it relied on is not in force.
 */
export function findBillingConflict(estimate, { billedInvoiceIds, approvalId }, invoiceId) {
  // After a server restore, a copy of the estimate can already list the invoice being issued.
  const activeIds = listActiveBillings(estimate)
    .map(({ id }) => id)
    .filter((id) => id !== invoiceId);
  if (activeIds.some((id) => !billedInvoiceIds.includes(id))) return 'duplicate';
  if (billedInvoiceIds.some((id) => !activeIds.includes(id))) return 'changed';
  const approval = estimate.approvals?.[approvalId];
  if (approvalId && (!approval || approval.withdrawnAt)) return 'changed';
  return null;
}

/** Builds one vehicle of an invoice: the approved lines, less what earlier invoices billed. */
export function buildInvoiceVehicle(
  estimate,
  { inputs, priced, supplementNumber },
  { details, billedInvoiceIds },
) {
  const billings = listItems(estimate.billings).filter(({ id }) => billedInvoiceIds.includes(id));
  const billedCents = sumField(billings, 'cents');
  const vehicle = {
    ...details,
    estimateId: estimate.id,
    estimateNumber: estimate.number,
    authorId: estimate.authorId,
    workType: estimate.workType,
    taxRatePct: inputs.taxRatePct ?? 0,
    lines: priced.lines,
    cents: priced.totalCents - billedCents,
    taxCents: priced.taxCents - sumField(billings, 'taxCents'),
  };
  if (billings.length === 0) return vehicle;

  if (vehicle.cents < 0 || vehicle.taxCents < 0) {
    const message = `${estimate.number} is now priced below its invoice. Void and reissue that invoice.`;
    throw new ChangeRefusedError('overbilled', message);
  }
  if (vehicle.cents + vehicle.taxCents === 0) {
    throw new ChangeRefusedError(
      'already_invoiced',
      `${estimate.number} is already invoiced in full`,
    );
  }
  const label = `Already invoiced on ${billings
    .map(({ number }) => number)
    .sort()
    .join(', ')}`;
  // The first invoice carries the deductible, and so does its reissue beside a supplement's invoice.
  const isSupplement = billings.some((billing) => !billing.isSupplement);
  return {
    ...vehicle,
    ...(isSupplement && { supplementNumber, deductibleCents: null }),
    lines: [
      ...priced.lines,
      { key: ALREADY_INVOICED_LINE_KEY, panelKey: null, label, cents: 0 - billedCents },
    ],
  };
}
