import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@dentwright/domain/photos/photoLimits.js';
import sharp from 'sharp';
import { createMarkedImage, createTestJpeg, findMarkedQuarter } from '../../support/photoImages.js';
import { postPhoto } from '../../support/photoRequests.js';
import { createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

const PHOTO_ID = 'photo-1';
const PHOTO_ITEM = { panelKey: 'hood', takenAt: '2026-05-04T09:00:00.000Z' };

let server;
let owner;
let estimateId;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
});
afterAll(() => server.close());
beforeEach(async () => {
  estimateId = await createSyncClient(owner).createEstimate({ photos: { [PHOTO_ID]: PHOTO_ITEM } });
});

const uploadFile = (file) => postPhoto(owner, { estimateId, id: PHOTO_ID, file });

async function downloadImage(size = 'full') {
  const url = `/photos/${PHOTO_ID}?estimateId=${estimateId}&size=${size}`;
  return (await owner.request('GET', url)).buffer;
}

async function listStoredFileNames() {
  const paths = await readdir(server.config.mediaDirectory, { recursive: true });
  return paths
    .filter((filePath) => filePath.endsWith('.jpg'))
    .map((filePath) => path.basename(filePath));
}

describe('an accepted upload', () => {
  test('marks the photo as uploaded in its estimate', async () => {
    await uploadFile(await createTestJpeg());
    const estimate = await server.app.records.find(owner.orgId, 'estimate', estimateId);
    expect(estimate.photos[PHOTO_ID]).toEqual({ ...PHOTO_ITEM, uploadState: 'uploaded' });
  });

  test.each([
    [3, 'bottom right', 80],
    [5, 'top left', 60],
    [6, 'top right', 60],
    [8, 'bottom left', 60],
  ])(
    'with EXIF orientation %i is turned upright',
    async (orientation, expectedQuarter, expectedWidth) => {
      await uploadFile(await createMarkedImage().withMetadata({ orientation }).jpeg().toBuffer());
      const image = await downloadImage();
      expect(await findMarkedQuarter(image)).toBe(expectedQuarter);
      expect((await sharp(image).metadata()).width).toBe(expectedWidth);
    },
  );

  test('loses its location data', async () => {
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '39/1 44/1 21/1' };
    const file = await createMarkedImage().withExif({ IFD3: location }).jpeg().toBuffer();
    await uploadFile(file);
    expect((await sharp(file).metadata()).exif).toBeDefined();
    expect((await sharp(await downloadImage()).metadata()).exif).toBeUndefined();
  });

  test.each([
    ['full', 2000],
    ['thumbnail', 400],
  ])('is served in %s size at %i pixels', async (size, expectedWidth) => {
    await uploadFile(await createTestJpeg({ width: 2400, height: 120 }));
    expect((await sharp(await downloadImage(size)).metadata()).width).toBe(expectedWidth);
  });

  test('is judged by its bytes, not by its declared type', async () => {
    await uploadFile(await createMarkedImage().png().toBuffer());
    expect((await sharp(await downloadImage()).metadata()).format).toBe('jpeg');
  });

  test('is stored under a name that the client did not choose', async () => {
    await uploadFile(await createTestJpeg());
    const fileNames = await listStoredFileNames();
    expect(fileNames).not.toEqual([]);
    expect(fileNames.filter((name) => !/^[0-9a-f]{64}\.\w+\.jpg$/.test(name))).toEqual([]);
  });

  test('keeps its first image when it is repeated', async () => {
    await uploadFile(await createTestJpeg({ width: 80 }));
    expect((await uploadFile(await createTestJpeg({ width: 200 }))).status).toBe(201);
    expect((await sharp(await downloadImage()).metadata()).width).toBe(80);
  });

  test('leaves one image and one thumbnail when it is sent several times at once', async () => {
    const previousFileCount = (await listStoredFileNames()).length;
    const file = await createTestJpeg();
    await Promise.all([uploadFile(file), uploadFile(file), uploadFile(file)]);
    expect(await listStoredFileNames()).toHaveLength(previousFileCount + 2);
  });

  test('with a panelKey adds a photo that the estimate lacked', async () => {
    const { body } = await postPhoto(owner, {
      estimateId,
      panelKey: 'roof',
      file: await createTestJpeg(),
    });
    expect(body).toMatchObject({ panelKey: 'roof', uploadState: 'uploaded' });
    expect((await owner.request('GET', body.storagePath)).headers['content-type']).toBe(
      'image/jpeg',
    );
  });
});

