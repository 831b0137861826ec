import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressControl, renderApp, reportLayout } from './support/renderApp.js';

async function finishLotOfOneCar(fields) {
  fireEvent.press((await screen.findAllByRole('button', { name: 'New estimate' }))[0]);
  await pressControl('Route', 'radio');
  await fillFields({
    'Customer name': 'Metro Ford',
    Year: '2021',
    Make: 'Ford',
    Model: 'Edge',
    ...fields,
  });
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

test('a scanned VIN finds its invoice', async () => {
  const vin = '2FMPK4J96MBA00001';
  const { scanner } = await renderApp();
  await finishLotOfOneCar({ 'Customer name': 'Harbor Ford', VIN: vin });
  await pressControl('Create invoice');
  await pressControl('Issue invoice');
  await screen.findByRole('button', { name: 'Share invoice' });
  await pressControl('Back');
  await pressControl('Menu');
  await pressControl('Invoices');
  const searchField = await screen.findByLabelText('Search invoices');
  await pressControl('Scan VIN');
  await waitFor(() => expect(scanner.ScannerView).toHaveBeenCalled());

  await act(async () => scanner.ScannerView.mock.lastCall[0].onScan(`I${vin}`));

  expect(searchField).toHaveDisplayValue(vin);
  expect(screen.getByText('Harbor Ford')).toBeVisible();
});
