import { getOwedCents } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { FormMoneyField } from '../../components/form/FormMoneyField.js';
import { ScrollIntoView } from '../../components/scrolling/ScrollIntoView.js';
import { describeOutcome } from './describeOutcome.js';

/** One amount for each invoice of `allocations`, as a check's remittance lists them. */
export function InvoiceAmountFields({ form, rows, allocations, totalCents }) {
  return (
    <ScrollIntoView>
      <Card padded>
        {allocations.map(({ invoiceId, cents }) => {
          const row = rows.find(({ id }) => id === invoiceId);
          return (
            <FormMoneyField
              key={invoiceId}
              form={form}
              name={`centsByInvoiceId.${invoiceId}`}
              label={`Amount for ${row.number}`}
              hint={describeOutcome(getOwedCents(row) - cents)}
            />
          );
        })}
        <AmountRow variant="bodyStrong" label="Payment total" amount={formatCents(totalCents)} />
      </Card>
    </ScrollIntoView>
  );
}
