import { screen } from '@testing-library/react-native';
import { buildDiagramRecords } from '../../support/diagramFixture.js';
import { openEstimate, renderOfflineApp } from '../support/offlineEstimate.js';
import { pressControl, pressElement } from '../support/renderApp.js';

const listButtons = (name) => screen.queryAllByRole('button', { name });

/** Both taps land on the topmost match at that moment, however long the render between them takes. */
async function doubleTapFirst(name) {
  await screen.findAllByRole('button', { name });
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await pressElement(listButtons(name)[0]);
  await pressElement(listButtons(name)[0]);
  clockSpy.mockRestore();
}

test.each([/^Add \$/, /^Dismiss: /])(
  'a double tap on %s answers one fair-pay hint',
  async (name) => {
    const truck = { make: 'Ford', model: 'Expedition', bodyStyle: 'suv' };
    await openEstimate({ estimate: { ...truck, panels: { roof: { dime: 3 } } } });
    await pressControl('Review');
    const hintCount = (await screen.findAllByRole('button', { name })).length;

    await doubleTapFirst(name);

    expect(listButtons(name)).toHaveLength(hintCount - 1);
  },
);

test('a double tap removes one measured dent', async () => {
  const dent = { panelKey: 'hood', lengthInches: 2 };
  await openEstimate({ estimate: { dents: { first: dent, second: dent } } });
  await pressControl('Review');
  await pressControl(/^Hood/);

  await doubleTapFirst(/^Remove /);

  expect(listButtons(/^Remove /)).toHaveLength(1);
});

test("a double tap answers an invoice's question about one vehicle", async () => {
  const estimate = {
    workType: 'route',
    total: 5000,
    panels: { roof: { hailCount: 40, riCents: 5000 } },
  };
  const otherRecords = buildDiagramRecords({ estimate: { ...estimate, id: 'second' } }).slice(-1);
  await renderOfflineApp({ estimate, otherRecords });
  for (const name of [
    'Menu',
    /^Invoices/,
    'New invoice',
    /to invoice/,
    'Select all',
    'Create invoice',
  ]) {
    await pressControl(name);
  }

  await doubleTapFirst('Leave it out');

  expect(listButtons('Leave it out')).toHaveLength(1);
});
