import { decodeLinearBarcodes, decodeMatrixBarcodes } from './decodeBarcodes.js';

// The pause leaves the JavaScript thread free for touches between two frames.
const FRAME_PAUSE_MS = 100;
// Matrix codes cost far more to decode than linear ones, so only every third frame is searched.
const MATRIX_FRAME_INTERVAL = 3;

/**
 * Decodes the frames from `captureFrame` one at a time, and calls `onScan` with each payload.
 * A failed capture ends the loop and goes to `onError`. Returns a function that stops the loop.
 */
export function startFrameScanning({ captureFrame, onScan, onError }) {
  let isStopped = false;
  let timer;

  async function scanFrame(frameIndex) {
    let frame;
    try {
      frame = await captureFrame();
    } catch (error) {
      if (!isStopped) onError(error);
      return;
    }
    if (isStopped) return;

    const payloads = decodeLinearBarcodes(frame);
    if (frameIndex % MATRIX_FRAME_INTERVAL === 0) payloads.push(...decodeMatrixBarcodes(frame));
    timer = setTimeout(() => scanFrame(frameIndex + 1), FRAME_PAUSE_MS);
    payloads.forEach((payload) => onScan(payload));
  }

  scanFrame(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
