import { useNavigation, useRoute } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/IconButton.js';

/** Opens the scanner, which returns to this screen with the parameter `scannedVin`. */
export function ScanVinButton({ onScan, ...buttonProps }) {
  const navigation = useNavigation();
  const route = useRoute();
  const scannedVin = route.params?.scannedVin;
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!scannedVin) return;
    navigation.setParams({ scannedVin: undefined });
    reportScan(scannedVin);
  }, [navigation, scannedVin]);

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate('ScanVin', { returnRouteName: route.name });
  }

  return <IconButton icon={ScanBarcode} label="Scan VIN" onPress={openScanner} {...buttonProps} />;
}
