import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { useServices } from '../../services/ServicesContext.js';
import { decodeVinText } from '../EstimateForm/decodeVinText.js';
import { VinScanner } from '../ScanVin/VinScanner.js';
import { NextCarForm } from './NextCarForm.js';
import { useFinishLot } from './useFinishLot.js';

/** `lotFields` are the customer, work type and price list. No estimate exists until Continue. */
export function NextCarScreen({ navigation, route }) {
  const { lotFields } = route.params;
  const { clock } = useServices();
  const finishLot = useFinishLot();
  const [vehicle, setVehicle] = useState(null);
  const screenProps = {
    title: 'Next car',
    subtitle: `${WORK_TYPE_LABELS[lotFields.workType]} · ${lotFields.customerName}`,
    onBack: navigation.goBack,
  };

  if (vehicle) {
    return (
      <NextCarForm
        {...screenProps}
        lotFields={lotFields}
        vehicle={vehicle}
        onScanAgain={() => navigation.replace('NextCar', { lotFields })}
      />
    );
  }
  return (
    <VinScanner
      {...screenProps}
      onScan={(vin) => setVehicle({ vin, ...decodeVinText(vin, clock.now()) })}
      footer={
        <Row>
          <Button
            variant="onBar"
            icon={Check}
            label="Done"
            onPress={() => finishLot(lotFields)}
            style={styles.button}
          />
          <Button
            variant="onBar"
            label="Type it instead"
            onPress={() => setVehicle({})}
            style={styles.button}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
