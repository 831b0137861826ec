import {
  deleteUnusedPhotoFiles,
  PHOTO_CHECK_INTERVAL_MS,
} from '../../../server/photos/photoFiles.js';
import { postTestPhoto } from '../../support/photoRequests.js';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let author;
let colleague;
let photo;
let photoUrl;

beforeAll(async () => {
  server = await startTestServer();
  [author, colleague] = (await server.createTeam({ technicianCount: 2 })).technicians;
});
afterAll(() => server.close());

beforeEach(async () => {
  server.clock.set(Date.now());
  const estimateId = await createSyncClient(author).createEstimate();
  const { body } = await postTestPhoto(author, { estimateId, panelKey: 'hood' });
  photo = { orgId: author.orgId, estimateId, photoId: body.id };
  photoUrl = body.storagePath;
});

test('a technician can read their own photo', async () => {
  expect((await author.request('GET', photoUrl)).status).toBe(200);
});

test('a removed photo is not found', async () => {
  await author.request('DELETE', photoUrl);
  expect((await author.request('GET', photoUrl)).status).toBe(404);
});

test("a colleague cannot upload the image of another technician's pending photo", async () => {
  const photos = { pending: { panelKey: 'hood', takenAt: new Date().toISOString() } };
  const estimateId = await createSyncClient(author).createEstimate({ photos });
  const { status } = await postTestPhoto(colleague, { estimateId, id: 'pending' });
  expect(status).toBe(404);
});

describe('the cleanup job', () => {
  async function runChecks(checkCount) {
    for (let index = 0; index < checkCount; index += 1) {
      server.clock.advance(PHOTO_CHECK_INTERVAL_MS);
      await deleteUnusedPhotoFiles(server.app);
    }
  }

  test('keeps a photo that its estimate shows', async () => {
    await runChecks(3);
    expect(await server.app.media.hasPhoto(photo)).toBe(true);
  });

  test('deletes the files of a removed photo', async () => {
    await author.request('DELETE', photoUrl);
    await runChecks(2);
    expect(await server.app.media.readPhoto({ ...photo, size: 'full' })).toBeNull();
    expect(await server.app.media.readPhoto({ ...photo, size: 'thumbnail' })).toBeNull();
  });

  test('deletes the files of a deleted draft', async () => {
    await author.request('DELETE', `/estimates/${photo.estimateId}`);
    await runChecks(2);
    expect(await server.app.media.hasPhoto(photo)).toBe(false);
  });

  test('keeps a removed photo whose Undo arrives between two checks', async () => {
    await author.request('DELETE', photoUrl);
    await runChecks(1);
    const patch = { photos: { [photo.photoId]: { removed: false } } };
    const updatedAt = new Date(server.clock.now()).toISOString();
    await createSyncClient(author).sync([buildEdit(photo.estimateId, patch, { updatedAt })]);
    await runChecks(1);
    expect((await author.request('GET', photoUrl)).status).toBe(200);
  });
});
