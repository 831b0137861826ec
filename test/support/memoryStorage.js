const MAX_KEYS_PER_READ = 500;
const MAX_VALUE_LENGTH = 2_000_000;

/** The `storage` service in memory. It enforces the limits that async-storage has on Android. */
export function createMemoryStorage(databases = new Map()) {
  function open(name) {
    if (!databases.has(name)) databases.set(name, new Map());
    const values = databases.get(name);

    function setValue(key, value) {
      if (value.length > MAX_VALUE_LENGTH) throw new Error(`Value of ${key} exceeds 2 MB`);
      values.set(key, value);
    }

    return {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => setValue(key, value),
      removeItem: async (key) => void values.delete(key),
      async getMany(keys) {
        if (keys.length > MAX_KEYS_PER_READ) throw new Error(`getMany got ${keys.length} keys`);
        return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
      },
      setMany: async (entries) =>
        Object.entries(entries).forEach(([key, value]) => setValue(key, value)),
      removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
      getAllKeys: async () => [...values.keys()],
      clear: async () => values.clear(),
    };
  }

  return { open, databases };
}
