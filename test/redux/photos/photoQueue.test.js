import axios from 'axios';
import {
  selectUploadErrorMessage,
  selectUploadState,
} from '../../../src/redux/photos/photoSelectors.js';
import { setPhotoRemoved } from '../../../src/redux/photos/photoThunks.js';
import { FAILURES_UNTIL_FAILED } from '../../../src/redux/photos/uploadQueuedPhotos.js';
import { selectSyncStatus } from '../../../src/redux/sync/syncSelectors.js';
import { rejectAsOffline } from '../../support/createTestServices.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { createEstimate, editEstimate, invoiceEstimate } from '../../support/phoneActions.js';
import { addTestPhoto, runPhotoQueue, syncWithPhotos } from '../../support/photoActions.js';
import { startTestPhone } from '../../support/testPhone.js';
import { startTestServer } from '../../support/testServer.js';

const sendOverHttp = axios.getAdapter('http');

let server;
let technician;
let phone;
let estimateId;
let sendUpload;
let uploadCount;

beforeAll(async () => {
  server = await startTestServer();
  [technician] = (await server.createTeam({ technicianCount: 1 })).technicians;
});
afterAll(() => server.close());

beforeEach(async () => {
  sendUpload = sendOverHttp;
  uploadCount = 0;
  function sendRequest(config) {
    if (config.url !== '/photos') return sendOverHttp(config);
    uploadCount += 1;
    return sendUpload(config);
  }
  phone = await startTestPhone({
    apiUrl: server.url,
    token: technician.token,
    user: technician.user,
    adapter: sendRequest,
  });
  estimateId = await createEstimate(phone);
});
afterEach(() => phone.close());

const getUploadState = (photo) => selectUploadState(phone.getState(), photo);
const isOnServer = (photo) => server.app.media.hasPhoto({ orgId: technician.orgId, ...photo });

async function runQueueUntilFailureLimit() {
  await phone.sync();
  for (let index = 0; index < FAILURES_UNTIL_FAILED; index += 1) await runPhotoQueue(phone);
}

describe('a photo taken offline', () => {
  let photo;
  beforeEach(async () => {
    phone.setOnline(false);
    photo = await addTestPhoto(phone, estimateId);
  });

  test('stays pending however long the phone is offline', async () => {
    await runQueueUntilFailureLimit();
    expect(getUploadState(photo)).toBe('pending');
  });

  test('still counts as waiting after a restart', async () => {
    await phone.restart();
    expect(selectSyncStatus(phone.getState()).pendingPhotoCount).toBe(1);
  });

  test('uploads once after a restart and a reconnection', async () => {
    await phone.restart();
    phone.setOnline(true);
    await syncWithPhotos(phone);
    expect([getUploadState(photo), await isOnServer(photo), uploadCount]).toEqual([
      'uploaded',
      true,
      1,
    ]);
  });

  test('uploads although its estimate was invoiced meanwhile', async () => {
    await editEstimate(phone, estimateId, buildPricePatch(5000));
    await invoiceEstimate(phone, estimateId);
    phone.setOnline(true);
    await syncWithPhotos(phone);
    expect(await isOnServer(photo)).toBe(true);
  });

  test('is not counted once it is removed', async () => {
    await phone.dispatch(setPhotoRemoved({ ...photo, removed: true }));
    expect(selectSyncStatus(phone.getState()).pendingPhotoCount).toBe(0);
  });

  test('is not sent once it is removed', async () => {
    await phone.dispatch(setPhotoRemoved({ ...photo, removed: true }));
    phone.setOnline(true);
    await syncWithPhotos(phone);
    expect(uploadCount).toBe(0);
  });

  test('uploads when its synced removal is undone', async () => {
    await phone.dispatch(setPhotoRemoved({ ...photo, removed: true }));
    phone.setOnline(true);
    await syncWithPhotos(phone);
    await phone.dispatch(setPhotoRemoved({ ...photo, removed: false }));
    await syncWithPhotos(phone);
    expect(await isOnServer(photo)).toBe(true);
  });
});

describe('a photo whose uploads keep failing', () => {
  let photo;
  beforeEach(async () => {
    sendUpload = rejectAsOffline;
    photo = await addTestPhoto(phone, estimateId);
    await runQueueUntilFailureLimit();
    sendUpload = sendOverHttp;
  });

  const waitUntilUploaded = () =>
    new Promise((resolve) =>
      phone.store.subscribe(() => getUploadState(photo) === 'uploaded' && resolve()),
    );

  test('shows as failed', () => {
    expect(getUploadState(photo)).toBe('failed');
  });

  test('is retried on reconnection', async () => {
    phone.setOnline(false);
    phone.setOnline(true);
    await waitUntilUploaded();
    expect(await isOnServer(photo)).toBe(true);
  });

  test('is retried on a timer', async () => {
    phone.services.clock.advance(60_000);
    await waitUntilUploaded();
    expect(await isOnServer(photo)).toBe(true);
  });
});

describe('a file that is no image', () => {
  let photo;

  beforeEach(async () => {
    photo = await addTestPhoto(phone, estimateId, { image: Buffer.from('Not a photo') });
    await runQueueUntilFailureLimit();
  });

  test('fails with the reason', () => {
    expect(getUploadState(photo)).toBe('failed');
    expect(selectUploadErrorMessage(phone.getState(), photo)).toMatch(/not a complete JPEG/);
  });

  test('is sent only once', () => {
    expect(uploadCount).toBe(1);
  });
});

test("a captive portal's page is not taken for a successful upload", async () => {
  sendUpload = async () => ({ status: 200, data: '<html>Sign in to the guest Wi-Fi</html>' });
  const photo = await addTestPhoto(phone, estimateId);
  await runQueueUntilFailureLimit();
  expect(getUploadState(photo)).toBe('failed');
});

test('a hung upload does not hold up estimates', async () => {
  const uploadStarted = new Promise((resolve) => {
    sendUpload = () => new Promise(() => resolve());
  });
  await addTestPhoto(phone, estimateId);
  await phone.sync();
  await uploadStarted;

  await editEstimate(phone, estimateId, { color: 'Blue' });
  await phone.sync();
  expect((await server.app.records.find(technician.orgId, 'estimate', estimateId)).color).toBe(
    'Blue',
  );
});

test('an eleventh photo of a panel is refused and leaves nothing waiting', async () => {
  for (let index = 0; index < 10; index += 1) await addTestPhoto(phone, estimateId);
  await expect(addTestPhoto(phone, estimateId)).rejects.toMatchObject({ code: 'too_many_photos' });
  expect(selectSyncStatus(phone.getState()).pendingPhotoCount).toBe(10);
});
