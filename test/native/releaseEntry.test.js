import './support/mockDeviceLibraries.js';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// Babel inlines DENTWRIGHT_API_URL, which the tests do not set.
jest.mock('../../src/services/native/parseApiUrl.js', () => ({
  parseApiUrl: () => JSON.parse(process.env.TEST_SERVER).apiUrl,
}));

test('index.js registers an app that opens on Sign in with the native adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const [name, getApp] = registerComponent.mock.lastCall;
  const App = getApp();

  await renderAsync(<App />);

  expect(name).toBe('Dentwright');
  expect(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 })).toBeVisible();
});
