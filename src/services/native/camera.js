import { useImperativeHandle, useRef, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

const PHOTO_OUTPUT_OPTIONS = {
  // The default on iOS is HEIC.
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
};

function CameraView({ ref, isActive, isTorchOn, onReady, onError, style }) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const [hasTorch, setHasTorch] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { uri: `file://${filePath}` };
    },
  }));

  function handleStarted() {
    const { device } = cameraRef.current.controller;
    setHasTorch(device.hasTorch);
    onReady({ hasTorch: device.hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // Setting any mode fails on a device that has no torch, or before the session runs.
      torchMode={hasTorch && isActive ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onError={onError}
    />
  );
}

export const camera = {
  CameraView,
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
};