describe('an upload is refused when', () => {
  test.each([
    ['text', async () => Buffer.from('Not a photo')],
    ['empty', async () => Buffer.alloc(0)],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a truncated JPEG',
      async () => (await createTestJpeg({ width: 800, height: 600 })).subarray(0, 1500),
    ],
  ])('the file is %s', async (description, createFile) => {
    expect(await uploadFile(await createFile())).toMatchObject({
      status: 415,
      body: { code: 'not_an_image' },
    });
  });

  test('the file is over 20 MB', async () => {
    const { status, body } = await uploadFile(Buffer.alloc(MAX_PHOTO_BYTES + 1));
    expect([status, body.message]).toEqual([413, 'This photo is over the limit of 20 MB']);
  });

  test('the image is over 60 megapixels', async () => {
    const file = await createTestJpeg();
    const frameHeaderOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(8000, frameHeaderOffset + 5);
    file.writeUInt16BE(8000, frameHeaderOffset + 7);
    const { status, body } = await uploadFile(file);
    expect([status, body.message]).toEqual([413, 'This photo is over the limit of 60 megapixels']);
  });

  test('the form has no file', async () => {
    const { status, body } = await postPhoto(owner, { estimateId, id: PHOTO_ID });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['file']]);
  });

  test.each([
    ['JSON', '{}', 'application/json'],
    ['a form without a boundary', 'text', 'multipart/form-data'],
    [
      'a truncated form',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nbytes',
      'multipart/form-data; boundary=x',
    ],
  ])('the body is %s', async (description, body, contentType) => {
    const { status } = await owner.request('POST', '/photos', body, {
      'content-type': contentType,
    });
    expect(status).toBe(400);
  });

  test('the estimate has no photo with that id', async () => {
    const { status } = await postPhoto(owner, {
      estimateId,
      id: 'unknown',
      file: await createTestJpeg(),
    });
    expect(status).toBe(404);
  });

  test('the panel already has 10 photos', async () => {
    const photos = Object.fromEntries(
      Array.from({ length: 10 }, (_, index) => [`photo-${index}`, PHOTO_ITEM]),
    );
    estimateId = await createSyncClient(owner).createEstimate({ photos });
    const response = await postPhoto(owner, {
      estimateId,
      panelKey: 'hood',
      file: await createTestJpeg(),
    });
    expect(response).toMatchObject({ status: 409, body: { code: 'too_many_photos' } });
  });
});

test("a panel entry's id names the estimate and panel of a new photo", async () => {
  const { body: panel } = await owner.request('PUT', `/estimates/${estimateId}/panels/roof`, {});

  const { body } = await postPhoto(owner, { panelEntryId: panel.id, file: await createTestJpeg() });

  expect(body).toMatchObject({ panelEntryId: panel.id, estimateId, panelKey: 'roof' });
});

test("a new photo past the panel's limit leaves no file", async () => {
  const photoEntries = Array.from({ length: 10 }, (_, index) => [`photo-${index}`, PHOTO_ITEM]);
  estimateId = await createSyncClient(owner).createEstimate({
    photos: Object.fromEntries(photoEntries),
  });
  const originalFileNames = await listStoredFileNames();

  const { body } = await postPhoto(owner, {
    estimateId,
    panelKey: 'hood',
    file: await createTestJpeg(),
  });

  expect(body.code).toBe('too_many_photos');
  expect(await listStoredFileNames()).toEqual(originalFileNames);
});
