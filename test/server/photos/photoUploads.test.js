import sharp from 'sharp';
import {
  createMarkedImage,
  createTestJpeg,
  findMarkedQuadrant,
} from '../../support/photoImages.js';
import { postPhoto, postTestPhoto } from '../../support/photoRequests.js';
import { startTestServer } from '../../support/testServer.js';
import {
  createEstimateWithPendingPhotos,
  listStoredFileNames,
  PHOTO_ID,
  PHOTO_ITEM,
} from './photoFixture.js';

let server;
let owner;
let estimateId;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
});
afterAll(() => server.close());
beforeEach(async () => {
  estimateId = await createEstimateWithPendingPhotos(owner);
});

const uploadFile = (file) => postPhoto(owner, { estimateId, id: PHOTO_ID, file });

async function downloadImage(size = 'full') {
  const url = `/photos/${PHOTO_ID}?estimateId=${estimateId}&size=${size}`;
  return (await owner.request('GET', url)).buffer;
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
      expect(await findMarkedQuadrant(image)).toBe(expectedQuarter);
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
    const fileNames = await listStoredFileNames(server);
    expect(fileNames).not.toEqual([]);
    expect(fileNames.filter((name) => !/^[0-9a-f]{64}\.\w+\.jpg$/.test(name))).toEqual([]);
  });

  test('keeps its first image when it is repeated', async () => {
    await uploadFile(await createTestJpeg({ width: 80 }));
    expect((await uploadFile(await createTestJpeg({ width: 200 }))).status).toBe(201);
    expect((await sharp(await downloadImage()).metadata()).width).toBe(80);
  });

  test('leaves one image and one thumbnail when it is sent several times at once', async () => {
    const previousFileCount = (await listStoredFileNames(server)).length;
    const file = await createTestJpeg();
    await Promise.all([uploadFile(file), uploadFile(file), uploadFile(file)]);
    expect(await listStoredFileNames(server)).toHaveLength(previousFileCount + 2);
  });

  test('with a panelKey adds a photo that the estimate lacked', async () => {
    const { body } = await postTestPhoto(owner, { estimateId, panelKey: 'roof' });
    expect(body).toMatchObject({ panelKey: 'roof', uploadState: 'uploaded' });
  });

  test('is served at the storagePath in its response', async () => {
    const { body } = await uploadFile(await createTestJpeg());
    const { headers } = await owner.request('GET', body.storagePath);
    expect(headers['content-type']).toBe('image/jpeg');
  });
});

test("a panel entry's id names the estimate and panel of a new photo", async () => {
  const { body: panel } = await owner.request('PUT', `/estimates/${estimateId}/panels/roof`, {});

  const { body } = await postTestPhoto(owner, { panelEntryId: panel.id });

  expect(body).toMatchObject({ panelEntryId: panel.id, estimateId, panelKey: 'roof' });
});
