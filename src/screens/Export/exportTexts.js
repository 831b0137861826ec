import { formatCount } from '@dentwright/domain/text/formatCount.js';

const NOUNS_BY_CONTENT = {
  invoices: ['invoice'],
  voids: ['voided invoice'],
  payments: ['entry', 'entries'],
};

export const IMPORT_INSTRUCTIONS = {
  quickbooks:
    'Import as invoices in QuickBooks Online, with dates as MM/DD/YYYY. Sales tax is a line of its own.',
  xero: 'Import as sales invoices in Xero, with prices as tax exclusive and dates as MM/DD/YYYY.',
  payments: 'Payments, reversals, moved credit and write-offs, with a row for each invoice.',
};

/** `content` is that of an export file. Returns text such as "12 invoices". */
export function describeItemCount(content, count) {
  return formatCount(count, ...NOUNS_BY_CONTENT[content]);
}
