import {
  deleteUnusedPhotoFiles,
  PHOTO_CHECK_INTERVAL_MS,
} from '../../../server/photos/photoFiles.js';
import { createTestJpeg } from '../../support/photoImages.js';
import { postPhoto } from '../../support/photoRequests.js';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let accounts;
let photo;
let photoUrl;

beforeAll(async () => {
  server = await startTestServer();
  const { owner, technicians } = await server.createTeam({ technicianCount: 2 });
  const otherTeam = await server.createTeam();
  accounts = {
    owner,
    author: technicians[0],
    colleague: technicians[1],
    outsider: otherTeam.owner,
  };
});
afterAll(() => server.close());

beforeEach(async () => {
  server.clock.set(Date.now());
  const { author } = accounts;
  const estimateId = await createSyncClient(author).createEstimate();
  const { body } = await postPhoto(author, {
    estimateId,
    panelKey: 'hood',
    file: await createTestJpeg(),
  });
  photo = { orgId: author.orgId, estimateId, photoId: body.id };
  photoUrl = body.storagePath;
});

describe('reading a photo', () => {
  test.each([
    ['author', 200],
    ['owner', 200],
    ['colleague', 404],
    ['outsider', 404],
  ])('as the %s responds with %i', async (accountName, expectedStatus) => {
    expect((await accounts[accountName].request('GET', photoUrl)).status).toBe(expectedStatus);
  });

  test('without a session responds with 401', async () => {
    expect((await server.request('GET', photoUrl)).status).toBe(401);
  });

  test('after its removal responds with 404', async () => {
    await accounts.author.request('DELETE', photoUrl);
    expect((await accounts.author.request('GET', photoUrl)).status).toBe(404);
  });
});

test("a colleague cannot upload the image of another technician's pending photo", async () => {
  const photos = { pending: { panelKey: 'hood', takenAt: new Date().toISOString() } };
  const estimateId = await createSyncClient(accounts.author).createEstimate({ photos });
  const { status } = await postPhoto(accounts.colleague, {
    estimateId,
    id: 'pending',
    file: await createTestJpeg(),
  });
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
    await accounts.author.request('DELETE', photoUrl);
    await runChecks(2);
    expect(await server.app.media.readPhoto({ ...photo, size: 'full' })).toBeNull();
    expect(await server.app.media.readPhoto({ ...photo, size: 'thumbnail' })).toBeNull();
  });

  test('deletes the files of a deleted draft', async () => {
    await accounts.author.request('DELETE', `/estimates/${photo.estimateId}`);
    await runChecks(2);
    expect(await server.app.media.hasPhoto(photo)).toBe(false);
  });

  test('keeps a removed photo whose Undo arrives between two checks', async () => {
    await accounts.author.request('DELETE', photoUrl);
    await runChecks(1);
    const patch = { photos: { [photo.photoId]: { removed: false } } };
    const updatedAt = new Date(server.clock.now()).toISOString();
    await createSyncClient(accounts.author).sync([
      buildEdit(photo.estimateId, patch, { updatedAt }),
    ]);
    await runChecks(1);
    expect((await accounts.author.request('GET', photoUrl)).status).toBe(200);
  });
});
