import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { ConfirmDialog } from '../../../src/components/ConfirmDialog.js';
import { ScreenLayer } from '../../../src/components/layers/ScreenLayer.js';
import { MenuSheet } from '../../../src/components/MenuSheet.js';
import { Sheet } from '../../../src/components/Sheet.js';

const FRAME_MS = 32;
const FRAME_COUNT = 30;

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
});

const countNativeModals = () => screen.UNSAFE_queryAllByType(Modal).length;

function getOpenTitles() {
  const headings = screen.queryAllByRole('heading', { includeHiddenElements: true });
  return headings.map((heading) => heading.props.children).join(' + ');
}

/** Runs all animations, and returns each distinct set of open modals in the order seen. */
async function recordOpenTitles() {
  const states = [];
  for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    if (states.at(-1) !== getOpenTitles()) states.push(getOpenTitles());
  }
  return states;
}

const renderDialog = (visible) => (
  <ConfirmDialog visible={visible} title="Dialog" confirmLabel="OK" />
);

test('a dialog waits until a closing sheet has been dismissed', async () => {
  const renderModals = (openModal) => (
    <>
      <Sheet visible={openModal === 'sheet'} title="Sheet" />
      {renderDialog(openModal === 'dialog')}
    </>
  );
  render(renderModals('sheet'));
  await recordOpenTitles();

  screen.rerender(renderModals('dialog'));
  expect(await recordOpenTitles()).toEqual(['Sheet', '', 'Dialog']);
});

test('a sheet closes only after the dialog nested in it', async () => {
  const renderModals = (visible) => (
    <Sheet visible={visible} title="Sheet">
      {renderDialog(visible)}
    </Sheet>
  );
  render(renderModals(true));
  await recordOpenTitles();

  screen.rerender(renderModals(false));
  expect(await recordOpenTitles()).toEqual(['Sheet + Dialog', 'Sheet', '']);
});

test('a sheet that is unmounted while open does not block the next modal', async () => {
  render(<Sheet visible title="Sheet" />, { wrapper: View });
  await recordOpenTitles();

  screen.rerender(renderDialog(true));
  expect(await recordOpenTitles()).toEqual(['', 'Dialog']);
});

test('a sheet hides while its screen is covered, and comes back', async () => {
  const renderScreen = (isActive) => (
    <ScreenLayer isActive={isActive}>
      <Sheet visible title="Sheet" />
    </ScreenLayer>
  );
  render(renderScreen(true));
  await recordOpenTitles();

  screen.rerender(renderScreen(false));
  expect(await recordOpenTitles()).toEqual(['Sheet', '']);
  screen.rerender(renderScreen(true));
  expect(await recordOpenTitles()).toEqual(['Sheet']);
});

test("a menu item's action runs once, after the sheet has gone", async () => {
  const modalCountsAtPress = [];
  function Menu() {
    const [visible, setVisible] = useState(true);
    const items = [{ label: 'Share', onPress: () => modalCountsAtPress.push(countNativeModals()) }];
    return (
      <MenuSheet visible={visible} title="Menu" items={items} onClose={() => setVisible(false)} />
    );
  }
  render(<Menu />);
  await recordOpenTitles();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await recordOpenTitles();
  expect(modalCountsAtPress).toEqual([0]);
});

test("Android's back button asks the sheet's owner to close it", async () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Sheet" onClose={onClose} />);
  await recordOpenTitles();

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(await recordOpenTitles()).toEqual(['Sheet']);
});

test("a swipe, whose handler the library creates once, reaches the sheet's latest onClose", async () => {
  const [initialOnClose, latestOnClose] = [jest.fn(), jest.fn()];
  render(<Sheet visible title="Sheet" onClose={initialOnClose} />);
  await recordOpenTitles();
  const { onRequestClose } = screen.UNSAFE_getByType(ActionSheet).props;
  screen.rerender(<Sheet visible title="Sheet" onClose={latestOnClose} />);

  onRequestClose();

  expect(initialOnClose).not.toHaveBeenCalled();
  expect(latestOnClose).toHaveBeenCalledTimes(1);
});
