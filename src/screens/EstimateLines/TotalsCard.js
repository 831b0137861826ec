import { buildTotals } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';

export function TotalRow({ version }) {
  const { label, cents } = buildTotals(version).total;
  return (
    <AmountRow
      variant="bodyStrong"
      amountVariant="display"
      label={label}
      amount={formatCents(cents)}
    />
  );
}

export function TotalsCard({ version }) {
  return (
    <Card padded>
      {buildTotals(version).rows.map(({ label, cents }) => (
        <AmountRow key={label} label={label} amount={formatCents(cents)} />
      ))}
      <TotalRow version={version} />
    </Card>
  );
}
