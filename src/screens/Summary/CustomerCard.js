import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { formatPhoneNumber } from '@dentwright/domain/text/formatPhoneNumber.js';
import { joinParts, labelValue } from '@dentwright/domain/text/textParts.js';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { CardRow } from '../../components/CardRow.js';
import { Row } from '../../components/Row.js';
import { SplitRow } from '../../components/SplitRow.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../components/theme/tokens.js';
import { selectPricedEstimate } from '../../redux/prices/priceSelectors.js';
import { EstimateChips } from '../shared/estimates/EstimateChips.js';

/** Repeats the total, which a long list of lines pushes off the first screen. */
export function CustomerCard({ estimate }) {
  const priced = useSelector((state) => selectPricedEstimate(state, estimate.id));
  const contact = joinParts([estimate.number, formatPhoneNumber(estimate.customerPhone)]);
  const references = joinParts([
    labelValue('Stock', estimate.stockNumber),
    labelValue('RO', estimate.roNumber),
    labelValue('PO', estimate.poNumber),
  ]);
  return (
    <Card>
      <CardRow>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{estimate.customerName}</Text>
          <EstimateChips estimate={estimate} />
        </Row>
        <SplitRow
          align="flex-start"
          style={styles.details}
          trailing={
            <Text
              variant="label"
              tabular
            >{`Total ${formatCents(getTotalWithTaxCents(priced))}`}</Text>
          }
        >
          <Text variant="secondary" color="textMuted">
            {joinParts([contact, references], '\n')}
          </Text>
        </SplitRow>
      </CardRow>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { marginTop: spacing.xs } });
