import { renderAsync, screen } from '@testing-library/react-native';
import { createApp } from '../../../src/App.js';
import { createRecordingBilling } from '../../support/createRecordingBilling.js';
import { buildDiagramRecords } from '../../support/diagramFixture.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';
import { pressControl, reportLayout, TEST_OWNER } from './renderApp.js';

/** Renders the whole app offline, with one estimate and `otherRecords`. */
export async function renderOfflineApp({ role = 'owner', estimate, otherRecords = [] } = {}) {
  const user = { ...TEST_OWNER.user, role };
  const { services, close } = await startOfflineTestPhone({
    user,
    records: [...buildDiagramRecords({ estimate }), ...otherRecords],
    billing: createRecordingBilling(user),
    haptics: { playTap: jest.fn(), playHold: jest.fn() },
  });
  await close();
  await services.keychain.setSession({ token: 'token', user });
  const App = createApp(services);
  await renderAsync(<App />);
  return services;
}

export async function openEstimate(options) {
  const services = await renderOfflineApp(options);
  await pressControl(/Dana Whitfield/);
  return services;
}

export async function waitForDiagram() {
  await screen.findByRole('button', { name: 'Review' });
  reportLayout();
}
