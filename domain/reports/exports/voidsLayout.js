import { formatCentsPlain } from '../../money/formatMoney.js';
import { formatCsvDate } from './csv.js';

function buildRows(invoice) {
  return [
    {
      Invoice: invoice.number,
      Customer: invoice.customer.name,
      'Invoice date': formatCsvDate(invoice.issueDate),
      'Void date': formatCsvDate(invoice.voidDate),
      Total: formatCentsPlain(invoice.totalCents),
      'Reissued as': invoice.reissuedAsNumber,
    },
  ];
}

/** The invoice formats cannot express a void, so this list is for the bookkeeper to enter by hand. */
export const voidsLayout = {
  fileName: 'Voided-invoices',
  columns: ['Invoice', 'Customer', 'Invoice date', 'Void date', 'Total', 'Reissued as'],
  buildRows,
};
