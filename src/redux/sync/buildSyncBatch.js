import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { parseEntryKey, RECORD_PREFIX } from '../localStore/storageKeys.js';

/** A character takes three UTF-8 bytes at most, so this stays below the server's 5 MB. */
const MAX_BATCH_JSON_LENGTH = 1_000_000;
const KINDS = Object.keys(RECORD_KINDS);

/** Resident kinds go first, because estimates depend on price list versions. */
function compareRestoreOrder(firstKey, secondKey) {
  const getKindIndex = (key) => KINDS.indexOf(parseEntryKey(key).kind);
  if (firstKey === secondKey) return 0;
  return getKindIndex(firstKey) - getKindIndex(secondKey) || (firstKey < secondKey ? -1 : 1);
}

/**
 * Without a position the phone cannot know what the server has, so it offers every copy that it
 * holds. That refills a restored server, and tells the phone which of its copies are obsolete.
 */
async function listRestoreKeys({ cursor, storage }) {
  const { position, lastRestoredKey } = cursor;
  if (position !== null && lastRestoredKey === null) return [];
  const keys = await storage.listKeys(RECORD_PREFIX);
  return keys
    .filter((key) => lastRestoredKey === null || compareRestoreOrder(key, lastRestoredKey) > 0)
    .sort(compareRestoreOrder);
}

function tryAddChange(batch, change) {
  const jsonLength = batch.jsonLength + JSON.stringify(change).length;
  const isFull = batch.changes.length >= batch.maxChangeCount || jsonLength > MAX_BATCH_JSON_LENGTH;
  if (isFull && batch.changes.length > 0) return false;
  batch.changes.push(change);
  batch.jsonLength = jsonLength;
  return true;
}

/**
 * Collects the changes of the next request: restores first, then pending changes in their order.
 * `restoredKeyCount` counts the leading `restoreKeys` that it covers.
 */
export async function buildSyncBatch(localStore, { ids, maxChangeCount }) {
  const batch = {
    maxChangeCount,
    changes: [],
    pendingChanges: [],
    restoredKeyCount: 0,
    jsonLength: 0,
  };

  localStore.restoreKeys ??= await listRestoreKeys(localStore);
  const { restoreKeys, storage } = localStore;
  for (const entry of await storage.readMany(restoreKeys.slice(0, maxChangeCount))) {
    const record = entry?.serverCopy;
    if (record && !tryAddChange(batch, { id: ids.createId(), type: 'restore', record })) break;
    batch.restoredKeyCount += 1;
  }
  if (batch.restoredKeyCount < restoreKeys.length) return { ...batch, hasMore: true };

  for (const pending of localStore.cache.listPendingChanges()) {
    if (!tryAddChange(batch, pending.change)) return { ...batch, hasMore: true };
    batch.pendingChanges.push(pending);
    localStore.lastSentSequence = Math.max(localStore.lastSentSequence, pending.sequence);
  }
  return { ...batch, hasMore: false };
}
