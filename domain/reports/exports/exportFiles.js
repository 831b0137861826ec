import { sumField } from '../../invoices/ledger.js';
import { formatCsv } from './csv.js';
import { paymentsLayout } from './paymentsLayout.js';
import { quickBooksLayout } from './quickBooksLayout.js';
import { voidsLayout } from './voidsLayout.js';
import { xeroLayout } from './xeroLayout.js';

const INVOICE_LAYOUTS = { quickbooks: quickBooksLayout, xero: xeroLayout };
const INVOICES_PER_LOAD = 100;

/** Fills each file up to the layout's limits, and keeps the rows of one item together. */
function splitIntoFiles(items, { maxItemCount = Infinity, maxRowCount = Infinity }) {
  const files = [];
  for (const item of items) {
    let file = files[files.length - 1];
    if (
      !file ||
      file.items.length === maxItemCount ||
      file.rows.length + item.rows.length > maxRowCount
    ) {
      file = { items: [], rows: [] };
      files.push(file);
    }
    file.items.push(item);
    file.rows.push(...item.rows);
  }
  return files;
}

function buildFiles(content, layout, allItems) {
  return splitIntoFiles(allItems, layout).map(({ items, rows }, index, files) => {
    const part = files.length > 1 ? `-${index + 1}-of-${files.length}` : '';
    return {
      content,
      fileName: `${layout.fileName}${part}-${items[0].date}-to-${items[items.length - 1].date}.csv`,
      text: formatCsv(layout.columns, rows),
      keys: items.map(({ key }) => key),
      totalCents: sumField(items, 'cents'),
    };
  });
}

/** Loads the invoices in batches, so that only their CSV rows stay in memory. */
async function addInvoiceRows(items, layout, { settings, loadInvoices, onProgress }) {
  const itemsWithRows = [];
  for (let offset = 0; offset < items.length; offset += INVOICES_PER_LOAD) {
    const batch = items.slice(offset, offset + INVOICES_PER_LOAD);
    const invoices = await loadInvoices(batch.map(({ invoice }) => invoice.id));
    if (invoices.length !== batch.length) {
      throw new Error(`loadInvoices returned ${invoices.length} of ${batch.length} invoices`);
    }
    batch.forEach((item, index) =>
      itemsWithRows.push({ ...item, rows: layout.buildRows(invoices[index], settings) }),
    );
    onProgress?.(itemsWithRows.length / items.length);
  }
  return itemsWithRows;
}

/**
 * Turns the result of `planExport` into CSV files, each `{content, fileName, text, keys, totalCents}`,
 * where `content` is 'invoices', 'voids' or 'payments'.
 *
 * @param {(ids: string[]) => Promise<object[]>} options.loadInvoices Gives records in the order of `ids`.
 * @param {(fraction: number) => void} [options.onProgress]
 */
export async function createExportFiles({ format, items, voidItems }, options) {
  if (format === 'payments') {
    const itemsWithRows = items.map((item) => ({ ...item, rows: paymentsLayout.buildRows(item) }));
    return buildFiles('payments', paymentsLayout, itemsWithRows);
  }
  const layout = INVOICE_LAYOUTS[format];
  const invoices = await addInvoiceRows(items, layout, options);
  const voids = await addInvoiceRows(voidItems, voidsLayout, {
    loadInvoices: options.loadInvoices,
  });
  return [...buildFiles('invoices', layout, invoices), ...buildFiles('voids', voidsLayout, voids)];
}
