import { Mutex } from 'async-mutex';
import { OrderedStorage } from './OrderedStorage.js';

/** Holds the open local store of one Redux store. */
export class LocalStoreRegistry {
  /** @type {import('./LocalStore.js').LocalStore | null} */
  current = null;
  /** Serializes opening, closing and dropping. */
  lifecycleMutex = new Mutex();

  #services;
  #storagesByName = new Map();

  constructor(services) {
    this.#services = services;
  }

  getOpenStore() {
    if (!this.current) throw new Error('No local store is open; dispatch openLocalStore first');
    return this.current;
  }

  /** A storage outlives its store's closing, so that writes failing at sign-out are still retried. */
  getStorage(name) {
    if (!this.#storagesByName.has(name)) {
      const { storage, clock } = this.#services;
      this.#storagesByName.set(name, new OrderedStorage({ store: storage.open(name), clock }));
    }
    return this.#storagesByName.get(name);
  }
}
