import { expect } from '@playwright/test';
import { getButton, getTextbox } from './estimateSteps.js';

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** `valuesByLabel` maps the label of each text field to the text to enter. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextbox(page, label).fill(value);
  }
}

export async function submitSignIn(page, { email, password }) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').tap();
}

/** Starts on the Estimates list. */
export async function openMenuEntry(page, label) {
  await getButton(page, 'Menu').tap();
  await tapDialogButton(page, label);
  await expect(getButton(page, 'Back')).toBeVisible();
}

/** Also matches a menu row, whose name goes on with its description after `label`. */
export function tapDialogButton(page, label) {
  const dialog = page.getByRole('dialog');
  const menuRow = dialog
    .getByRole('button')
    .filter({ has: page.getByText(label, { exact: true }) });
  return getButton(dialog, label).or(menuRow).tap();
}

/** Taps `target`, and returns the page that it opens outside the app. */
export async function openExternalPage(phone, target) {
  const [externalPage] = await Promise.all([phone.context.waitForEvent('page'), target.tap()]);
  return externalPage;
}
