import { Button } from '../../components/Button.js';
import { VinScanner } from './VinScanner.js';

export function ScanVinScreen({ navigation, route }) {
  const { returnRouteName } = route.params;
  return (
    <VinScanner
      title="Scan VIN"
      onBack={navigation.goBack}
      onScan={(scannedVin) => navigation.popTo(returnRouteName, { scannedVin }, { merge: true })}
      footer={<Button label="Type it instead" variant="onBar" onPress={navigation.goBack} />}
    />
  );
}
