import { isDateInPeriod } from '../../dates/periods.js';
import { listLedgerEntries } from '../../invoices/ledger.js';
import { compareText } from '../../text/compareText.js';

/**
 * One invoice, void or ledger entry to export. `key` is what an `invoiceExport` record remembers.
 *
 * @typedef {{key: string, date: string, cents: number, invoice: object, entry?: object}} ExportItem
 */

export const EXPORT_FORMAT_LABELS = {
  quickbooks: 'QuickBooks',
  xero: 'Xero',
  payments: 'Payments',
};

function listInvoiceItems(invoiceRows, period) {
  return invoiceRows
    .filter(({ status, issueDate }) => status !== 'void' && isDateInPeriod(issueDate, period))
    .map((invoice) => ({
      key: invoice.id,
      date: invoice.issueDate,
      cents: invoice.totalCents,
      invoice,
    }));
}

function listLedgerItems(invoiceRows, period) {
  return invoiceRows.flatMap((invoice) =>
    listLedgerEntries(invoice)
      .filter(({ date }) => isDateInPeriod(date, period))
      .map((entry) => ({
        key: `${invoice.number}:${entry.id}`,
        date: entry.date,
        cents: entry.type === 'writeOff' ? 0 : entry.cents,
        invoice,
        entry,
      })),
  );
}

/** The books are wrong until a void is entered, so a new one is listed whatever the period. */
function listVoidItems(invoiceRows, period, exportedKeys) {
  return invoiceRows
    .filter(({ id, status }) => status === 'void' && exportedKeys.has(id))
    .map((invoice) => ({
      key: `${invoice.id}:void`,
      date: invoice.voidDate,
      cents: invoice.totalCents,
      invoice,
    }))
    .filter(
      ({ key, date, invoice }) =>
        !exportedKeys.has(key) ||
        isDateInPeriod(date, period) ||
        isDateInPeriod(invoice.issueDate, period),
    );
}

function compareItems(first, second) {
  return (
    compareText(first.date, second.date) ||
    compareText(first.invoice.createdAt, second.invoice.createdAt)
  );
}

/**
 * Chooses what an export holds, from index rows. Returns `items` and `voidItems` (invoices voided
 * after they were exported), oldest first, and how many items of the period were exported before.
 *
 * @param {string} parameters.format A key of EXPORT_FORMAT_LABELS. Each remembers its own exports.
 */
export function planExport({ format, period, includesExported, invoiceRows, exportRows }) {
  const exportedKeys = new Set(
    exportRows.filter((row) => row.format === format).flatMap((row) => row.exportedKeys),
  );
  const isIncluded = ({ key }) => includesExported || !exportedKeys.has(key);
  const isPayments = format === 'payments';
  const items = isPayments
    ? listLedgerItems(invoiceRows, period)
    : listInvoiceItems(invoiceRows, period);
  const voidItems = isPayments ? [] : listVoidItems(invoiceRows, period, exportedKeys);
  return {
    format,
    items: items.filter(isIncluded).sort(compareItems),
    voidItems: voidItems.filter(isIncluded).sort(compareItems),
    exportedCount: items.filter(({ key }) => exportedKeys.has(key)).length,
  };
}
