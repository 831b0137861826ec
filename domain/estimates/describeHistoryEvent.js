import {
  describeApprovalMethod,
  describeApprovalTitle,
  describeApprover,
} from '../approvals/describeApproval.js';
import { getPanelLabel } from '../panels/panels.js';
import { getTotalWithTaxCents } from '../pricing/totalWithTax.js';

function describeApproval({ approvalId }, estimate) {
  const approval = estimate.approvals[approvalId];
  const method = describeApprovalMethod(approval);
  return {
    title: describeApprovalTitle(approval),
    detail: approval.withdrawnAt ? `${method} · No longer in force` : method,
    cents: getTotalWithTaxCents(approval.priced),
  };
}

function describeDecline({ supplementNumber, ...approver }) {
  const subject = supplementNumber > 0 ? `Supplement ${supplementNumber} declined` : 'Declined';
  return { title: `${subject} by ${describeApprover(approver)}`, detail: 'Declined by link' };
}

function describeOverride({ panelKey, cents, reason }, estimate) {
  const panelLabel = getPanelLabel(panelKey, estimate.bodyStyle);
  if (cents === null) return { title: `${panelLabel} price override removed` };
  return { title: `${panelLabel} price overridden`, detail: reason, cents };
}

function describeInvoice({ invoiceId, invoiceNumber }, estimate) {
  const { cents, taxCents } = estimate.billings[invoiceId];
  return { title: 'Invoiced', detail: `Invoice ${invoiceNumber}`, cents: cents + taxCents };
}

function createInvoiceEventDescriber(title) {
  return ({ invoiceNumber }) => ({ title, detail: `Invoice ${invoiceNumber}` });
}

const DESCRIBERS_BY_TYPE = {
  created: () => ({ title: 'Created' }),
  approved: describeApproval,
  supplemented: describeApproval,
  declined: describeDecline,
  priceOverridden: describeOverride,
  reopened: () => ({ title: 'Moved back to draft' }),
  invoiced: describeInvoice,
  invoiceVoided: createInvoiceEventDescriber('Invoice voided'),
  paid: createInvoiceEventDescriber('Paid'),
  paymentReversed: createInvoiceEventDescriber('Payment reversed'),
  reassigned: ({ assigneeId }, estimate, getMemberName) => ({
    title: `Handed over to ${getMemberName(assigneeId)}`,
  }),
};

/** Returns `{title, detail?, cents?}` for an event of `listHistory`. `cents` includes tax. */
export function describeHistoryEvent(event, estimate, getMemberName) {
  return DESCRIBERS_BY_TYPE[event.type](event, estimate, getMemberName);
}
