import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../src/App.js';
import { createRecordingBilling } from '../support/createRecordingBilling.js';
import { buildDiagramRecords } from '../support/diagramFixture.js';
import { startOfflineTestPhone } from '../support/testPhone.js';
import { pressControl, reportLayout, TEST_OWNER } from './support/renderApp.js';

const getHood = () => screen.getByRole('button', { name: /^Hood,/ });
const getHostParent = ({ parent }) =>
  typeof parent.type === 'string' ? parent : getHostParent(parent);
const listElements = (root) => root.findAll(() => true);

/** Renders the whole app offline, and opens its only estimate from the list. */
async function openEstimate({ role = 'owner', estimate } = {}) {
  const user = { ...TEST_OWNER.user, role };
  const { services, close } = await startOfflineTestPhone({
    user,
    records: buildDiagramRecords({ estimate }),
    billing: createRecordingBilling(user),
    haptics: { playTap: jest.fn(), playHold: jest.fn() },
  });
  await close();
  await services.keychain.setSession({ token: 'token', user });
  const App = createApp(services);
  render(<App />);
  await pressControl(/Dana Whitfield/);
  return services;
}

async function waitForDiagram() {
  await screen.findByRole('button', { name: 'Review' });
  reportLayout();
}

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
