import { sumField } from '../money/sumField.js';
import { compareText } from '../text/compareText.js';
import { joinParts, labelValue } from '../text/textParts.js';
import { describeLedgerEntry } from './describeLedgerEntry.js';
import { listLedgerEntries } from './ledger.js';

/** Lists what changed an invoice's balance. Positive `cents` raise what the customer owes. */
function listBalanceChanges(invoice) {
  const { issueDate, voidDate, totalCents, poNumber } = invoice;
  const description = joinParts(['Invoice', labelValue('PO', poNumber)]);
  const changes = [
    { type: 'invoice', date: issueDate, cents: totalCents, description },
    ...listLedgerEntries(invoice).map((entry) => ({
      type: entry.type,
      date: entry.date,
      cents: -entry.cents,
      description: describeLedgerEntry(entry),
      otherInvoiceId: entry.otherInvoiceId,
    })),
  ];
  if (invoice.status === 'void') {
    changes.push({
      type: 'void',
      date: voidDate,
      cents: -totalCents,
      description: 'Invoice voided',
    });
  }
  return changes.map((change) => ({
    ...change,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
  }));
}

/**
 * Computes a statement from the index rows of one customer's invoices. `startDate` and `endDate`
 * are business dates, both included.
 *
 * - `activity`: `{type, date, description, invoiceId, invoiceNumber, cents, balanceCents}` in date
 *   order, with a running balance. `type` is invoice, void or a ledger entry's. Credit that moves
 *   between two of `invoiceRows` changes nothing and is left out.
 * - `openingBalanceCents + invoicedCents - paidCents - writtenOffCents = closingBalanceCents`, where
 *   `invoicedCents` is net of voids, and `paidCents` of reversals.
 * - `openInvoices`: the rows with a balance or credit on `endDate`, each with that `balanceCents`.
 */
export function buildStatement(invoiceRows, { startDate, endDate }) {
  const invoiceIds = new Set(invoiceRows.map(({ id }) => id));
  const histories = [...invoiceRows]
    .sort((first, second) => compareText(first.createdAt, second.createdAt))
    .map((row) => ({
      row,
      changes: listBalanceChanges(row).filter(({ date }) => date <= endDate),
    }));
  const changes = histories
    .flatMap((history) => history.changes)
    .filter(({ otherInvoiceId }) => !invoiceIds.has(otherInvoiceId));
  const openingBalanceCents = sumField(
    changes.filter(({ date }) => date < startDate),
    'cents',
  );

  let balanceCents = openingBalanceCents;
  const activity = changes
    .filter(({ date }) => date >= startDate)
    .sort((first, second) => compareText(first.date, second.date))
    .map((change) => {
      balanceCents += change.cents;
      return { ...change, balanceCents };
    });
  const sumTypes = (...types) =>
    sumField(
      activity.filter(({ type }) => types.includes(type)),
      'cents',
    );

  return {
    startDate,
    endDate,
    openingBalanceCents,
    activity,
    invoicedCents: sumTypes('invoice', 'void'),
    paidCents: 0 - sumTypes('payment', 'reversal', 'transfer'),
    writtenOffCents: 0 - sumTypes('writeOff'),
    closingBalanceCents: balanceCents,
    openInvoices: histories
      .map((history) => ({ ...history.row, balanceCents: sumField(history.changes, 'cents') }))
      .filter((row) => row.balanceCents !== 0),
  };
}

/** Returns the `{label, cents}` rows that add up to a statement's closing balance. */
export function listStatementTotals({
  openingBalanceCents,
  invoicedCents,
  paidCents,
  writtenOffCents,
}) {
  return [
    { label: 'Opening balance', cents: openingBalanceCents },
    { label: 'Invoiced', cents: invoicedCents },
    { label: 'Paid', cents: -paidCents },
    ...(writtenOffCents === 0 ? [] : [{ label: 'Written off', cents: -writtenOffCents }]),
  ];
}
