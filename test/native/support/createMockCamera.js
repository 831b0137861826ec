import './mockDeviceLibraries.js';
import { renderAsync } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Images } from 'react-native-nitro-image';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { BARCODE_PAYLOAD, createPickerFiles } from '../../contracts/pickerFiles.js';
import { buffersByPath } from './memoryFileSystem.js';

const FRAME_PATH = '/temporary/frame';

async function mountView(View, props, callbackName) {
  let callbacks;
  const result = new Promise((resolve, reject) => {
    callbacks = { onError: reject, [callbackName]: resolve };
  });
  await renderAsync(<View isActive {...props} {...callbacks} />);
  return result;
}

/** The camera methods of `createMockDevice`, behind the mocked react-native-vision-camera. */
export function createMockCamera() {
  let aimedFileName = null;

  function MockCamera({ ref, outputs = [], onStarted, onPreviewStarted, onError }) {
    const startSession = useEffectEvent(() => {
      if (!aimedFileName) {
        onError(new Error('Camera permission is denied'));
        return;
      }
      onStarted();
      onPreviewStarted?.();
      const objects = aimedFileName === 'barcode.png' ? [{ value: BARCODE_PAYLOAD }] : [];
      outputs.forEach((output) => output.onObjectsScanned?.(objects));
    });
    useImperativeHandle(ref, () => ({ takeSnapshot: () => Images.loadFromFileAsync(FRAME_PATH) }));
    useEffect(() => startSession(), []);
    return null;
  }

  Camera.mockImplementation((props) => <MockCamera {...props} />);
  VisionCamera.requestCameraPermission.mockImplementation(async () => aimedFileName !== null);
  useCameraDevice.mockReturnValue({ hasTorch: true });
  useObjectOutput.mockImplementation(({ onObjectsScanned }) => ({ onObjectsScanned }));
  usePhotoOutput.mockReturnValue({ capturePhotoToFile: async () => ({ filePath: FRAME_PATH }) });

  return {
    mountView,
    async aimCamera(fileName) {
      const [{ buffer }] = await createPickerFiles([fileName]);
      buffersByPath.set(FRAME_PATH, buffer);
      aimedFileName = fileName;
    },
    async denyCamera() {
      aimedFileName = null;
    },
  };
}
