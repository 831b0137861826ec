import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillFields,
  pressControl,
  renderApp,
  reportLayout,
  TEST_OWNER,
} from './support/renderApp.js';

async function openNewDiagram() {
  fireEvent.press((await screen.findAllByRole('button', { name: 'New estimate' }))[0]);
  await pressControl('Retail', 'radio');
  await fillFields({
    'Customer name': 'Dana Whitfield',
    Year: '2021',
    Make: 'Honda',
    Model: 'Accord',
  });
  await pressControl('Continue to diagram');
  await screen.findByText('2021 Honda Accord', { includeHiddenElements: true });
  reportLayout();
}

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

test('a user holds a panel, takes a photo by torchlight and views it', async () => {
  await renderApp();
  await openNewDiagram();
  fireEvent(await screen.findByRole('button', { name: /^Hood,/ }), 'longPress');
  await pressControl('Open camera');
  await pressControl('Turn torch on');
  await pressControl('Take photo');
  await pressControl('View last photo');

  expect(await screen.findByLabelText('Photo: Hood')).toBeOnTheScreen();
});
