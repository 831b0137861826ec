export const CAMERA_CONTRACTS = [
  {
    title: 'camera takes a photo that files can import, once it is ready',
    run: async ({ camera, files }, device) => {
      await device.aimCamera('dent.jpg');
      const ref = { current: null };
      const { hasTorch } = await device.mountView(camera.CameraView, { ref }, 'onReady');
      const { uri } = await ref.current.takePhoto();
      const image = { path: 'photos/first.jpg', quality: 0.9, maxEdgePixels: 400 };
      await files.importImage({ ...image, sourceUri: uri });
      return [typeof hasTorch, await device.describeImage(await files.readImageDataUri(image))];
    },
    expected: ['boolean', { format: 'jpeg', width: 80, height: 60, markedQuarter: 'top left' }],
  },
  {
    title: "camera resolves with the user's answer to the permission prompt",
    run: async ({ camera }, device) => {
      await device.aimCamera('dent.jpg');
      const firstAnswer = await camera.requestPermission();
      await device.denyCamera();
      return [firstAnswer, await camera.requestPermission()];
    },
    expected: [true, false],
  },
  {
    title: 'camera and scanner report a camera that does not start',
    run: async ({ camera, scanner }, device) => {
      await device.denyCamera();
      const errors = [
        await device.mountView(camera.CameraView, { onReady() {} }, 'onError'),
        await device.mountView(scanner.ScannerView, { onScan() {} }, 'onError'),
      ];
      return errors.map((error) => error instanceof Error);
    },
    expected: [true, true],
  },
  {
    title: 'scanner reports the raw payload of a barcode in view',
    run: async ({ scanner }, device) => {
      await device.aimCamera('barcode.png');
      return device.mountView(scanner.ScannerView, {}, 'onScan');
    },
    expected: 'PAYLOAD-17',
  },
];
