import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { chooseFiles } from './chooseFiles.js';
import { stopStream, useWebcam } from './useWebcam.js';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const NOTICE_STYLE = {
  margin: 'auto 32px',
  color: 'white',
  font: '17px Barlow-Regular',
  textAlign: 'center',
};

function captureFrame(video) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

function CameraView({ ref, isActive, onReady, onError, style }) {
  const { videoRef, status } = useWebcam({ isActive, onError });
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    if (status !== 'starting') reportReady({ hasTorch: false });
  }, [status]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const [image] =
        status === 'missing'
          ? await chooseFiles({ accept: 'image/*' })
          : [await captureFrame(videoRef.current)];
      return image ? { uri: URL.createObjectURL(image) } : null;
    },
  }));

  return (
    <View style={style}>
      <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline aria-hidden />
      {status === 'missing' && (
        <p style={NOTICE_STYLE}>
          This computer has no webcam, so the shutter asks for an image file.
        </p>
      )}
    </View>
  );
}

export const camera = {
  CameraView,

  async requestPermission() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      return true;
    } catch (error) {
      return error.name !== 'NotAllowedError';
    }
  },
};
