import { formatPeriod } from '@dentwright/domain/dates/formatPeriod.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { CardRow } from '../../components/CardRow.js';
import { Column } from '../../components/Column.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { describeItemCount } from './exportTexts.js';

/** Says what the result of `planExport` holds. */
export function PlanCard({
  plan: { format, items, exportedCount },
  includesExported,
  onChangeIncludesExported,
}) {
  const content = format === 'payments' ? 'payments' : 'invoices';
  const exportedText = describeItemCount(content, exportedCount);
  return (
    <Card role="group" aria-label="Contents">
      <CardRow>
        {items.length > 0 ? (
          <Column gap="xs">
            <AmountRow
              variant="bodyStrong"
              amountVariant="title"
              label={describeItemCount(content, items.length)}
              amount={formatCents(sumField(items, 'cents'))}
            />
            <Text variant="secondary" color="textMuted">
              {joinParts(
                [
                  !includesExported && 'Not exported yet',
                  formatPeriod({ startDate: items[0].date, endDate: items[items.length - 1].date }),
                ],
                '\n',
              )}
            </Text>
          </Column>
        ) : (
          <Text variant="bodyStrong">
            {exportedCount > 0 ? `No new ${content} to export` : `No ${content} in this period`}
          </Text>
        )}
      </CardRow>
      {exportedCount > 0 && (
        <SwitchRow
          label="Include already exported"
          description={
            includesExported
              ? `Importing ${exportedText} again can make duplicates`
              : `${exportedText} in this period`
          }
          value={includesExported}
          onChange={onChangeIncludesExported}
        />
      )}
    </Card>
  );
}
