import { AREA_PREFIX } from './storageKeys.js';

/**
 * Returns a namespace of an OrderedStorage for JSON values that are not records. Its writes are
 * ordered with the store's own, and stay with the store's user after sign-out.
 */
export function createStorageArea(storage, namespace) {
  const prefix = `${AREA_PREFIX}${namespace}/`;
  return {
    read: (key) => storage.read(prefix + key),
    write: (key, value) => storage.write(prefix + key, value),
    remove: (key) => storage.write(prefix + key, null),
    /** Resolves with all values by key. It lists every key of the store, so call it rarely. */
    async readAll() {
      const keys = await storage.listKeys(prefix);
      const values = await storage.readMany(keys);
      const pairs = keys.map((key, index) => [key.slice(prefix.length), values[index]]);
      return Object.fromEntries(pairs.filter(([, value]) => value !== null));
    },
  };
}
