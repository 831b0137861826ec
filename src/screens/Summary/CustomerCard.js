import { joinParts, labelValue } from '@dentwright/domain/documents/parts/text.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { LineRow } from '../EstimateLines/LineRow.js';
import { EstimateChips } from '../shared/EstimateChips.js';

export function CustomerCard({ estimate }) {
  const contact = joinParts([estimate.number, estimate.customerPhone]);
  const references = joinParts([
    labelValue('Stock', estimate.stockNumber),
    labelValue('RO', estimate.roNumber),
    labelValue('PO', estimate.poNumber),
  ]);
  return (
    <Card>
      <LineRow>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{estimate.customerName}</Text>
          <EstimateChips estimate={estimate} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {joinParts([contact, references], '\n')}
        </Text>
      </LineRow>
    </Card>
  );
}
