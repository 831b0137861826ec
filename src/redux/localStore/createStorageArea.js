import { AREA_PREFIX } from './storageKeys.js';

/**
 * Returns a namespace of an OrderedStorage for JSON values that are not records. Its writes are
 * ordered with the store's own, and stay with the store's user after sign-out.
 *
 * @param {import('./DurableKeySet.js').DurableKeySet} store.areaKeys
 */
export function createStorageArea({ storage, areaKeys }, namespace) {
  const prefix = `${AREA_PREFIX}${namespace}/`;
  return {
    read: (key) => storage.read(prefix + key),
    write(key, value) {
      areaKeys.addKeys([prefix + key]);
      return storage.write(prefix + key, value);
    },
    remove(key) {
      storage.write(prefix + key, null);
      areaKeys.removeKeys([prefix + key]);
      return storage.waitUntilDurable();
    },
    /** Resolves with all values by key. */
    async readAll() {
      const keys = areaKeys.listKeys(prefix);
      const values = await storage.readMany(keys);
      const pairs = keys.map((key, index) => [key.slice(prefix.length), values[index]]);
      return Object.fromEntries(pairs.filter(([, value]) => value !== null));
    },
  };
}
