// Bundled into the page of serviceContracts.spec.js.
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

export { createBrowserServices } from '../../../dev/browser/services/createBrowserServices.js';

async function streamImage(dataUri) {
  const image = Object.assign(new Image(), { src: dataUri });
  await image.decode();
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');

  // A canvas sends a frame only when it is drawn on.
  function drawFrame() {
    context.drawImage(image, 0, 0);
    requestAnimationFrame(drawFrame);
  }

  drawFrame();
  return canvas.captureStream();
}

function mountView(View, props, callbackName) {
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  return new Promise((resolve, reject) => {
    const callbacks = { onError: reject, [callbackName]: resolve };
    root.render(createElement(View, { isActive: true, ...props, ...callbacks }));
  });
}

/** Builds the contracts' `Device`. Its `remoteMethodNames` run in the test's own process. */
export function createPageDevice(remoteMethodNames) {
  const remoteMethods = Object.fromEntries(
    remoteMethodNames.map((name) => [name, (argument) => window.callDevice(name, argument)]),
  );
  const vibrationDurationsMs = [];
  navigator.vibrate = (durationMs) => vibrationDurationsMs.push(durationMs);

  return {
    ...remoteMethods,
    mountView,
    readVibrationStrengths: async () => vibrationDurationsMs,
    async aimCamera(fileName) {
      const dataUri = await remoteMethods.readFileDataUri(fileName);
      navigator.mediaDevices.getUserMedia = () => streamImage(dataUri);
    },
    async denyCamera() {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    },
  };
}
