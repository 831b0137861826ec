import { z } from 'zod';
import { reopenEstimate, reopenPayloadSchema } from '../approvals/reopenEstimate.js';
import { buildHistoryPatch } from '../estimates/history.js';
import { updateEstimateStatus } from '../estimates/updateEstimateStatus.js';
import { postPayChanges } from '../pay/postPayChanges.js';
import { assertOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import { dateSchema, idSchema, nameSchema } from '../validation/fieldSchemas.js';
import { listActiveBillings } from './billings.js';
import { invoicePayloadSchema } from './invoicePayload.js';
import { issueInvoice } from './issueInvoice.js';
import { getInvoiceBalance } from './ledger.js';
import { appendLedgerEntry } from './ledgerWrites.js';

/** A void invoice owes nothing, so a write-off left on it would read as the customer's credit. */
function cancelWriteOffs(context, invoice, date) {
  const { writtenOffCents } = getInvoiceBalance(invoice);
  if (writtenOffCents === 0) return;
  const entry = { type: 'writeOff', date, cents: -writtenOffCents, reason: 'Invoice voided' };
  appendLedgerEntry(context, invoice, context.changeId, entry);
}

export async function releaseEstimates(context, invoice) {
  const estimateIds = invoice.vehicles.map(({ estimateId }) => estimateId);
  const details = { invoiceId: invoice.id, invoiceNumber: invoice.number };
  for (const estimate of await context.findRecords('estimate', estimateIds)) {
    if (!listActiveBillings(estimate).some(({ id }) => id === invoice.id)) continue;
    const released = context.patchRecord('estimate', estimate.id, {
      billings: { [invoice.id]: { voided: true } },
      history: buildHistoryPatch(context, estimate, 'invoiceVoided', details),
    });
    updateEstimateStatus(context, released);
  }
}

/** Makes an invoice void, takes back its pay and releases its estimates. */
export async function markInvoiceVoid(context, invoice, voidFields) {
  const date = voidFields.voidDate;
  cancelWriteOffs(context, invoice, date);
  const voided = context.patchRecord('invoice', invoice.id, { status: 'void', ...voidFields });
  await postPayChanges(context, voided, context.changeId, { type: 'void', date });
  await releaseEstimates(context, voided);
}

/** Voids an invoice and, in the same step, optionally reopens one estimate and reissues. */
async function voidInvoice(context, { invoiceId, date, reason, reopen, reissue }) {
  const invoice = await context.getVisibleRecord('invoice', invoiceId);
  assertOwner(context.actor, 'void an invoice');
  if (invoice.status === 'void' && !reissue) {
    throw new ChangeRefusedError('already_void', `Invoice ${invoice.number} is already void`);
  }
  if (invoice.status !== 'void') {
    const voidDate = date > invoice.issueDate ? date : invoice.issueDate;
    await markInvoiceVoid(context, invoice, { voidDate, voidCause: 'owner', voidReason: reason });
    if (reopen) await reopenEstimate(context, reopen);
  }
  // When another phone reissued first, this reissue is kept as a void duplicate.
  if (reissue) await issueInvoice(context, { ...reissue, reissueOfId: invoiceId });
}

export const voidInvoiceCommand = {
  payloadSchema: z.strictObject({
    invoiceId: idSchema,
    date: dateSchema,
    reason: nameSchema,
    reopen: reopenPayloadSchema.optional(),
    reissue: invoicePayloadSchema.optional(),
  }),
  execute: voidInvoice,
};
