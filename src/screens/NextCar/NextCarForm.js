import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { BODY_STYLE_LABELS } from '@dentwright/domain/panels/panels.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { Column } from '../../components/Column.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { ColorSwatches } from '../EstimateForm/ColorSwatches.js';
import { ReferenceField } from '../EstimateForm/ReferenceField.js';
import { useNewEstimateForm } from '../EstimateForm/useNewEstimateForm.js';
import { VehicleDetailFields } from '../EstimateForm/VehicleDetailFields.js';
import { VEHICLE_FIELD_NAMES, VehicleFields } from '../EstimateForm/VehicleFields.js';
import { VinWarnings } from '../EstimateForm/VinWarnings.js';

function ScannedVehicleFields({ form, vehicle, onEdit }) {
  const missingFieldNames = VEHICLE_FIELD_NAMES.filter((name) => !vehicle[name]);
  return (
    <>
      <Card padded>
        <Row>
          <Column grow gap="xxs">
            <Text variant="title">{formatVehicle(vehicle) || 'Unknown vehicle'}</Text>
            <Text variant="secondary" color="textMuted">
              {joinParts([BODY_STYLE_LABELS[vehicle.bodyStyle], vehicle.vin])}
            </Text>
          </Column>
          <IconButton variant="filled" icon={Pencil} label="Edit all details" onPress={onEdit} />
        </Row>
      </Card>
      <VinWarnings vin={vehicle.vin} />
      <VehicleFields form={form} fieldNames={missingFieldNames} />
      <ReferenceField form={form} name="stockNumber" label="Stock number" optional />
      <FieldFrame label="Color" optional>
        <ColorSwatches form={form} />
      </FieldFrame>
    </>
  );
}

/** Asks only for what a scanned `vehicle` lacks. Without a VIN, it shows every field. */
export function NextCarForm({ lotFields, vehicle, onScanAgain, ...screenProps }) {
  const { form, continueButton, discardDialog } = useNewEstimateForm({ ...lotFields, ...vehicle });
  const [showsAllFields, setShowsAllFields] = useState(!vehicle.vin);

  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton variant="onBar" icon={ScanBarcode} label="Scan again" onPress={onScanAgain} />
      }
      footer={continueButton}
    >
      {showsAllFields ? (
        <VehicleDetailFields form={form} />
      ) : (
        <ScannedVehicleFields
          form={form}
          vehicle={vehicle}
          onEdit={() => setShowsAllFields(true)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
