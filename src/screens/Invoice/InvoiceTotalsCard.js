import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { buildBalanceRows, isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import { formatTerms } from '@dentwright/domain/invoices/terms.js';
import { joinParts, labelValue } from '@dentwright/domain/text/textParts.js';
import { Card } from '../../components/Card.js';
import { CardRow } from '../../components/CardRow.js';
import { Column } from '../../components/Column.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Totals } from '../../components/Totals.js';
import { InvoiceChip } from '../Invoices/InvoiceChip.js';

function listTaxRows({ subtotalCents, taxCents }) {
  if (taxCents === 0) return [];
  return [
    { label: 'Subtotal', cents: subtotalCents },
    { label: 'Sales tax', cents: taxCents },
  ];
}

export function InvoiceTotalsCard({ invoice, today }) {
  const { issueDate, dueDate, termsDays, poNumber } = invoice;
  const { rows, total } = buildBalanceRows(invoice);
  const showsDueDate = termsDays > 0 && isInvoiceOpen(invoice);
  return (
    <Card role="group" aria-label="Invoice totals">
      <CardRow>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{`Issued ${formatDate(issueDate)}`}</Text>
          <InvoiceChip invoice={invoice} today={today} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {joinParts([
            formatTerms(termsDays),
            showsDueDate && `Due ${formatDate(dueDate)}`,
            labelValue('PO', poNumber),
          ])}
        </Text>
      </CardRow>
      <CardRow>
        <Column gap="xs">
          <Totals rows={[...listTaxRows(invoice), ...rows]} total={total} />
        </Column>
      </CardRow>
    </Card>
  );
}
