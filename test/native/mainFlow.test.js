import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openNewDiagram } from './support/estimateSteps.js';
import { fillFields, pressControl, renderApp, TEST_OWNER } from './support/renderApp.js';

test('a user signs in, marks three dents and shares their PDF', async () => {
  const { share } = await renderApp({ isSignedIn: false });
  await fillFields({ 'E-mail': TEST_OWNER.email, Password: TEST_OWNER.password });
  await pressControl('Sign in');

  await openNewDiagram();
  await pressControl('Quarter', 'radio');
  for (let index = 0; index < 3; index += 1) await pressControl(/^Hood,/);
  await pressControl('Review');
  await pressControl('Share PDF');

  await waitFor(() => expect(share.shareFile).toHaveBeenCalled());
  expect(share.shareFile.mock.calls[0][0].html).toContain('$120.00');
});

test('a user holds a panel, takes a photo and views it', async () => {
  await renderApp();
  await openNewDiagram();
  fireEvent(await screen.findByRole('button', { name: /^Hood,/ }), 'longPress');
  await pressControl('Open camera');
  await pressControl('Take photo');
  await pressControl('View last photo');

  expect(await screen.findByLabelText('Photo: Hood')).toBeOnTheScreen();
});

test('the camera starts once access is granted in Settings', async () => {
  const { appState, camera } = await renderApp();
  await openNewDiagram();
  fireEvent(await screen.findByRole('button', { name: /^Hood,/ }), 'longPress');
  camera.requestPermission.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await pressControl('Open camera');
  await pressControl('Open Settings');

  await act(async () => appState.emit('active'));

  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeVisible();
});
