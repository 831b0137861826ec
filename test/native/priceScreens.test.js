import { screen } from '@testing-library/react-native';
import { fillFields, pressControl, renderApp } from './support/renderApp.js';

async function openMenuEntry(label) {
  await renderApp();
  await pressControl('Menu');
  await pressControl(label);
}

test('the price matrix points out a price lower than the bracket before it', async () => {
  await openMenuEntry('Price matrix');
  await fillFields({ 'Quarter, 2–5 dents': '80' });
  expect(await screen.findByText('Quarter is lower than the $85 for 1 dent')).toBeOnTheScreen();
});
