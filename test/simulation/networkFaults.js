import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { listSentChanges } from './WireLog.js';

function loseRequest(exchange, { network }) {
  network.removeExchange(exchange).failRequest();
}

async function loseReply(exchange, { network }) {
  await network.deliverRequest(exchange);
  network.removeExchange(exchange).failRequest();
}

/** The phone hears nothing until its timeout, and the request may still arrive much later. */
function hangConnection(exchange, { network }) {
  network.delayedRequests.push(network.removeExchange(exchange));
}

function duplicateRequest(exchange, { network }) {
  network.delayedRequests.push({ ...exchange });
}

/** Starts a request, and resolves once it is about to commit or has ended without a transaction. */
function startHeldRequest(network, exchange, instance) {
  const held = { hasStopped: false };
  const released = new Promise((resolve) => {
    held.release = resolve;
  });
  held.stopped = new Promise((resolve) => {
    instance.interceptNextCommit(() => {
      resolve();
      return released;
    });
    held.finished = network
      .deliverRequest(exchange, instance)
      .finally(() => instance.interceptNextCommit(null));
    held.finished.then(resolve, resolve);
  }).then(() => {
    held.hasStopped = true;
  });
  return held;
}

async function isWaitingForLock(db) {
  const { rows } = await sql`SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(db);
  return rows.length > 0;
}

/** While one server's commit is held, the other server answers phones that read, and one that writes. */
async function slowDownCommit(exchange, { backend, network }) {
  const [slowInstance, otherInstance] = backend.instances;
  const syncRequests = network
    .listRequests()
    .filter((other) => other !== exchange && other.config.url === '/sync');
  const slowRequest = startHeldRequest(network, exchange, slowInstance);
  await slowRequest.stopped;
  for (const reader of syncRequests.filter((other) => listSentChanges(other).length === 0)) {
    await network.deliverRequest(reader, otherInstance);
  }

  const writer = syncRequests.find((other) => listSentChanges(other).length > 0);
  const otherRequest = writer && startHeldRequest(network, writer, otherInstance);
  let isBlocked = !otherRequest;
  while (!isBlocked) isBlocked = otherRequest.hasStopped || (await isWaitingForLock(backend.db));
  for (const request of [slowRequest, otherRequest].filter(Boolean)) {
    request.release();
    await request.finished;
  }
}

/** The server dies just before a commit, which cuts every connection, and starts again. */
async function restartServer(exchange, { backend, network }) {
  const [instance] = backend.instances;
  // With any other code, the server would repeat the write under the lock.
  const crashError = Object.assign(new Error('Injected server crash'), { code: 'ECONNRESET' });
  instance.interceptNextCommit(() => Promise.reject(crashError));
  await network.deliverRequest({ ...exchange, isCrashing: true });
  instance.interceptNextCommit(null);
  network.failExchanges();
  await instance.restart();
}

/** `[weight, fault(exchange, simulation)]` pairs, for a request on its way to the server. */
export const NETWORK_FAULTS = [
  [3, loseRequest],
  [4, loseReply],
  [2, hangConnection],
  [3, duplicateRequest],
  [3, slowDownCommit],
  [0.3, restartServer],
];

export async function deliverLateRequest({ backend, network, wireLog }) {
  const exchange = network.delayedRequests.shift();
  const changes = listSentChanges(exchange);
  const isRepeat = changes.length > 0 && changes.every(({ id }) => wireLog.findCurrentDelivery(id));
  const previousWriteCount = await backend.readWriteCount();
  await network.deliverRequest(exchange);
  if (!isRepeat) return;
  assert.equal(await backend.readWriteCount(), previousWriteCount, 'A repeat was applied again');
}
