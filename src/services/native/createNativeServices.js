import { createApiClient } from '../api/createApiClient.js';
import { systemClock } from '../systemClock.js';
import { appState } from './appState.js';
import { createBilling } from './billing.js';
import { camera } from './camera.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { ids } from './ids.js';
import { createKeychain } from './keychain.js';
import { links } from './links.js';
import { createNetwork } from './network.js';
import { parseApiUrl } from './parseApiUrl.js';
import { pdf } from './pdf.js';
import { photoPicker } from './photoPicker.js';
import { scanner } from './scanner.js';
import { share } from './share.js';
import { storage } from './storage.js';

/** @returns {import('../interfaces.js').Services} */
export function createNativeServices({ apiUrl, appVersion }) {
  const config = { apiUrl: parseApiUrl(apiUrl), appVersion };
  const api = createApiClient({ baseUrl: config.apiUrl, appVersion });
  return {
    config,
    api,
    storage,
    keychain: createKeychain(storage),
    network: createNetwork(config),
    appState,
    clock: systemClock,
    ids,
    billing: createBilling({ api, links }),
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
