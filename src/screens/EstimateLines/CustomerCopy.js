import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { joinParts, labelValue } from '@dentwright/domain/text/textParts.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { ClaimFigures } from './ClaimFigures.js';
import { LinesCard } from './LinesCard.js';
import { SupplementCard } from './SupplementCard.js';
import { TotalsCard } from './TotalsCard.js';

/** An `EstimateVersion` as its customer reads it: nothing to edit and nothing internal. */
export function CustomerCopy({ version, terms }) {
  const { inputs, priced, baseline } = version;
  const vehicle = joinParts([formatVehicle(inputs), inputs.color]);
  return (
    <>
      <Card>
        <ListRow
          title={inputs.customerName}
          subtitle={joinParts([vehicle, labelValue('VIN', inputs.vin)], '\n')}
        />
      </Card>
      {baseline && <SupplementCard version={version} />}
      {priced.lines.length > 0 && <LinesCard version={version} />}
      <TotalsCard version={version} />
      <ClaimFigures claim={inputs} amountCents={getTotalWithTaxCents(priced)} />
      {Boolean(terms) && (
        <Card padded>
          <Text role="heading" variant="label" color="textMuted">
            Terms
          </Text>
          <Text variant="secondary">{terms}</Text>
        </Card>
      )}
    </>
  );
}
