import packageManifest from '../../../package.json';
import { createApiClient } from '../../../src/services/api/createApiClient.js';
import { systemClock } from '../../../src/services/systemClock.js';
import { API_PATH } from '../paths.js';
import { appState } from './appState.js';
import { createLocalBilling } from './billing.js';
import { camera } from './camera.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { keychain } from './keychain.js';
import { links } from './links.js';
import { network } from './network.js';
import { pdf } from './pdf.js';
import { photoPicker } from './photoPicker.js';
import { scanner } from './scanner.js';
import { share } from './share.js';
import { storage } from './storage.js';

/** @returns {import('../../../src/services/interfaces.js').Services} */
export function createBrowserServices() {
  const config = { apiUrl: `${location.origin}${API_PATH}`, appVersion: packageManifest.version };
  const api = createApiClient({ baseUrl: config.apiUrl, appVersion: config.appVersion });
  return {
    config,
    api,
    storage,
    keychain,
    network,
    appState,
    clock: systemClock,
    ids: { createId: () => crypto.randomUUID() },
    billing: createLocalBilling(api),
    links,
    files,
    pdf,
    share,
    camera,
    scanner,
    photoPicker,
    documentPicker,
    haptics,
  };
}
