import axios from 'axios';
import { beginNewSyncEpoch } from '../../../server/sync/syncEpoch.js';
import { dropLocalCopy } from '../../../src/redux/localStore/localStoreThunks.js';
import { getStoreName } from '../../../src/redux/localStore/storageKeys.js';
import { loadPhotoDataUris } from '../../../src/redux/photos/loadPhotoDataUris.js';
import { getOriginalPath } from '../../../src/redux/photos/photoPaths.js';
import { PHOTO_RETENTION_MS } from '../../../src/redux/photos/removePhotoFiles.js';
import { runCommand } from '../../../src/redux/records/recordThunks.js';
import { saveRefusalAsDrafts } from '../../../src/redux/sync/refusalThunks.js';
import { selectRefusals } from '../../../src/redux/sync/syncSelectors.js';
import { rejectAsOffline } from '../../support/createTestServices.js';
import { createEstimate } from '../../support/phoneActions.js';
import { addTestPhoto, syncWithPhotos } from '../../support/photoActions.js';
import { startTestPhone } from '../../support/testPhone.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let team;
let phone;
let ownerPhone;
let estimateId;
let uploadedPhoto;
let areUploadsFailing;

function sendRequest(config) {
  if (areUploadsFailing && config.url === '/photos') return rejectAsOffline();
  return axios.getAdapter('http')(config);
}

beforeAll(async () => {
  server = await startTestServer();
  team = await server.createTeam({ technicianCount: 1 });
});
afterAll(() => server.close());

beforeEach(async () => {
  server.clock.set(Date.now());
  areUploadsFailing = false;
  const startPhone = ({ token, user }) =>
    startTestPhone({ apiUrl: server.url, token, user, adapter: sendRequest });
  phone = await startPhone(team.technicians[0]);
  estimateId = await createEstimate(phone);
  uploadedPhoto = await addTestPhoto(phone, estimateId);
  await syncWithPhotos(phone);
  ownerPhone = await startPhone(team.owner);
});
afterEach(() => Promise.all([phone.close(), ownerPhone.close()]));

const isOnServer = (photo) => server.app.media.hasPhoto({ orgId: team.orgId, ...photo });

async function isOnPhone(photo) {
  const path = getOriginalPath(getStoreName(server.url, phone.user), photo);
  return (await phone.services.files.findUri(path)) !== null;
}

async function handEstimateToOwner() {
  const payload = { estimateId, authorId: team.owner.userId };
  await ownerPhone.dispatch(runCommand({ type: 'reassignEstimate', payload }));
  await ownerPhone.sync();
}

async function addRefusedPhoto() {
  const photo = await addTestPhoto(phone, estimateId);
  await handEstimateToOwner();
  await syncWithPhotos(phone);
  return photo;
}

test('the photo of a refused change uploads with its new draft', async () => {
  const { photoId } = await addRefusedPhoto();
  const [draft] = await phone.dispatch(saveRefusalAsDrafts(selectRefusals(phone.getState())[0].id));
  await syncWithPhotos(phone);
  expect(await isOnServer({ estimateId: draft.id, photoId })).toBe(true);
});

test('an image still uploads after its estimate was handed to someone else', async () => {
  areUploadsFailing = true;
  const photo = await addTestPhoto(phone, estimateId);
  await syncWithPhotos(phone);
  await handEstimateToOwner();

  areUploadsFailing = false;
  await syncWithPhotos(phone);
  expect(await isOnServer(photo)).toBe(true);
});

describe('after a server restore has lost an image', () => {
  beforeEach(async () => {
    await server.app.media.removeOrganization(team.orgId);
    await beginNewSyncEpoch(server.db);
  });

  test('the phone uploads it again', async () => {
    await syncWithPhotos(phone);
    expect(await isOnServer(uploadedPhoto)).toBe(true);
  });

  test('the phone uploads it again although it restarts right after learning of the restore', async () => {
    await phone.sync();
    await phone.restart();
    await syncWithPhotos(phone);
    expect(await isOnServer(uploadedPhoto)).toBe(true);
  });
});

describe('after the retention period', () => {
  async function restartAfterRetention() {
    const durationMs = PHOTO_RETENTION_MS + 60_000;
    server.clock.advance(durationMs);
    phone.services.clock.advance(durationMs);
    await phone.restart();
    await syncWithPhotos(phone);
  }

  test('an uploaded original leaves the phone', async () => {
    await restartAfterRetention();
    expect(await isOnPhone(uploadedPhoto)).toBe(false);
  });

  test('the original of a refused change stays', async () => {
    const photo = await addRefusedPhoto();
    await restartAfterRetention();
    expect(await isOnPhone(photo)).toBe(true);
  });
});

describe('dropping the local copy', () => {
  async function dropCopyWithPendingPhoto(keepUnsynced) {
    const pendingPhoto = await addTestPhoto(phone, estimateId);
    await phone.dispatch(dropLocalCopy({ user: phone.user, keepUnsynced }));
    // The listener that removes the files awaits only in-memory services.
    await new Promise(setImmediate);
    return { pending: await isOnPhone(pendingPhoto), uploaded: await isOnPhone(uploadedPhoto) };
  }

  test('removes every image', async () => {
    expect(await dropCopyWithPendingPhoto(false)).toEqual({ pending: false, uploaded: false });
  });

  test('with keepUnsynced keeps only the images that the server lacks', async () => {
    expect(await dropCopyWithPendingPhoto(true)).toEqual({ pending: true, uploaded: false });
  });
});

describe('data URIs for a PDF', () => {
  test('include a photo that was taken on another phone', async () => {
    const dataUris = await ownerPhone.dispatch(
      loadPhotoDataUris({ estimateId, photoIds: [uploadedPhoto.photoId] }),
    );
    expect(dataUris[uploadedPhoto.photoId]).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  test('omit a photo whose image is neither here nor on the server', async () => {
    const photoIds = ['not-uploaded', uploadedPhoto.photoId];
    const dataUris = await ownerPhone.dispatch(loadPhotoDataUris({ estimateId, photoIds }));
    expect(Object.keys(dataUris)).toEqual([uploadedPhoto.photoId]);
  });
});
