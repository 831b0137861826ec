import { describeBalance, sumInvoiceBalances } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { AmountRow } from '../../components/AmountRow.js';
import { CardRow } from '../../components/CardRow.js';
import { Text } from '../../components/Text.js';
import { selectAreInvoicesLoading } from '../../redux/invoices/invoiceSelectors.js';

/** A Card's row that sums the invoice index `rows`. */
export const BalanceSummary = memo(function BalanceSummary({ rows, today }) {
  const isLoading = useSelector(selectAreInvoicesLoading);
  if (isLoading) {
    return (
      <CardRow>
        <Text color="textMuted">The balance shows once every invoice has loaded.</Text>
      </CardRow>
    );
  }

  const { balanceCents, overdueCents, creditCents, owedCents } = sumInvoiceBalances(rows, today);
  const { label, cents } = describeBalance(balanceCents);
  return (
    <CardRow>
      <AmountRow
        variant="bodyStrong"
        amountVariant="title"
        label={label}
        amount={formatCents(cents)}
      />
      {overdueCents > 0 && (
        <AmountRow label="Overdue" amount={formatCents(overdueCents)} amountColor="danger" />
      )}
      {creditCents > 0 && owedCents > 0 && (
        <Text variant="secondary" color="textMuted">
          {`${formatCents(owedCents)} on open invoices, less ${formatCents(creditCents)} of credit`}
        </Text>
      )}
    </CardRow>
  );
});
