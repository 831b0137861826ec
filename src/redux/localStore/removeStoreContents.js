import { readStoreContents } from './readStoreContents.js';
import { CURSOR_KEY, INDEX_PREFIX, META_KEY, RECORD_PREFIX } from './storageKeys.js';

const MAX_KEYS_PER_REMOVAL = 500;

function removeKeys(storage, keys) {
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_REMOVAL) {
    storage.writeMany(keys.slice(start, start + MAX_KEYS_PER_REMOVAL).map((key) => [key, null]));
  }
}

/** Empties a closed store. With `keepUnsynced`, only records without pending changes are removed. */
export async function removeStoreContents(storage, { keepUnsynced }) {
  const keys = await storage.listKeys('');
  const cache = keepUnsynced ? (await readStoreContents(storage)).cache : null;
  const isRemovable = (key) => !cache || (key.startsWith(RECORD_PREFIX) && !cache.isPending(key));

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
