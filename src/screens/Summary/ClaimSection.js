import { listPhotos } from '@dentwright/domain/photos/listPhotos.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { joinParts, labelValue } from '@dentwright/domain/text/textParts.js';
import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { ClaimFigures } from '../EstimateLines/ClaimFigures.js';

export function ClaimSection({ estimate, version, isEditable, actions }) {
  const details = joinParts([estimate.insurerName, labelValue('Claim', estimate.claimNumber)]);
  const photoCount = listPhotos(estimate).filter((photo) => !photo.panelKey).length;
  return (
    <>
      <ClaimFigures claim={estimate} amountCents={getTotalWithTaxCents(version.priced)} />
      <Card>
        <ListRow
          icon={ShieldCheck}
          title="Claim details"
          subtitle={details || 'Insurer, claim number and deductible'}
          onPress={isEditable ? () => actions.openScreen('Claim') : undefined}
        />
        <ListRow
          icon={Camera}
          title="Vehicle photos"
          subtitle="Corners, VIN and odometer"
          value={photoCount > 0 ? photoCount : null}
          onPress={() => actions.openModal('photos')}
        />
      </Card>
    </>
  );
}
