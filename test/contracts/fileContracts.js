export const FILE_CONTRACTS = [
  {
    title: 'files imports a picked photo upright and scaled',
    run: async ({ files, photoPicker }, device) => {
      await device.setPickerChoice(['rotated.jpg']);
      const [{ uri }] = await photoPicker.pickPhotos({ limit: 1 });
      const image = { path: 'photos/first.jpg', quality: 0.9 };
      await files.importImage({ ...image, sourceUri: uri, maxEdgePixels: 40 });
      return device.describeImage(await files.readImageDataUri({ ...image, maxEdgePixels: 400 }));
    },
    expected: { format: 'jpeg', width: 30, height: 40, markedQuarter: 'top right' },
  },
  {
    title: 'files converts a PNG to JPEG without enlarging it',
    run: async ({ files, photoPicker }, device) => {
      await device.setPickerChoice(['logo.png']);
      const [{ uri }] = await photoPicker.pickPhotos({ limit: 1 });
      const image = { path: 'photos/first.jpg', quality: 0.9, maxEdgePixels: 400 };
      await files.importImage({ ...image, sourceUri: uri });
      return device.describeImage(await files.readImageDataUri(image));
    },
    expected: { format: 'jpeg', width: 80, height: 60, markedQuarter: 'top left' },
  },
  {
    title: 'files treats a missing path as empty',
    run: async ({ files }) => {
      await files.remove('missing');
      return Promise.all([
        files.findUri('missing'),
        files.findUploadPart('missing'),
        files.list('missing'),
      ]);
    },
    expected: [null, null, []],
  },
  {
    title: 'files lists a download, and offers it for display and upload',
    run: async ({ api, files }) => {
      const path = 'downloads/health.json';
      await files.download({ path, request: api.describeRequest({ path: '/health' }) });
      const [{ name, modifiedAt }] = await files.list('downloads');
      return {
        name,
        hasTime: modifiedAt > Date.UTC(2020, 0),
        hasUri: typeof (await files.findUri(path)) === 'string',
        hasUploadPart: Boolean(await files.findUploadPart(path)),
      };
    },
    expected: { name: 'health.json', hasTime: true, hasUri: true, hasUploadPart: true },
  },
  {
    title: 'files removes a directory, but not one whose name starts alike',
    run: async ({ api, files }) => {
      const request = api.describeRequest({ path: '/health' });
      await files.download({ path: 'store/file', request });
      await files.download({ path: 'store2/file', request });
      await files.remove('store');
      return [(await files.list('store')).length, (await files.list('store2')).length];
    },
    expected: [0, 1],
  },
  {
    title: "files rejects a refused download with the API's error, and keeps nothing",
    run: async ({ api, files }) => {
      const request = api.describeRequest({ path: '/me' });
      const { kind, status } = await files
        .download({ path: 'downloads/me.json', request })
        .catch((error) => error);
      return { kind, status, entries: await files.list('downloads') };
    },
    expected: { kind: 'unauthorized', status: 401, entries: [] },
  },
  {
    title: 'photoPicker keeps to the limit',
    run: async ({ photoPicker }, device) => {
      await device.setPickerChoice(['dent.jpg', 'rotated.jpg', 'logo.png']);
      return (await photoPicker.pickPhotos({ limit: 2 })).length;
    },
    expected: 2,
  },
  {
    title: 'photoPicker keeps a PNG logo a PNG',
    run: async ({ photoPicker }, device) => {
      await device.setPickerChoice(['logo.png']);
      const dataUri = await photoPicker.pickLogo();
      return [dataUri.split(',')[0], (await device.describeImage(dataUri)).format];
    },
    expected: ['data:image/png;base64', 'png'],
  },
  {
    title: 'documentPicker gives the name and size of a spreadsheet',
    run: async ({ documentPicker }, device) => {
      await device.setPickerChoice(['hail.csv']);
      const { name, sizeBytes, part } = await documentPicker.pickSpreadsheet();
      return { name, sizeBytes, partName: part.name };
    },
    expected: { name: 'hail.csv', sizeBytes: 10, partName: 'hail.csv' },
  },
  {
    title: 'a cancelled picker resolves with nothing',
    run: async ({ documentPicker, photoPicker }, device) => {
      await device.setPickerChoice([]);
      return [
        await photoPicker.pickPhotos({ limit: 2 }),
        await photoPicker.pickLogo(),
        await documentPicker.pickSpreadsheet(),
      ];
    },
    expected: [[], null, null],
  },
];
