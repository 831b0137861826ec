import { describeLedgerEntry } from '../../invoices/describeLedgerEntry.js';
import { PAYMENT_METHOD_LABELS } from '../../invoices/ledger.js';
import { formatCentsPlain } from '../../money/formatMoney.js';
import { formatCsvDate } from './csv.js';

const TYPE_LABELS = {
  payment: 'Payment',
  reversal: 'Reversal',
  transfer: 'Credit moved',
  writeOff: 'Write-off',
};

/** Write-offs have a column of their own, so that Amount adds up to the money received. */
function buildRows({ invoice, entry }) {
  const amountColumn = entry.type === 'writeOff' ? 'Written off' : 'Amount';
  return [
    {
      Date: formatCsvDate(entry.date),
      Type: TYPE_LABELS[entry.type],
      Customer: invoice.customerName,
      Invoice: invoice.number,
      Method: PAYMENT_METHOD_LABELS[entry.method],
      Reference: entry.reference,
      [amountColumn]: formatCentsPlain(entry.cents),
      Note: entry.type === 'transfer' ? describeLedgerEntry(entry) : entry.reason,
      'Payment ID': entry.method && (entry.reversedId ?? entry.id),
    },
  ];
}

export const paymentsLayout = {
  fileName: 'Payments',
  columns: [
    'Date',
    'Type',
    'Customer',
    'Invoice',
    'Method',
    'Reference',
    'Amount',
    'Written off',
    'Note',
    'Payment ID',
  ],
  buildRows,
};
