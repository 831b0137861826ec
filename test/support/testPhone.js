import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { closeLocalStore, openLocalStore } from '../../src/redux/localStore/localStoreThunks.js';
import { loadRecords } from '../../src/redux/records/recordThunks.js';
import { createAppStore } from '../../src/redux/store.js';
import { syncNow } from '../../src/redux/sync/syncThunks.js';
import { createTestServices, rejectAsOffline } from './createTestServices.js';

/**
 * Starts the real store as `user`, and waits for its first sync. Timers fire only in
 * `services.clock.advance`, so later syncs happen when the test calls `sync`.
 *
 * @param {Function} [options.adapter] An axios adapter to use in place of HTTP.
 * @param {object} [options.serviceOptions] Any further options go to `createTestServices`.
 */
export async function startTestPhone({
  token,
  user,
  adapter = axios.getAdapter('http'),
  axiosOptions,
  ...serviceOptions
}) {
  let isOnline = true;
  const sendRequest = (config) =>
    isOnline ? phone.interceptRequest(config, () => adapter(config)) : rejectAsOffline();
  const services = createTestServices({
    ...serviceOptions,
    axiosOptions: { ...axiosOptions, adapter: sendRequest },
  });
  services.api.setToken(token);

  const phone = {
    user,
    services,
    store: createAppStore(services),
    dispatch: (action) => phone.store.dispatch(action),
    getState: () => phone.store.getState(),
    /** A test can replace this to observe, delay or drop requests. */
    interceptRequest: (config, send) => send(),
    sync: () => phone.dispatch(syncNow()),
    close: () => phone.dispatch(closeLocalStore()),
    async loadRecord(kind, id) {
      const [record] = await phone.dispatch(loadRecords({ kind, ids: [id] }));
      return record;
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      services.network.emit(isOnline);
    },
    /** Starts a new Redux store over the same storage. */
    async restart() {
      await phone.close();
      phone.store = createAppStore(services);
      await phone.dispatch(openLocalStore({ user }));
      services.network.emit(isOnline);
      await phone.sync();
    },
  };
  await phone.dispatch(openLocalStore({ user }));
  await phone.sync();
  return phone;
}

/** Starts a phone that has downloaded `records` and has been offline since. It needs no server. */
export async function startOfflineTestPhone({ user, records = [], ...serviceOptions } = {}) {
  const phoneUser = { id: randomUUID(), orgId: randomUUID(), role: 'owner', ...user };
  const serverTime = new Date(serviceOptions.clock?.now() ?? Date.now()).toISOString();
  const defaults = { authorId: phoneUser.id, createdAt: serverTime, updatedAt: serverTime };
  const download = {
    results: [],
    records: records.map((record) => ({ ...defaults, ...record })),
    removed: [],
    position: 'downloaded',
    hasMore: false,
    serverTime,
  };
  const adapter = async ({ url }) => ({
    status: 200,
    data: JSON.stringify(url === '/sync' ? download : { series: 'A' }),
  });
  const phone = await startTestPhone({
    token: 'token',
    user: phoneUser,
    adapter,
    ...serviceOptions,
  });
  phone.setOnline(false);
  await phone.sync();
  return phone;
}
