import '../support/mockDeviceLibraries.js';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { startFrameScanning } from '../../../src/services/barcodes/startFrameScanning.js';
import { scanner } from '../../../src/services/native/scanner.js';

jest.mock('../../../src/services/barcodes/startFrameScanning.js', () => ({
  startFrameScanning: jest.fn(() => jest.fn()),
}));

const getCameraProps = () => Camera.mock.lastCall[0];

function renderScanner({ hasTorch = true } = {}) {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ hasTorch });
  const onScan = jest.fn();
  render(<scanner.ScannerView isActive isTorchOn onScan={onScan} onError={jest.fn()} />);
  return { onScan };
}

test('sets the torch only once the camera has started', () => {
  renderScanner();
  expect(getCameraProps().torchMode).toBeUndefined();
  act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBe('on');
});

test('never sets the torch of a camera that has none', () => {
  renderScanner({ hasTorch: false });
  act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBeUndefined();
});

if (Platform.OS === 'ios') {
  test('reports the codes that the system could read', () => {
    const { onScan } = renderScanner();
    const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;
    onObjectsScanned([{ type: 'face' }, { value: undefined }, { value: 'PAYLOAD' }]);
    expect(onScan.mock.calls).toEqual([['PAYLOAD']]);
  });
} else {
  test('scans only while the preview runs', () => {
    renderScanner();
    expect(startFrameScanning).not.toHaveBeenCalled();

    act(() => getCameraProps().onPreviewStarted());
    act(() => getCameraProps().onPreviewStopped());

    const stopScanning = startFrameScanning.mock.results[0].value;
    expect(stopScanning).toHaveBeenCalled();
  });

  test('captures the center square of the preview', async () => {
    renderScanner();
    const pixelData = { buffer: new ArrayBuffer(4 * 4 * 4), width: 4, height: 4 };
    const square = { toRawPixelDataAsync: async () => pixelData, dispose() {} };
    const snapshot = { width: 4, height: 10, cropAsync: jest.fn(async () => square), dispose() {} };
    getCameraProps().ref.current = { takeSnapshot: async () => snapshot };
    act(() => getCameraProps().onPreviewStarted());

    const frame = await startFrameScanning.mock.lastCall[0].captureFrame();

    expect(snapshot.cropAsync).toHaveBeenCalledWith(0, 3, 4, 7);
    expect(frame).toEqual({ pixels: new Uint8Array(pixelData.buffer), width: 4, height: 4 });
  });
}
