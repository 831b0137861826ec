import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../src/components/Button.js';
import { startFrameScanning } from '../../../src/services/barcodes/startFrameScanning.js';
import { chooseFiles } from './chooseFiles.js';
import { useWebcam } from './useWebcam.js';

const PREVIEW_STYLE = { position: 'absolute', top: 0, width: '100%', height: '100%' };

function readFrame(source, width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0);
  return { pixels: context.getImageData(0, 0, width, height).data, width, height };
}

/** Feeds the webcam, or a chosen image, to the same decoder that Android uses. */
function ScannerView({ isActive, onScan, onError, style }) {
  const { videoRef, status } = useWebcam({ isActive, onError });
  const [imageUrl, setImageUrl] = useState(null);
  const [imageFrame, setImageFrame] = useState(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || (!imageFrame && status !== 'playing')) return undefined;
    const video = videoRef.current;
    return startFrameScanning({
      // A video has no size while its stream restarts.
      captureFrame: () =>
        imageFrame ?? readFrame(video, video.videoWidth || 1, video.videoHeight || 1),
      onScan: (payload) => reportScan(payload),
      onError: (error) => reportError(error),
    });
  }, [isActive, imageFrame, status, videoRef]);

  async function chooseImage() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    if (file) setImageUrl(URL.createObjectURL(file));
  }

  function handleImageLoad({ target: image }) {
    setImageFrame(readFrame(image, image.naturalWidth, image.naturalHeight));
    URL.revokeObjectURL(imageUrl);
  }

  return (
    <View style={[style, styles.view]}>
      <video
        ref={videoRef}
        style={{ ...PREVIEW_STYLE, objectFit: 'cover' }}
        autoPlay
        muted
        playsInline
        aria-hidden
      />
      {imageUrl && (
        <img
          src={imageUrl}
          alt=""
          style={{ ...PREVIEW_STYLE, objectFit: 'scale-down' }}
          onLoad={handleImageLoad}
        />
      )}
      <Button compact variant="onBar" label="Scan an image file" onPress={chooseImage} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 12 },
});

export const scanner = { ScannerView };
