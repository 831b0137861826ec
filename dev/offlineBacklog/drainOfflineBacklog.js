import { readdir } from 'node:fs/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import axios from 'axios';
import sharp from 'sharp';
import { selectUnsyncedCount } from '../../src/redux/sync/syncSelectors.js';
import { createRandom } from '../../test/simulation/random.js';
import { rejectAsOffline } from '../../test/support/createTestServices.js';
import { createEstimate } from '../../test/support/phoneActions.js';
import { addTestPhoto } from '../../test/support/photoActions.js';
import { createTestJpeg } from '../../test/support/photoImages.js';
import { startTestPhone } from '../../test/support/testPhone.js';
import { startTestServer } from '../../test/support/testServer.js';

const DROP_PROBABILITY = 0.2;
const CLOCK_STEP_MS = 1_000;
const MAX_WAITING_MS = 60 * 60_000;

/** Once `isLossy`, half of the dropped requests never arrive and half lose their response. */
function createConnection(seed) {
  const random = createRandom(seed);
  const sendOverHttp = axios.getAdapter('http');
  const connection = {
    isLossy: false,
    requestCount: 0,
    droppedCount: 0,
    activeRequests: new Set(),
  };

  async function sendOrDrop(config) {
    if (!connection.isLossy) return sendOverHttp(config);
    connection.requestCount += 1;
    if (!random.drawBoolean(DROP_PROBABILITY)) return sendOverHttp(config);
    connection.droppedCount += 1;
    if (random.drawBoolean(0.5)) await sendOverHttp(config);
    return rejectAsOffline();
  }

  connection.adapter = (config) => {
    const request = sendOrDrop(config).finally(() => connection.activeRequests.delete(request));
    connection.activeRequests.add(request);
    return request;
  };
  return connection;
}

async function createBacklog(phone, { estimateCount, photoCount }) {
  const estimateIds = [];
  for (let index = 0; index < estimateCount; index += 1) {
    estimateIds.push(await createEstimate(phone, { panels: { hood: { quarter: 3 } } }));
  }
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    // Its size identifies each image after the server has encoded it again.
    const size = { width: 640 + 2 * (index % 100), height: 480 + 2 * Math.floor(index / 100) };
    const image = await createTestJpeg(size);
    photos.push({
      ...(await addTestPhoto(phone, estimateIds[index % estimateCount], { image })),
      ...size,
    });
  }
  return { estimateIds, photos };
}

/** Nobody touches the phone: only its own timers retry. Resolves with the time they spent waiting. */
async function waitUntilDrained(phone, { activeRequests }) {
  let waitingMs = 0;
  while (selectUnsyncedCount(phone.getState()) > 0 && waitingMs < MAX_WAITING_MS) {
    await Promise.allSettled(activeRequests);
    await yieldToEventLoop();
    if (activeRequests.size > 0) continue;
    phone.services.clock.advance(CLOCK_STEP_MS);
    waitingMs += CLOCK_STEP_MS;
  }
  return waitingMs;
}

async function countDelivered({ app, config }, orgId, { estimateIds, photos }) {
  const findEstimate = (id) => app.records.find(orgId, 'estimate', id);
  const delivered = { estimateCount: 0, photoCount: 0 };
  for (const id of estimateIds) {
    if ((await findEstimate(id))?.panels.hood.quarter === 3) delivered.estimateCount += 1;
  }
  for (const photo of photos) {
    const item = (await findEstimate(photo.estimateId))?.photos?.[photo.photoId];
    if (item?.uploadState !== 'uploaded') continue;
    const { width, height } = await sharp(
      await app.media.readPhoto({ orgId, ...photo }),
    ).metadata();
    if (width === photo.width && height === photo.height) delivered.photoCount += 1;
  }
  const filePaths = await readdir(config.mediaDirectory, { recursive: true });
  return {
    ...delivered,
    imageFileCount: filePaths.filter((filePath) => filePath.includes('.full.')).length,
  };
}

/** Works offline, restarts the app, reconnects over a lossy link, and counts what the server holds. */
export async function drainOfflineBacklog({ estimateCount, photoCount, seed }) {
  const server = await startTestServer();
  try {
    const { orgId, owner } = await server.createTeam();
    const connection = createConnection(seed);
    const phone = await startTestPhone({
      apiUrl: server.url,
      token: owner.token,
      user: owner.user,
      adapter: connection.adapter,
    });
    phone.setOnline(false);
    const backlog = await createBacklog(phone, { estimateCount, photoCount });
    await phone.restart();

    connection.isLossy = true;
    phone.setOnline(true);
    const waitingMs = await waitUntilDrained(phone, connection);
    const unsyncedCount = selectUnsyncedCount(phone.getState());
    await phone.close();

    const { requestCount, droppedCount } = connection;
    const outcome = { ...(await countDelivered(server, orgId, backlog)), unsyncedCount };
    return { outcome, requestCount, droppedCount, waitingMs };
  } finally {
    await server.close();
  }
}
