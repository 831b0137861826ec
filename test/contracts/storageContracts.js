export const STORAGE_CONTRACTS = [
  {
    title: 'storage reads a missing key as null',
    run: async ({ storage }) => {
      const store = storage.open('missing');
      await store.setMany({ first: 'é€😀' });
      return [await store.getItem('second'), await store.getMany(['first', 'second'])];
    },
    expected: [null, { first: 'é€😀', second: null }],
  },
  {
    title: 'storage removes only the named keys',
    run: async ({ storage }) => {
      const store = storage.open('removal');
      await store.setMany({ first: '1', second: '2', third: '3' });
      await store.removeItem('first');
      await store.removeMany(['second', 'unknown']);
      return store.getAllKeys();
    },
    expected: ['third'],
  },
  {
    title: 'storage clears one store and keeps another',
    run: async ({ storage }) => {
      const names = ['cleared', 'kept'];
      for (const name of names) await storage.open(name).setItem('key', name);
      await storage.open('cleared').clear();
      return Promise.all(names.map((name) => storage.open(name).getItem('key')));
    },
    expected: [null, 'kept'],
  },
  {
    title: 'keychain returns the latest session',
    run: async ({ keychain }) => {
      await keychain.setSession({ token: 'first' });
      await keychain.setSession({ token: 'second', user: { name: 'Zoë' } });
      return keychain.getSession();
    },
    expected: { token: 'second', user: { name: 'Zoë' } },
  },
  {
    title: 'keychain returns null once cleared',
    run: async ({ keychain }) => {
      await keychain.setSession({ token: 'first' });
      await keychain.clearSession();
      return keychain.getSession();
    },
    expected: null,
  },
];
