import { clear, createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

export const storage = {
  open(name) {
    const store = createStore(name, 'items');
    return {
      getItem: async (key) => (await get(key, store)) ?? null,
      setItem: (key, value) => set(key, value, store),
      removeItem: (key) => del(key, store),
      async getMany(requestedKeys) {
        const values = await getMany(requestedKeys, store);
        return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
      },
      setMany: (entries) => setMany(Object.entries(entries), store),
      removeMany: (removedKeys) => delMany(removedKeys, store),
      getAllKeys: () => keys(store),
      clear: () => clear(store),
    };
  },
};
