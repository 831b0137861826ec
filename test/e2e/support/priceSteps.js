import { expect } from '@playwright/test';
import { fillFields, openMenuEntry } from './accountSteps.js';
import { getButton } from './estimateSteps.js';
import { openDraftSummary } from './summarySteps.js';

/** A list row, whose name is its title followed by its subtitle and value. */
export const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function openPriceList(page, name) {
  await openMenuEntry(page, 'Price lists');
  await getRow(page, name).tap();
}

export async function chooseOption(page, label) {
  const option = page.getByRole('dialog').getByRole('radio', { name: new RegExp(`^${label}`) });
  await option.tap();
  await expect(option).toBeHidden();
}

export async function chooseListAction(page, label) {
  await getButton(page, 'List actions').tap();
  await getButton(page, label).tap();
}

/** Fills the open dialog's fields by label, confirms it, and waits until it has closed. */
export async function submitDialog(page, textByLabel, confirmLabel = 'Done') {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, textByLabel);
  await getButton(dialog, confirmLabel).tap();
  await expect(dialog).toHaveCount(0);
}

export async function savePrices(page) {
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await getButton(page, 'Save prices').tap();
  await expect(page.getByText('Not saved yet')).toBeHidden();
}

/** Opens the summary of the draft from seedEstimate, on a phone that has not seen the guide. */
export function openSeededSummary(page) {
  return openDraftSummary(page, 'Retail customer');
}

export function chooseCsvFile(phone, name, text) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  return phone.pickFiles(() => getButton(phone.page, 'Choose a file').tap(), [file]);
}

/** Screens below the one in front stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}
