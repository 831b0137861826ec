import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/services/api/createApiClient.js';
import { createManualClock } from './manualClock.js';
import { createMemoryFiles } from './memoryFiles.js';
import { createMemoryStorage } from './memoryStorage.js';

const APP_VERSION = '1.0.0';

/** A `network` or `appState` service whose events the test sends with `emit`. */
function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createMemoryKeychain() {
  let serializedSession = 'null';
  return {
    getSession: async () => JSON.parse(serializedSession),
    async setSession(session) {
      serializedSession = JSON.stringify(session);
    },
    async clearSession() {
      serializedSession = 'null';
    },
  };
}

/** An axios adapter for a phone in airplane mode. It opens no socket. */
export function rejectAsOffline() {
  return Promise.reject(Object.assign(new Error('Network Error'), { isAxiosError: true }));
}

/**
 * In-memory services for Node. Without `apiUrl` every request fails as a network error. Any other
 * option replaces or adds the service of that name.
 */
export function createTestServices({ apiUrl, axiosOptions, ...overrides } = {}) {
  const config = { apiUrl: apiUrl ?? 'https://localhost', appVersion: APP_VERSION };
  return {
    config,
    api: createApiClient({
      baseUrl: config.apiUrl,
      appVersion: config.appVersion,
      proxy: false,
      ...(!apiUrl && { adapter: rejectAsOffline }),
      ...axiosOptions,
    }),
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    keychain: createMemoryKeychain(),
    network: createEventSource(),
    appState: createEventSource(),
    clock: createManualClock(),
    ids: { createId: randomUUID },
    share: { async removeSharedFiles() {} },
    haptics: { playTap() {}, playHold() {} },
    ...overrides,
  };
}
