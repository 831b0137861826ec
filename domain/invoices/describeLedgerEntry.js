import { joinParts } from '../text/textParts.js';
import { PAYMENT_METHOD_LABELS } from './ledger.js';

/** Returns text such as "Check 1042". */
function describePaymentMethod({ method, reference }) {
  return joinParts([PAYMENT_METHOD_LABELS[method], reference], ' ');
}

const DESCRIBERS_BY_TYPE = {
  payment: (entry) => `Payment · ${describePaymentMethod(entry)}`,
  reversal: (entry) => `Payment reversed · ${describePaymentMethod(entry)}`,
  writeOff: ({ cents }) => (cents > 0 ? 'Written off' : 'Write-off undone'),
  transfer: ({ cents, otherInvoiceNumber }) =>
    `${cents > 0 ? 'Credit from' : 'Credit moved to'} ${otherInvoiceNumber}`,
};

/** The result is printed for customers, so it leaves out the entry's internal `reason`. */
export function describeLedgerEntry(entry) {
  return DESCRIBERS_BY_TYPE[entry.type](entry);
}
