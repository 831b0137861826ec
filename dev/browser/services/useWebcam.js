import { useEffect, useEffectEvent, useRef, useState } from 'react';

const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 1280 } };

export function stopStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

/**
 * Streams the webcam into the `<video autoPlay muted>` that takes `videoRef`, while `isActive`.
 * `status` is `starting`, `playing`, or `missing` on a computer without a webcam.
 */
export function useWebcam({ isActive, onError }) {
  const videoRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return undefined;
    let isCancelled = false;
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });

    streamPromise.then(
      (stream) => {
        if (isCancelled) return;
        videoRef.current.onplaying = () => setStatus('playing');
        videoRef.current.srcObject = stream;
      },
      (error) => (error.name === 'NotFoundError' ? setStatus('missing') : reportError(error)),
    );

    return () => {
      isCancelled = true;
      // A rejection has already been reported above.
      streamPromise.then(stopStream, () => {});
    };
  }, [isActive]);

  return { videoRef, status };
}
