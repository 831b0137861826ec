import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { AmountRow } from './AmountRow.js';

/** The amounts that lead to a total, then the total. Each of `rows`, and `total`, is `{label, cents}`. */
export function Totals({ rows = [], total, totalVariant = 'display' }) {
  return (
    <>
      {rows.map(({ label, cents }) => (
        <AmountRow key={label} label={label} amount={formatCents(cents)} />
      ))}
      <AmountRow
        variant="bodyStrong"
        amountVariant={totalVariant}
        label={total.label}
        amount={formatCents(total.cents)}
      />
    </>
  );
}
