import { MATRIX_BRACKETS } from '@dentwright/domain/priceLists/matrixBrackets.js';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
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

test.each([
  { fontScale: 1, expectedCount: 1 },
  { fontScale: 2, expectedCount: MATRIX_BRACKETS.length },
])(
  'at font scale $fontScale a small phone labels a price column $expectedCount times',
  async ({ fontScale, expectedCount }) => {
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });

    await openMenuEntry('Price matrix');

    expect(await screen.findAllByText('Half-dollar')).toHaveLength(expectedCount);
  },
);
