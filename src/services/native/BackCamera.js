import { useEffect, useEffectEvent, useState } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

export function BackCamera({ isTorchOn, onReady, ...cameraProps }) {
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const [isSessionRunning, setIsSessionRunning] = useState(false);
  const reportReady = useEffectEvent((device) => onReady?.(device));
  // Android rejects any torch mode, even 'off', on a camera that is stopped or has no torch.
  const canSetTorchMode = isSessionRunning && hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  useEffect(() => {
    if (isSessionRunning) reportReady({ hasTorch });
  }, [isSessionRunning, hasTorch]);

  return (
    <Camera
      {...cameraProps}
      device="back"
      torchMode={canSetTorchMode ? torchMode : undefined}
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
    />
  );
}
