import { formatTerms } from '../../invoices/terms.js';
import { formatCentsPlain } from '../../money/formatMoney.js';
import { labelValue } from '../../text/textParts.js';
import { formatCsvDate } from './csv.js';
import { listInvoiceLines } from './invoiceLines.js';

// The limit is 1,000 rows, of which one is left for the header.
const MAX_ROW_COUNT = 999;
const REPAIR_ITEM = 'Paintless dent repair';
const TAX_ITEM = 'Sales tax';

function buildRows(invoice) {
  const taxLines =
    invoice.taxCents > 0
      ? [{ item: TAX_ITEM, description: TAX_ITEM, cents: invoice.taxCents }]
      : [];
  const repairLines = listInvoiceLines(invoice, {
    allowsNegativeLines: false,
    maxLineCount: MAX_ROW_COUNT - taxLines.length,
  });
  const [issueDate, dueDate] = [invoice.issueDate, invoice.dueDate].map(formatCsvDate);
  return [...repairLines, ...taxLines].map(({ item = REPAIR_ITEM, description, cents }) => ({
    '*InvoiceNo': invoice.number,
    '*Customer': invoice.customer.name,
    '*InvoiceDate': issueDate,
    '*DueDate': dueDate,
    Terms: formatTerms(invoice.termsDays),
    Memo: labelValue('PO', invoice.poNumber),
    'Item(Product/Service)': item,
    ItemDescription: description,
    ItemQuantity: 1,
    ItemRate: formatCentsPlain(cents),
    '*ItemAmount': formatCentsPlain(cents),
  }));
}

export const quickBooksLayout = {
  fileName: 'QuickBooks-invoices',
  columns: [
    '*InvoiceNo',
    '*Customer',
    '*InvoiceDate',
    '*DueDate',
    'Terms',
    'Location',
    'Memo',
    'Item(Product/Service)',
    'ItemDescription',
    'ItemQuantity',
    'ItemRate',
    '*ItemAmount',
    'Service Date',
  ],
  maxItemCount: 100,
  maxRowCount: MAX_ROW_COUNT,
  buildRows,
};
