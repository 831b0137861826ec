import { listClaimFigures } from '@dentwright/domain/claims/claim.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { Column } from '../../components/Column.js';
import { Text } from '../../components/Text.js';

/** `amountCents` is the amount of the whole repair, tax included. */
export function ClaimFigures({ claim, amountCents }) {
  const groups = listClaimFigures(claim, amountCents);
  if (groups.length === 0) return null;
  return (
    <Card padded>
      {groups.map(({ heading, rows }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="label" color="textMuted">
            {heading}
          </Text>
          {rows.map(({ label, cents }) => (
            <AmountRow key={label} label={label} amount={formatCents(cents)} />
          ))}
        </Column>
      ))}
    </Card>
  );
}
