import { MAX_PHOTO_BYTES } from '@dentwright/domain/photos/photoLimits.js';
import { createTestJpeg } from '../../support/photoImages.js';
import { postPhoto, postTestPhoto } from '../../support/photoRequests.js';
import { startTestServer } from '../../support/testServer.js';
import { createEstimateWithPendingPhotos, listStoredFileNames, PHOTO_ID } from './photoFixture.js';

let server;
let owner;
let estimateId;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
  estimateId = await createEstimateWithPendingPhotos(owner);
});
afterAll(() => server.close());

const uploadFile = (file) => postPhoto(owner, { estimateId, id: PHOTO_ID, file });

async function uploadToFullPanel() {
  const fullEstimateId = await createEstimateWithPendingPhotos(owner, 10);
  return postTestPhoto(owner, { estimateId: fullEstimateId, panelKey: 'hood' });
}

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
    const { status } = await postTestPhoto(owner, { estimateId, id: 'unknown' });
    expect(status).toBe(404);
  });

  test('the panel already has 10 photos', async () => {
    expect(await uploadToFullPanel()).toMatchObject({
      status: 409,
      body: { code: 'too_many_photos' },
    });
  });
});

test("a photo past the panel's limit leaves no file", async () => {
  const expectedFileNames = await listStoredFileNames(server);
  await uploadToFullPanel();
  expect(await listStoredFileNames(server)).toEqual(expectedFileNames);
});
