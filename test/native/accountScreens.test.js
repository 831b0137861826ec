import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressControl, renderApp } from './support/renderApp.js';

const findHeading = (name) => screen.findByRole('heading', { name });

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}

async function openSettings() {
  await pressControl('Menu');
  await pressControl('Settings');
}

test("an invitation's link opens Join a team with its e-mail and code", async () => {
  await renderApp({ isSignedIn: false });
  await findHeading('Dentwright');
  await openLink('dentwright://join?email=noor%2Bhail%40shop.test&code=01234567');

  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('01234567');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor+hail@shop.test');
});

test('a reset link that launches the app has a way back to sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(
    'dentwright://reset?email=a%40shop.test&code=01234567',
  );
  await renderApp({ isSignedIn: false });
  await findHeading('Choose a new password');

  await pressControl('Back');
  expect(await findHeading('Dentwright')).toBeVisible();
});

test('a link that is opened while signed in asks to sign out first', async () => {
  await renderApp();
  await findHeading('Estimates');
  await openLink('dentwright://join?email=a%40shop.test&code=01234567');
  expect(await findHeading('Sign out to use this link')).toBeVisible();
});

test('Manage billing in Settings goes through Billing', async () => {
  const { billing } = await renderApp();
  await openSettings();
  await pressControl(/Manage billing/);
  expect(billing.calls).toContain('openManage');
});

test('a screen that crashes shows a way back to the list', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { config } = await renderApp();
  // Settings is the only screen that reads the version while it renders.
  Object.defineProperty(config, 'appVersion', {
    get() {
      throw new Error('Injected render failure');
    },
  });
  await openSettings();
  await findHeading('This screen ran into a problem');

  await pressControl('Go back');
  expect(await findHeading('Estimates')).toBeVisible();
  consoleError.mockRestore();
});
