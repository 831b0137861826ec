import { act, fireEvent, screen } from '@testing-library/react-native';
import { openEstimate, waitForDiagram } from './support/offlineEstimate.js';
import { pressControl } from './support/renderApp.js';

const getHood = () => screen.getByRole('button', { name: /^Hood,/ });
const getHostParent = ({ parent }) =>
  typeof parent.type === 'string' ? parent : getHostParent(parent);
const listElements = (root) => root.findAll(() => true);

async function openDiagram() {
  const services = await openEstimate();
  await waitForDiagram();
  return services;
}

test('a tap renders only its own circle and the running total', async () => {
  await openDiagram();
  // The first edit also enables Undo and changes the sync status.
  await pressControl(/^Roof,/);
  const previousProps = new Map(
    listElements(screen.root).map((element) => [element, element.props]),
  );

  await pressControl(/^Hood,/);

  // A render gives each element that it returns a new props object.
  const renderedViews = listElements(screen.root).filter(
    (element) => typeof element.type === 'string' && element.props !== previousProps.get(element),
  );
  const expectedRoots = [getHostParent(getHood()), screen.getByLabelText(/^Total/)];
  const expectedViews = expectedRoots.flatMap(listElements);
  const unexpectedViews = renderedViews.filter((view) => !expectedViews.includes(view));
  expect(unexpectedViews.map((view) => view.props.accessibilityLabel ?? view.type)).toEqual([]);
  expect(expectedRoots.every((root) => renderedViews.includes(root))).toBe(true);
});

test.each([
  ['press', 'playTap'],
  ['longPress', 'playHold'],
])('a %s on a circle calls haptics.%s', async (eventName, methodName) => {
  const { haptics } = await openDiagram();

  await act(async () => fireEvent(getHood(), eventName));

  expect(haptics[methodName]).toHaveBeenCalledTimes(1);
});

test("a screen reader's action on a circle opens Panel detail", async () => {
  await openDiagram();

  fireEvent(getHood(), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

  expect(await screen.findByText('Clear panel')).toBeOnTheScreen();
});

test("a technician's tap on an invoiced estimate opens read-only details", async () => {
  await openEstimate({
    role: 'tech',
    estimate: { status: 'invoiced', panels: { hood: { dime: 3 } } },
  });
  await pressControl(/^More/);
  await pressControl('View diagram');
  await waitForDiagram();

  await pressControl(/^Hood,/);

  const countField = await screen.findByLabelText('Dime');
  expect(countField).toHaveDisplayValue('3');
  expect(countField).toHaveProp('readOnly', true);
});
