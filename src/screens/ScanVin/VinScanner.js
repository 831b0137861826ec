import { parseVinBarcode } from '@dentwright/domain/vin/parseVinBarcode.js';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useServices } from '../../services/ServicesContext.js';
import { useCameraAccess } from '../shared/useCameraAccess.js';
import { ScannerOverlay } from './ScannerOverlay.js';

const AIM_INSTRUCTION = "Aim at the barcode in the driver's door jamb or under the windshield";
const OTHER_BARCODE_INSTRUCTION = 'That barcode has no VIN. Try another one on the car.';

function Viewfinder({ onScan }) {
  const styles = useStyles();
  const { haptics, scanner } = useServices();
  const { permission, isActive, openSettings } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [instruction, setInstruction] = useState(AIM_INSTRUCTION);
  // The camera repeats a payload for as long as the barcode is in view.
  const hasScannedRef = useRef(false);

  function handlePayload(payload) {
    if (hasScannedRef.current) return;
    const vin = parseVinBarcode(payload);
    if (!vin) {
      setInstruction(OTHER_BARCODE_INSTRUCTION);
      return;
    }
    hasScannedRef.current = true;
    haptics.playHold();
    onScan(vin);
  }

  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera is off"
        message="Allow camera access in Settings to scan a VIN"
        actionLabel="Open Settings"
        onAction={openSettings}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <ErrorState
        title="The camera stopped"
        message="Close other apps that use it and try again, or type the VIN."
        onRetry={() => setHasCameraFailed(false)}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {permission === 'granted' && (
        <scanner.ScannerView
          isActive={isActive}
          isTorchOn={isTorchOn}
          onScan={handlePayload}
          onError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScannerOverlay
        instruction={instruction}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

/** A whole screen that calls `onScan` once, with the first VIN it reads. */
export function VinScanner({ onScan, ...screenProps }) {
  return (
    <Screen scroll={false} padded={false} footerTone="bar" {...screenProps}>
      <Viewfinder onScan={onScan} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, backgroundColor: colors.media },
}));
