import { startFrameScanning } from '../../../src/services/barcodes/startFrameScanning.js';
import { renderBarcodeFrame, renderBlankFrame } from './cameraFrames.js';

const PAYLOAD = 'STOCK 00412';
const renderLabelFrame = () => renderBarcodeFrame({ symbology: 'code128', text: PAYLOAD });

test('keeps capturing until a frame has a barcode', async () => {
  const frames = [await renderBlankFrame(), await renderLabelFrame()];
  let stopScanning;

  const payload = await new Promise((onScan, onError) => {
    stopScanning = startFrameScanning({ captureFrame: () => frames.shift(), onScan, onError });
  });
  stopScanning();

  expect(payload).toBe(PAYLOAD);
});

test('ignores a frame that arrives after it was stopped', async () => {
  const pendingFrame = renderLabelFrame();
  const payloads = [];
  const stopScanning = startFrameScanning({
    captureFrame: () => pendingFrame,
    onScan: (payload) => payloads.push(payload),
  });

  stopScanning();
  await pendingFrame;

  expect(payloads).toEqual([]);
});

test('reports a failed capture', async () => {
  const captureError = new Error('The preview is not ready');

  const reportedError = await new Promise((onError) => {
    startFrameScanning({ captureFrame: () => Promise.reject(captureError), onError });
  });

  expect(reportedError).toBe(captureError);
});
