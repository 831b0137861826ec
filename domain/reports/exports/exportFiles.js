import { sumField } from '../../money/sumField.js';
import { formatCsv } from './csv.js';
import { paymentsLayout } from './paymentsLayout.js';
import { quickBooksLayout } from './quickBooksLayout.js';
import { voidsLayout } from './voidsLayout.js';
import { xeroLayout } from './xeroLayout.js';

const INVOICE_LAYOUTS = { quickbooks: quickBooksLayout, xero: xeroLayout };
const ITEMS_PER_BATCH = 100;
const CSV_NEWLINE = '\r\n';

const createEmptyFile = () => ({ items: [], texts: [], rowCount: 0 });

function isFull(file, addedRowCount, { maxItemCount = Infinity, maxRowCount = Infinity }) {
  return file.items.length === maxItemCount || file.rowCount + addedRowCount > maxRowCount;
}

/**
 * Fills each file up to the layout's limits, and keeps the rows of one item together. Rows become
 * text batch by batch, so that no step holds all of them or blocks the screen for long.
 */
async function splitIntoFiles(items, layout, { loadRows, onProgress }) {
  const files = [];
  let file = createEmptyFile();
  function closeFile() {
    if (file.items.length === 0) return;
    files.push({ items: file.items, text: file.texts.join(CSV_NEWLINE) });
    file = createEmptyFile();
  }

  for (let offset = 0; offset < items.length; offset += ITEMS_PER_BATCH) {
    const batch = items.slice(offset, offset + ITEMS_PER_BATCH);
    for (const [index, rows] of (await loadRows(batch)).entries()) {
      if (isFull(file, rows.length, layout)) closeFile();
      file.texts.push(formatCsv(layout.columns, rows, { header: file.items.length === 0 }));
      file.items.push(batch[index]);
      file.rowCount += rows.length;
    }
    onProgress?.((offset + batch.length) / items.length);
  }
  closeFile();
  return files;
}

/** `options.loadRows(items)` resolves with the CSV rows of each item. */
async function buildFiles(content, layout, allItems, options) {
  const files = await splitIntoFiles(allItems, layout, options);
  return files.map(({ items, text }, index) => {
    const part = files.length > 1 ? `-${index + 1}-of-${files.length}` : '';
    return {
      content,
      fileName: `${layout.fileName}${part}-${items[0].date}-to-${items[items.length - 1].date}.csv`,
      text,
      keys: items.map(({ key }) => key),
      totalCents: sumField(items, 'cents'),
    };
  });
}

function buildInvoiceFiles(content, layout, items, { settings, loadInvoices, onProgress }) {
  async function loadRows(batch) {
    const invoices = await loadInvoices(batch.map(({ invoice }) => invoice.id));
    if (invoices.length !== batch.length) {
      throw new Error(`loadInvoices returned ${invoices.length} of ${batch.length} invoices`);
    }
    return invoices.map((invoice) => layout.buildRows(invoice, settings));
  }
  return buildFiles(content, layout, items, { loadRows, onProgress });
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
    const loadRows = (batch) => batch.map((item) => paymentsLayout.buildRows(item));
    return buildFiles('payments', paymentsLayout, items, { loadRows });
  }
  const { loadInvoices } = options;
  return [
    ...(await buildInvoiceFiles('invoices', INVOICE_LAYOUTS[format], items, options)),
    ...(await buildInvoiceFiles('voids', voidsLayout, voidItems, { loadInvoices })),
  ];
}
