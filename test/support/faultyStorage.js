import { createMemoryStorage } from './memoryStorage.js';

/**
 * A `storage` service that awaits `hooks.beforeRead(keys)` before each read and
 * `hooks.beforeWrite(key, value)` before each written or removed key. A hook that throws fails the
 * operation, and one that never settles is an app kill. Batches are deliberately not atomic.
 */
export function createFaultyStorage(hooks = {}, memoryStorage = createMemoryStorage()) {
  function open(name) {
    const store = memoryStorage.open(name);

    async function read(keys, readValues) {
      await hooks.beforeRead?.(keys);
      return readValues();
    }

    async function write(pairs) {
      for (const [key, value] of pairs) {
        await hooks.beforeWrite?.(key, value);
        await (value === null ? store.removeItem(key) : store.setItem(key, value));
      }
      await hooks.afterWrite?.();
    }

    return {
      getItem: (key) => read([key], () => store.getItem(key)),
      getMany: (keys) => read(keys, () => store.getMany(keys)),
      getAllKeys: () => read([], store.getAllKeys),
      setItem: (key, value) => write([[key, value]]),
      setMany: (entries) => write(Object.entries(entries)),
      removeItem: (key) => write([[key, null]]),
      removeMany: (keys) => write(keys.map((key) => [key, null])),
      clear: async () => write((await store.getAllKeys()).map((key) => [key, null])),
    };
  }

  return { open, hooks, databases: memoryStorage.databases };
}

export function throwStorageError() {
  throw Object.assign(new Error('Injected storage failure'), { name: 'InjectedStorageError' });
}
