import { getStoreName, RECORD_PREFIX } from '../../src/redux/localStore/storageKeys.js';
import { selectSessionStatus, selectUser } from '../../src/redux/session/sessionSelectors.js';
import { restoreSession, watchSession } from '../../src/redux/session/sessionThunks.js';
import { createAppStore } from '../../src/redux/store.js';
import { fetchSubscription } from '../../src/services/api/billingApi.js';
import { createTestServices } from '../support/createTestServices.js';
import { createFaultyStorage } from '../support/faultyStorage.js';
import { createManualClock } from '../support/manualClock.js';
import { createMemoryFiles } from '../support/memoryFiles.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { StorageFaults } from './StorageFaults.js';

const API_URL = 'https://localhost';

function createKeychain(store) {
  return {
    getSession: async () => JSON.parse(await store.getItem('session')),
    setSession: (session) => store.setItem('session', JSON.stringify(session)),
    clearSession: () => store.removeItem('session'),
  };
}

/** A device: storage that lasts, and runs of the real app that a kill ends without any cleanup. */
export class SimulatedPhone {
  isOnline = true;
  skewChangedAtMs = 0;

  #simulation;
  #memoryStorage = createMemoryStorage();
  #files = createMemoryFiles();
  #skewMs = 0;
  #idCount = 0;

  /** @param {object[]} parameters.accounts The people who sign in on this phone. */
  constructor({ simulation, name, accounts }) {
    this.#simulation = simulation;
    this.name = name;
    this.accounts = accounts;
  }

  /** Kills the running app, if any, and starts it again. */
  launchApp() {
    if (this.faults) this.faults.isKilled = true;
    const faults = new StorageFaults();
    const storage = createFaultyStorage(faults, this.#memoryStorage);
    const launchTimeMs = this.#simulation.backend.clock.now();
    const clock = createManualClock(() => launchTimeMs);
    clock.setSkew(this.#skewMs);
    const adapter = (config) =>
      faults.isKilled
        ? new Promise(() => {})
        : this.#simulation.network.sendRequest({ phone: this, clock, config });

    const services = createTestServices({
      apiUrl: API_URL,
      axiosOptions: { adapter },
      billing: { getStatus: (options) => fetchSubscription(services.api, options) },
      clock,
      files: this.#files,
      ids: { createId: () => this.#createId() },
      keychain: createKeychain(storage.open('keychain')),
      storage,
    });
    Object.assign(this, { faults, services, store: createAppStore(services) });
    this.store.dispatch(watchSession());
    this.#simulation.startTask(this.store.dispatch(restoreSession()));
  }

  getState() {
    return this.store.getState();
  }

  /** The signed-in user, or null. */
  getUser() {
    return selectSessionStatus(this.getState()) === 'signedIn' ? selectUser(this.getState()) : null;
  }

  getNextId() {
    return `${this.name}-${this.#idCount + 1}`;
  }

  setClockSkew(skewMs) {
    this.#skewMs = skewMs;
    this.skewChangedAtMs = this.#simulation.backend.clock.now();
    this.services.clock.setSkew(skewMs);
  }

  /** Reads `{serverCopy, edits}` of every record of `user` straight from storage. */
  listStoredEntries(user) {
    const values = this.#memoryStorage.databases.get(getStoreName(API_URL, user)) ?? [];
    return [...values]
      .filter(([key]) => key.startsWith(RECORD_PREFIX))
      .map(([, json]) => JSON.parse(json));
  }

  #createId() {
    const id = this.getNextId();
    this.#idCount += 1;
    this.#simulation.wireLog.creatorIdsById.set(id, this.getState().records.actor?.userId);
    return id;
  }
}
