import { readStoreContents } from './readStoreContents.js';
import { CURSOR_KEY, getEntryKey, INDEX_PREFIX, META_KEY, RECORD_PREFIX } from './storageKeys.js';

const MAX_KEYS_PER_REMOVAL = 500;

function removeKeys(storage, keys) {
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_REMOVAL) {
    storage.writeMany(keys.slice(start, start + MAX_KEYS_PER_REMOVAL).map((key) => [key, null]));
  }
}

function listLinkedKeys({ billings = {}, vehicles = [] } = {}) {
  return [
    ...Object.keys(billings).map((invoiceId) => getEntryKey('invoice', invoiceId)),
    ...vehicles.map(({ estimateId }) => getEntryKey('estimate', estimateId)),
  ];
}

/**
 * An invoice and its estimates are kept together. Given back only one of them, a restored server
 * could bill the car again.
 */
async function collectKeptKeys(storage) {
  const { cache } = await readStoreContents(storage);
  const keys = new Set(cache.listPendingKeys());
  // Iterating a Set also visits the keys that are added meanwhile.
  for (const key of keys) {
    await cache.loadEntries([key]);
    listLinkedKeys(cache.getLastKnownView(key)).forEach((linkedKey) => keys.add(linkedKey));
  }
  return keys;
}

/** Empties a closed store. With `keepUnsynced`, it removes only the records that no unsynced work needs. */
export async function removeStoreContents(storage, { keepUnsynced }) {
  const keys = await storage.listKeys('');
  const keptKeys = keepUnsynced ? await collectKeptKeys(storage) : null;
  const isRemovable = (key) => !keptKeys || (key.startsWith(RECORD_PREFIX) && !keptKeys.has(key));

  // In this order, an interrupted removal leaves a store that the next first download repairs, and
  // that never continues its number series without its counters.
  removeKeys(storage, keepUnsynced ? [CURSOR_KEY] : [CURSOR_KEY, META_KEY]);
  removeKeys(
    storage,
    keys.filter((key) => key.startsWith(INDEX_PREFIX)),
  );
  removeKeys(storage, keys.filter(isRemovable));
  await storage.flush();
}
