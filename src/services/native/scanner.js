import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import { startFrameScanning } from '../barcodes/startFrameScanning.js';
import { BackCamera } from './BackCamera.js';

// A constant, because useObjectOutput creates a new output whenever the array's identity changes.
const VIN_BARCODE_TYPES = ['code-39', 'code-128', 'qr', 'data-matrix'];

/** iOS recognizes barcodes itself. */
function ObjectOutputScannerView({ onScan, ...cameraProps }) {
  const objectOutput = useObjectOutput({
    types: VIN_BARCODE_TYPES,
    onObjectsScanned(objects) {
      for (const code of objects.filter(isScannedCode)) {
        if (code.value) onScan(code.value);
      }
    },
  });
  const outputs = useMemo(() => [objectOutput], [objectOutput]);
  return <BackCamera {...cameraProps} outputs={outputs} />;
}

async function captureCenterSquare(camera) {
  const snapshot = await camera.takeSnapshot();
  const edgeLength = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - edgeLength) / 2);
  const top = Math.floor((snapshot.height - edgeLength) / 2);
  const square = await snapshot.cropAsync(left, top, left + edgeLength, top + edgeLength);
  const { buffer, width, height } = await square.toRawPixelDataAsync();
  // Each bitmap holds megabytes of native memory, too much to leave to the garbage collector.
  square.dispose();
  snapshot.dispose();
  return { pixels: new Uint8Array(buffer), width, height };
}

/** Android's own recognizer is ML Kit, which sends telemetry, so preview snapshots go to ZXing. */
function SnapshotScannerView({ onScan, ...cameraProps }) {
  const cameraRef = useRef(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(cameraProps.onError);
  const isScanning = cameraProps.isActive && isPreviewRunning;

  useEffect(() => {
    if (!isScanning) return undefined;
    return startFrameScanning({
      captureFrame: () => captureCenterSquare(cameraRef.current),
      onScan: (payload) => reportScan(payload),
      onError: (error) => reportError(error),
    });
  }, [isScanning]);

  return (
    <BackCamera
      {...cameraProps}
      ref={cameraRef}
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
    />
  );
}

export const scanner = {
  ScannerView: Platform.OS === 'ios' ? ObjectOutputScannerView : SnapshotScannerView,
};
