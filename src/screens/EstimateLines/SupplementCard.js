import {
  describeLineChange,
  getSupplementCents,
  listSupplementLines,
} from '@dentwright/domain/documents/estimate/supplementTable.js';
import { formatCents, formatDifference } from '@dentwright/domain/money/formatMoney.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { Column } from '../../components/Column.js';
import { Divider } from '../../components/Divider.js';
import { Text } from '../../components/Text.js';

function describeLine(line, bodyStyle) {
  const change = joinParts([line.label, describeLineChange(line)], ' ');
  return joinParts([line.panelKey && getPanelLabel(line.panelKey, bodyStyle), change]);
}

/** What a supplement changes. `version` must have a baseline. */
export function SupplementCard({ version, statusText, children }) {
  const changedLines = listSupplementLines(version).filter((line) => line.differenceCents !== 0);
  return (
    <Card padded>
      <Column gap="none">
        <AmountRow
          variant="heading"
          label={`Supplement ${version.supplementNumber}`}
          amount={formatDifference(getSupplementCents(version))}
        />
        {Boolean(statusText) && (
          <Text variant="label" color="action">
            {statusText}
          </Text>
        )}
      </Column>
      {changedLines.map((line) => (
        <AmountRow
          key={line.key}
          variant="secondary"
          label={describeLine(line, version.inputs.bodyStyle)}
          amount={formatDifference(line.differenceCents)}
        />
      ))}
      <Divider />
      <AmountRow
        variant="secondary"
        label="Approved before"
        amount={formatCents(getTotalWithTaxCents(version.baseline.priced))}
      />
      {children}
    </Card>
  );
}
