import { updateEstimateStatus } from '../estimates/updateEstimateStatus.js';
import { listActiveBillings } from '../invoices/billings.js';
import { markInvoiceVoid, releaseEstimates } from '../invoices/voidInvoice.js';
import { SERVER_ACTOR } from './audience.js';
import { createCommandContext } from './commandContext.js';

/** An invoice issued since the restore is the second one if the copy brings back an earlier one. */
async function voidDuplicateInvoices(context, previous, copy) {
  const bringsBackBilling = listActiveBillings(copy).some(({ id }) => !previous.billings?.[id]);
  if (!bringsBackBilling) return;
  const duplicateIds = listActiveBillings(previous)
    .map(({ id }) => id)
    .filter((id) => !copy.billings[id]);
  for (const invoice of await context.findRecords('invoice', duplicateIds)) {
    await markInvoiceVoid(context, invoice, {
      voidDate: invoice.issueDate,
      voidCause: 'duplicate',
      conflictEstimateIds: [copy.id],
    });
  }
}

async function reconcileEstimate(context, previous, copy) {
  const billingIds = listActiveBillings(copy).map(({ id }) => id);
  for (const invoice of await context.findRecords('invoice', billingIds)) {
    if (invoice.voidCause === 'owner') await releaseEstimates(context, invoice);
  }
  if (previous) await voidDuplicateInvoices(context, previous, copy);
  const estimate = await context.findRecord('estimate', copy.id);
  for (const { approvalId } of listActiveBillings(estimate)) {
    if (!estimate.approvals[approvalId].withdrawnAt) continue;
    context.patchRecord('estimate', copy.id, {
      approvals: { [approvalId]: { withdrawnAt: null } },
    });
  }
  updateEstimateStatus(context, estimate);
}

/** A phone that lost its reply issues the invoice again, possibly with the other outcome. */
async function reconcileInvoice(context, previous, copy) {
  const invoice = await context.findRecord('invoice', copy.id);
  if (invoice.status === previous?.status) return;
  if (copy.voidCause === 'owner') {
    await releaseEstimates(context, invoice);
  } else if (previous?.status === 'void') {
    context.patchRecord('invoice', copy.id, { voidDate: null, voidCause: null });
  } else if (previous?.status === 'issued') {
    await markInvoiceVoid(context, invoice, { voidDate: copy.voidDate });
  }
}

/**
 * A restored server accepts commands before every phone has offered its copies. Returns the effects
 * that make a record obey the status and billing rules again after `copy` was merged into `previous`.
 */
export async function reconcileRestoredCopy({ change, previous, copy, getRecords }) {
  const context = createCommandContext({ actor: SERVER_ACTOR, change, getRecords });
  if (copy.kind === 'estimate') await reconcileEstimate(context, previous, copy);
  if (copy.kind === 'invoice') await reconcileInvoice(context, previous, copy);
  return context.listEffects();
}
