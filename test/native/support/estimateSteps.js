import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressControl, reportLayout } from './renderApp.js';

/** Starts on the Estimates list and ends on the diagram of a new retail estimate. */
export async function openNewDiagram() {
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
