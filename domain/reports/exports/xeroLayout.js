import { z } from 'zod';
import { formatCentsPlain } from '../../money/formatMoney.js';
import { createRequiredNameSchema } from '../../validation/fieldSchemas.js';
import { formatCsvDate } from './csv.js';
import { listInvoiceLines } from './invoiceLines.js';

// The limit is 500 rows, of which one is left for the header.
const MAX_ROW_COUNT = 499;

export const xeroSettingsSchema = z.object({
  xeroAccountCode: createRequiredNameSchema('Enter the code of your sales account in Xero'),
  xeroTaxType: createRequiredNameSchema('Enter the name of your tax rate in Xero'),
});

function buildRows(invoice, { xeroAccountCode, xeroTaxType }) {
  const lines = listInvoiceLines(invoice, {
    allowsNegativeLines: true,
    maxLineCount: MAX_ROW_COUNT,
  });
  return lines.map(({ description, cents, taxCents }) => ({
    '*ContactName': invoice.customer.name,
    '*InvoiceNumber': invoice.number,
    '*InvoiceDate': formatCsvDate(invoice.issueDate),
    '*DueDate': formatCsvDate(invoice.dueDate),
    '*Description': description,
    '*Quantity': 1,
    '*UnitAmount': formatCentsPlain(cents),
    '*AccountCode': xeroAccountCode,
    '*TaxType': xeroTaxType,
    Reference: invoice.poNumber,
    TaxAmount: formatCentsPlain(taxCents),
  }));
}

export const xeroLayout = {
  fileName: 'Xero-invoices',
  columns: [
    '*ContactName',
    '*InvoiceNumber',
    '*InvoiceDate',
    '*DueDate',
    '*Description',
    '*Quantity',
    '*UnitAmount',
    '*AccountCode',
    '*TaxType',
    'Reference',
    'TaxAmount',
  ],
  maxRowCount: MAX_ROW_COUNT,
  buildRows,
};
