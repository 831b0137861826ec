import { expect } from '@playwright/test';
import { getButton, getTextbox } from './locators.js';

const VISIBILITY_POLL_INTERVAL_MS = 80;

/** `valuesByLabel` maps the label of each text field to the text to enter. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextbox(page, label).fill(value);
  }
}

/** For what takes about half a second, by when Playwright itself retries only every 500 ms. */
export function waitUntilVisible(locator) {
  const options = { message: `${locator} is visible`, intervals: [VISIBILITY_POLL_INTERVAL_MS] };
  return expect.poll(() => locator.isVisible(), options).toBe(true);
}

export async function waitForModalsToClose(page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Also matches a menu row, whose name goes on with its description after `label`. */
export function tapDialogButton(page, label) {
  const dialog = page.getByRole('dialog');
  const menuRow = dialog
    .getByRole('button')
    .filter({ has: page.getByText(label, { exact: true }) });
  return getButton(dialog, label).or(menuRow).tap();
}

/** Fills the open dialog's fields by label, confirms it, and waits until it has closed. */
export async function submitDialog(page, textByLabel, confirmLabel = 'Done') {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, textByLabel);
  await getButton(dialog, confirmLabel).tap();
  await expect(dialog).toHaveCount(0);
}

export async function chooseOption(page, label) {
  const option = page.getByRole('dialog').getByRole('radio', { name: new RegExp(`^${label}`) });
  await option.tap();
  await expect(option).toBeHidden();
}

/** Starts on the Estimates list. */
export async function openMenuEntry(page, label) {
  await getButton(page, 'Menu').tap();
  await tapDialogButton(page, label);
  await waitUntilVisible(getButton(page, 'Back'));
}

export async function selectMenuAction(page, label) {
  await getButton(page, 'More actions').tap();
  await tapDialogButton(page, label);
}

/** Runs `performSteps`, and returns how many times a finger touched the screen meanwhile. */
export async function countTouches(page, performSteps) {
  const counter = await page.evaluateHandle(() => {
    const touches = { count: 0 };
    window.addEventListener('touchstart', () => (touches.count += 1), { capture: true });
    return touches;
  });
  await performSteps();
  return counter.evaluate((touches) => touches.count);
}
