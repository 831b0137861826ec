import { describeInvoiceState, getInvoiceState } from '@dentwright/domain/invoices/invoiceState.js';
import { Chip } from '../../components/Chip.js';

const STATE_TONES = { open: 'accent', overdue: 'danger', paid: 'strong', void: 'outline' };

/** `invoice` is a record or an index row. */
export function InvoiceChip({ invoice, today }) {
  return (
    <Chip
      label={describeInvoiceState(invoice, today)}
      tone={STATE_TONES[getInvoiceState(invoice, today)]}
    />
  );
}
