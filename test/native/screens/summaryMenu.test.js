import { screen, within } from '@testing-library/react-native';
import { openEstimate } from '../support/offlineEstimate.js';
import { pressControl } from '../support/renderApp.js';

function listSectionLabels(title) {
  const buttons = within(screen.getByLabelText(title)).getAllByRole('button');
  return buttons.map((button) => within(button).getAllByText(/./)[0].props.children);
}

test("a technician's menu groups a draft's actions by subject", async () => {
  await openEstimate({ role: 'tech' });
  await pressControl('Review');

  await pressControl('More actions');

  await screen.findByLabelText('Vehicle');
  expect(['Vehicle', 'Price', 'Approval', 'Manage'].map(listSectionLabels)).toEqual([
    ['Edit details', 'Edit damage', 'Vehicle photos'],
    ['Add a line', 'Sales tax', 'Compare prices', 'Price list'],
    ['Get signature', 'Approval links', 'Mark declined'],
    ['History', 'Delete draft'],
  ]);
});
