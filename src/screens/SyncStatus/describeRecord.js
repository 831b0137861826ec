import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';

const KIND_TITLES = {
  customer: 'Customer',
  estimate: 'Estimate',
  invoice: 'Invoice',
  invoiceExport: 'Accounting export',
  payEntry: 'Technician pay',
  payPlan: 'Pay percent',
  paySplit: 'Pay split',
  priceList: 'Price list',
  priceListVersion: 'Prices',
  riCatalogItem: 'R&I item',
  settings: 'Business details',
};

const CHANGE_LABELS = {
  edit: 'Your edits',
  restore: "This phone's copy",
  approveEstimate: 'Approval',
  reopenEstimate: 'Move back to draft',
  reassignEstimate: 'Hand-over',
  issueInvoice: 'Invoice',
  voidInvoice: 'Void',
  reversePayment: 'Payment reversal',
  writeOffBalance: 'Write-off',
  transferCredit: 'Credit transfer',
  correctPay: 'Pay correction',
};

/** Returns `{title, subtitle}` for the `{kind, summary}` of a pending or refused record. */
export function describeRecord({ kind, summary }) {
  const details = [summary.customerName ?? summary.name, formatVehicle(summary)];
  return {
    title: joinParts([KIND_TITLES[kind], summary.number, summary.deletedAt && '(deleted)'], ' '),
    subtitle: joinParts(details),
  };
}

export function describeRefusedChange({ type, changes: [change] }) {
  if (type !== 'recordPayment') return CHANGE_LABELS[type];
  const cents = change.payload.allocations.reduce((sum, allocation) => sum + allocation.cents, 0);
  return `Payment of ${formatCents(cents)}`;
}
