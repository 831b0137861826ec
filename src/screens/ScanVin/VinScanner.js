import { parseVinBarcode } from '@dentwright/domain/vin/parseVinBarcode.js';
import { useRef, useState } from 'react';
import { Screen } from '../../components/Screen.js';
import { useServices } from '../../services/ServicesContext.js';
import { Viewfinder } from '../shared/camera/Viewfinder.js';
import { ScannerOverlay } from './ScannerOverlay.js';

const AIM_INSTRUCTION = "Aim at the barcode in the driver's door jamb or under the windshield";
const OTHER_BARCODE_INSTRUCTION = 'That barcode has no VIN. Try another one on the car.';

/** A whole screen that calls `onScan` once, with the first VIN it reads. */
export function VinScanner({ onScan, ...screenProps }) {
  const { haptics, scanner } = useServices();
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

  return (
    <Screen scroll={false} padded={false} fullWidth footerTone="bar" {...screenProps}>
      <Viewfinder
        renderCamera={(viewProps) => (
          <scanner.ScannerView
            {...viewProps}
            isTorchOn={isTorchOn}
            onScan={handlePayload}
            onError={() => setHasCameraFailed(true)}
          />
        )}
        deniedMessage="Allow camera access in Settings to scan a VIN"
        hasFailed={hasCameraFailed}
        failureMessage="Close other apps that use it and try again, or type the VIN."
        onRetry={() => setHasCameraFailed(false)}
      >
        <ScannerOverlay
          instruction={instruction}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        />
      </Viewfinder>
    </Screen>
  );
}
