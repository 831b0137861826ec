import axios from 'axios';
import { closeLocalStore } from '../../src/redux/localStore/localStoreThunks.js';
import { signIn } from '../../src/redux/session/authThunks.js';
import { restoreSession, watchSession } from '../../src/redux/session/sessionThunks.js';
import { runTransition } from '../../src/redux/session/sessionTransitions.js';
import { createAppStore } from '../../src/redux/store.js';
import { syncNow } from '../../src/redux/sync/syncThunks.js';
import { fetchSubscription } from '../../src/services/api/billingApi.js';
import { createTestServices, rejectAsOffline } from './createTestServices.js';
import { createEstimate } from './phoneActions.js';

/** Starts the real store as the app does: signed out, unless the keychain holds a session. */
export async function startSessionPhone(server, serviceOverrides) {
  const sendOverHttp = axios.getAdapter('http');
  let store;
  let stopWatching;

  const phone = {
    isOnline: true,
    dispatch: (action) => store.dispatch(action),
    getState: () => store.getState(),
    getSession: () => store.getState().session,
    async signIn({ email, password }) {
      await store.dispatch(signIn({ email, password }));
      await phone.sync();
    },
    async sync() {
      if (phone.getSession().status === 'signedIn') await store.dispatch(syncNow());
      await waitForTransitions();
    },
    createEstimate: (customerName) => createEstimate(phone, { customerName }),
    /** Every value in every store on the phone, as one string. */
    readStoredText: () =>
      [...phone.services.storage.databases.values()]
        .flatMap((values) => [...values.values()])
        .join('\n'),
    async enterForeground() {
      phone.services.appState.emit('active');
      await waitUntil(() => !phone.getSession().isChecking);
      await waitForTransitions();
    },
    /** Keeps only what is durable: the storage and the keychain. */
    async restart() {
      stopWatching();
      await store.dispatch(closeLocalStore());
      const { storage, keychain } = phone.services;
      await launchApp({ storage, keychain });
    },
  };

  function waitUntil(isDone) {
    return new Promise((resolve) => {
      const resolveIfDone = () => isDone() && resolve();
      store.subscribe(resolveIfDone);
      resolveIfDone();
    });
  }

  function waitForTransitions() {
    return store.dispatch(runTransition(null, () => {}));
  }

  async function launchApp(durableServices) {
    const getStatus = (options) => fetchSubscription(phone.services.api, options);
    phone.services = createTestServices({
      apiUrl: server.url,
      axiosOptions: {
        adapter: (config) => (phone.isOnline ? sendOverHttp(config) : rejectAsOffline()),
      },
      billing: { getStatus, restore: getStatus },
      ...serviceOverrides,
      ...durableServices,
    });
    store = createAppStore(phone.services);
    stopWatching = store.dispatch(watchSession());
    await store.dispatch(restoreSession());
    await waitForTransitions();
  }

  await launchApp();
  return phone;
}
