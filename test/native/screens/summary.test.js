import { screen } from '@testing-library/react-native';
import { openEstimate } from '../support/offlineEstimate.js';
import { pressControl } from '../support/renderApp.js';

const ROOF_DAMAGE = { panels: { roof: { dime: 1 } } };

test('an empty draft offers the diagram instead of an approval', async () => {
  await openEstimate();

  await pressControl('Review');

  expect(await screen.findByRole('button', { name: 'Mark dents' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Mark approved' })).toBeNull();
});

test('the Undo of a suggested charge names the charge', async () => {
  await openEstimate({ estimate: { ...ROOF_DAMAGE, bodyStyle: 'suv' } });
  await pressControl('Review');

  await pressControl(/^Add .*Large roof markup/);

  expect(await screen.findByText('Large roof markup added')).toBeOnTheScreen();
});

test('an invoiced retail job suggests no more charges', async () => {
  await openEstimate({ estimate: { ...ROOF_DAMAGE, bodyStyle: 'suv', status: 'invoiced' } });

  await screen.findByRole('button', { name: 'Share PDF' });

  expect(screen.queryByText('Large roof markup')).toBeNull();
});

test('the total at current prices includes sales tax, as the total above it does', async () => {
  const estimate = { ...ROOF_DAMAGE, taxRatePct: 10, priceListVersionId: 'previous' };
  await openEstimate({ estimate });

  await pressControl('Review');

  expect(await screen.findByText('At current prices the total stays $71.50.')).toBeVisible();
});
