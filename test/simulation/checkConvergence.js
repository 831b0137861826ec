import assert from 'node:assert/strict';
import { selectRefusals, selectSyncStatus } from '../../src/redux/sync/syncSelectors.js';
import { checkPhoneEqualsServer } from './checkPhone.js';
import { deliverLateRequest } from './networkFaults.js';

const TICK_MS = 30_000;
const MAX_TICK_COUNT = 60;
const MAX_ROUND_COUNT = 6;

function isDrained(phone, sinceMs) {
  const status = selectSyncStatus(phone.getState());
  const isQueueEmpty =
    status.pendingCount + status.pendingPhotoCount + status.failedPhotoCount === 0;
  return isQueueEmpty && !status.problem && Date.parse(status.lastSyncAt) >= sinceMs;
}

/** Nothing but signing in is done for the phone: its own timers must empty its queues. */
async function waitUntilDrained(simulation, phone, account, sinceMs) {
  for (let tick = 0; tick < MAX_TICK_COUNT; tick += 1) {
    if (phone.getUser()?.id !== account.userId) simulation.startSignIn(phone, account);
    await simulation.deliverAllTraffic();
    if (phone.getUser()?.id === account.userId && isDrained(phone, sinceMs)) return;
    await simulation.advanceTime(TICK_MS);
  }
  const { session, sync } = phone.getState();
  assert.fail(`The ${phone.name} phone did not drain: ${JSON.stringify({ session, sync })}`);
}

/** Lists `[phone, account]` for every local store, a phone's open one first. */
function listStores({ changes, phones }) {
  return phones.flatMap((phone) => {
    const isOpen = ({ userId }) => userId === phone.getUser()?.id;
    const hasChanges = ({ userId }) =>
      changes.some(({ storeId }) => storeId === `${phone.name}/${userId}`);
    return phone.accounts
      .filter(
        (account) =>
          isOpen(account) ||
          hasChanges(account) ||
          phone.listStoredEntries(account.user).length > 0,
      )
      .sort((first, second) => isOpen(second) - isOpen(first))
      .map((account) => [phone, account]);
  });
}

/** Returns whether every store was compared, which needs a server that stayed unchanged. */
async function drainAndCompareStores(simulation) {
  const { backend } = simulation;
  const writeCount = await backend.readWriteCount();
  const recordRows = await backend.readRecordRows();
  await simulation.advanceTime(TICK_MS);
  const startMs = backend.clock.now();
  const refusals = [];
  let isUnchanged = true;
  for (const [phone, account] of listStores(simulation)) {
    await waitUntilDrained(simulation, phone, account, startMs);
    isUnchanged &&= (await backend.readWriteCount()) === writeCount;
    if (isUnchanged) checkPhoneEqualsServer(phone, account, recordRows);
    refusals.push(...selectRefusals(phone.getState()));
  }
  if (isUnchanged) simulation.finalRefusals = refusals;
  return isUnchanged;
}

async function waitUntilConverged(simulation) {
  const { delayedRequests } = simulation.network;
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const isUnchanged = await drainAndCompareStores(simulation);
    if (isUnchanged && delayedRequests.length === 0) return;
    while (delayedRequests.length > 0) await deliverLateRequest(simulation);
  }
  assert.fail('The sync sequence keeps advancing without new changes');
}

/** Ends all faults, and checks that every store comes to equal the server. */
export async function checkConvergence(simulation) {
  simulation.trace.push('clear all faults');
  for (const phone of simulation.phones) {
    phone.faults.clear();
    phone.isOnline = true;
  }
  for (const recover of simulation.pendingRecoveries) await recover();
  await waitUntilConverged(simulation);

  // No traffic is delivered after this relaunch, so each phone shows only what it had stored.
  const recordRows = await simulation.backend.readRecordRows();
  for (const [phone, account] of listStores(simulation)) {
    if (phone.getUser()?.id !== account.userId) continue;
    phone.launchApp();
    await simulation.runPhones();
    checkPhoneEqualsServer(phone, account, recordRows);
  }
}
