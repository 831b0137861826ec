import { renderAsync, screen } from '@testing-library/react-native';
import { createApp } from '../../../src/App.js';
import { createRecordingBilling } from '../../support/createRecordingBilling.js';
import { buildDiagramRecords } from '../../support/diagramFixture.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';
import { pressControl, reportLayout, TEST_OWNER } from './renderApp.js';

/** Renders the whole app offline, and opens its only estimate from the list. */
export async function openEstimate({ role = 'owner', estimate, otherRecords = [] } = {}) {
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
  await pressControl(/Dana Whitfield/);
  return services;
}

export async function waitForDiagram() {
  await screen.findByRole('button', { name: 'Review' });
  reportLayout();
}
