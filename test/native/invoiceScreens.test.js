import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressControl, renderApp, reportLayout } from './support/renderApp.js';

async function finishLotOfOneCar() {
  fireEvent.press((await screen.findAllByRole('button', { name: 'New estimate' }))[0]);
  await pressControl('Route', 'radio');
  await fillFields({ 'Customer name': 'Metro Ford', Year: '2021', Make: 'Ford', Model: 'Edge' });
  await pressControl('Continue to diagram');
  await screen.findByRole('button', { name: 'Next car' });
  reportLayout();
  await pressControl(/^Hood,/);
  await pressControl('Done');
}

test('a lot is invoiced, paid and put on a statement', async () => {
  const { share } = await renderApp();
  await finishLotOfOneCar();

  await pressControl('Create invoice');
  await pressControl('Issue invoice');
  await pressControl('Record payment');
  await pressControl('Check', 'radio');
  await fillFields({ Reference: '00731' });
  await pressControl('Save payment');
  await pressControl('More actions');
  await pressControl('Customer statement');
  await pressControl('Share statement');

  await waitFor(() => expect(share.shareFile).toHaveBeenCalled());
  expect(share.shareFile.mock.calls[0][0].html).toContain('Check 00731');
});
