import { approveEstimate, priceInputs } from '../approvals/approveEstimate.js';
import { addDaysToDate } from '../dates/businessDate.js';
import { buildHistoryPatch } from '../estimates/history.js';
import { updateEstimateStatus } from '../estimates/updateEstimateStatus.js';
import { sumField } from '../money/sumField.js';
import { createPayEntries } from '../pay/createPayEntries.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import { listItems } from '../sync/patch.js';
import { canSeeRecord } from '../sync/recordKinds.js';
import { invoicePayloadSchema } from './invoicePayload.js';
import { buildInvoiceVehicle, findBillingConflict } from './invoiceVehicle.js';
import { getInvoiceBalance } from './ledger.js';
import { haveSameCustomer, moveCredit } from './ledgerWrites.js';
import { isInvoicePoRequired } from './terms.js';

function getApproval(estimate, approvalId) {
  const approval = listItems(estimate.approvals).find(({ id }) => id === approvalId);
  if (!approval) throw new ChangeRefusedError('not_approved', `${estimate.number} is not approved`);
  return approval;
}

function buildInvoiceFields(context, { invoiceId, ...payload }, vehicles) {
  const subtotalCents = sumField(vehicles, 'cents');
  const taxCents = sumField(vehicles, 'taxCents');
  return {
    ...payload,
    authorId: context.actor.userId,
    dueDate: addDaysToDate(payload.issueDate, payload.termsDays),
    vehicles,
    subtotalCents,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}

async function listConflicts(context, payload) {
  const conflicts = [];
  for (const vehiclePayload of payload.vehicles) {
    const estimate = await context.getVisibleRecord('estimate', vehiclePayload.estimateId);
    const cause = findBillingConflict(estimate, vehiclePayload, payload.invoiceId);
    if (cause) conflicts.push({ estimateId: estimate.id, cause });
  }
  return conflicts;
}

/**
 * Finds what a void invoice's vehicle was billed at. Of an approval that the server refused, only
 * the phone's total is known. That can be taken on trust, since nothing is owed on a void invoice.
 */
async function resolveVoidApproval(context, estimate, { approval, approvalId, approvedTotal }) {
  if (approval) {
    const { inputs } = approval;
    return { inputs, priced: await priceInputs(context, inputs), supplementNumber: null };
  }
  if (estimate.approvals?.[approvalId] || !approvedTotal) return getApproval(estimate, approvalId);

  const { totalCents, taxCents, taxRatePct } = approvedTotal;
  const lines = [{ key: 'repair', panelKey: null, label: 'Dent repair', cents: totalCents }];
  return {
    inputs: { taxRatePct },
    priced: { lines, totalCents, taxCents },
    supplementNumber: null,
  };
}

/** The customer may hold this invoice already, so its number and any payment on it are kept. */
async function recordVoidInvoice(context, payload, conflicts) {
  const vehicles = [];
  for (const vehiclePayload of payload.vehicles) {
    const estimate = await context.findRecord('estimate', vehiclePayload.estimateId);
    const approval = await resolveVoidApproval(context, estimate, vehiclePayload);
    vehicles.push(buildInvoiceVehicle(estimate, approval, vehiclePayload));
  }
  context.patchRecord('invoice', payload.invoiceId, {
    ...buildInvoiceFields(context, payload, vehicles),
    status: 'void',
    voidDate: payload.issueDate,
    voidCause: conflicts.some(({ cause }) => cause === 'duplicate') ? 'duplicate' : 'changed',
    conflictEstimateIds: conflicts.map(({ estimateId }) => estimateId),
  });
}

async function billEstimate(context, { invoiceId, number }, vehiclePayload) {
  if (vehiclePayload.approval) {
    await approveEstimate(context, vehiclePayload.approval, { isBilled: true });
  }
  const estimate = await context.findRecord('estimate', vehiclePayload.estimateId);
  const approvalId = vehiclePayload.approvalId ?? context.changeId;
  const vehicle = buildInvoiceVehicle(estimate, getApproval(estimate, approvalId), vehiclePayload);
  const { cents, taxCents } = vehicle;
  const isSupplement = 'supplementNumber' in vehicle;
  const sequence = Object.keys(estimate.billings ?? {}).length + 1;
  const billed = context.patchRecord('estimate', estimate.id, {
    billings: { [invoiceId]: { number, approvalId, cents, taxCents, isSupplement, sequence } },
    history: buildHistoryPatch(context, estimate, 'invoiced', {
      invoiceId,
      invoiceNumber: number,
      cents,
    }),
  });
  updateEstimateStatus(context, billed);
  return vehicle;
}

/**
 * Lists the void invoices that `invoice` replaces: the named one, and those of its vehicles. Only
 * the owner replaces one that spans authors, since its credit includes payment for colleagues' work.
 */
async function listReplacedInvoices(context, invoice, estimates) {
  const voidIds = estimates
    .flatMap((estimate) => listItems(estimate.billings))
    .filter((billing) => billing.voided)
    .map(({ id }) => id);
  const earlierInvoices = await context.findRecords('invoice', voidIds);
  const candidates = new Set(
    earlierInvoices.filter(
      (earlier) => canSeeRecord(context.actor, earlier) && haveSameCustomer(earlier, invoice),
    ),
  );
  if (invoice.reissueOfId)
    candidates.add(await context.getVisibleRecord('invoice', invoice.reissueOfId));
  return [...candidates].filter(({ status, reissuedAsId }) => status === 'void' && !reissuedAsId);
}

export async function issueInvoice(context, payload) {
  const { invoiceId, issueDate } = payload;
  if (await context.findRecord('invoice', invoiceId)) {
    // After a server restore, the command can arrive behind a copy of the invoice that it made.
    await context.getVisibleRecord('invoice', invoiceId);
    return;
  }
  const estimateIds = payload.vehicles.map(({ estimateId }) => estimateId);
  const estimates = await context.findRecords('estimate', estimateIds);
  const conflicts = await listConflicts(context, payload);
  if (conflicts.length > 0) {
    await recordVoidInvoice(context, payload, conflicts);
    return;
  }

  const vehicles = [];
  for (const vehiclePayload of payload.vehicles) {
    vehicles.push(await billEstimate(context, payload, vehiclePayload));
  }
  const invoice = context.patchRecord('invoice', invoiceId, {
    ...buildInvoiceFields(context, payload, vehicles),
    status: 'issued',
  });
  await createPayEntries(context, invoice);

  for (const replaced of await listReplacedInvoices(context, invoice, estimates)) {
    context.patchRecord('invoice', replaced.id, {
      reissuedAsId: invoiceId,
      reissuedAsNumber: invoice.number,
    });
    const cents = getInvoiceBalance(replaced).paidCents;
    if (cents > 0) {
      await moveCredit(context, {
        fromInvoiceId: replaced.id,
        toInvoiceId: invoiceId,
        cents,
        date: issueDate,
      });
    }
  }
}

/**
 * `customer` is the issuer's copy, so an invoice issued offline before the customer needed a PO
 * still syncs. The reissue of `voidInvoice` is not checked, since it can replace such an invoice.
 */
function hasRequiredPo({ customer, poNumber, vehicles }) {
  const vehicleDetails = vehicles.map(({ details }) => details);
  return poNumber.trim() !== '' || !isInvoicePoRequired(customer, vehicleDetails);
}

export const issueInvoiceCommand = {
  payloadSchema: invoicePayloadSchema.refine(hasRequiredPo, {
    path: ['poNumber'],
    message: 'This customer needs a PO number',
  }),
  execute: issueInvoice,
};
