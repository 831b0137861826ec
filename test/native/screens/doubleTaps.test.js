import { screen } from '@testing-library/react-native';
import { openEstimate } from '../support/offlineEstimate.js';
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
