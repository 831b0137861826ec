import { useImperativeHandle, useMemo } from 'react';
import { CommonResolutions, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { BackCamera } from './BackCamera.js';
import { toFileUri } from './fileSystem.js';

const PHOTO_OUTPUT_OPTIONS = {
  // The default on iOS is HEIC.
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
};

function CameraView({ ref, ...cameraProps }) {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { uri: toFileUri(filePath) };
    },
  }));

  return <BackCamera {...cameraProps} outputs={outputs} />;
}

export const camera = {
  CameraView,
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
};
