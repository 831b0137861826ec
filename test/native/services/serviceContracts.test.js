import '../support/mockDeviceLibraries.js';
import axios from 'axios';
import packageManifest from '../../../package.json';
import { createNativeServices } from '../../../src/services/native/createNativeServices.js';
import { SERVICE_CONTRACTS } from '../../contracts/serviceContracts.js';
import { createMockDevice } from '../support/createMockDevice.js';

// The test server speaks plain HTTP, which a release refuses.
jest.mock('../../../src/services/native/parseApiUrl.js', () => ({ parseApiUrl: (url) => url }));
// The preset has no XMLHttpRequest.
axios.defaults.adapter = 'fetch';

const { apiUrl, owner } = JSON.parse(process.env.TEST_SERVER);

test.each(SERVICE_CONTRACTS)('$title', async ({ run, expected }) => {
  const services = createNativeServices({ apiUrl, appVersion: packageManifest.version });

  expect(await run(services, createMockDevice(owner.token))).toEqual(expected);
});
