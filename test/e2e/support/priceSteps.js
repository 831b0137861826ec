import { expect } from '@playwright/test';
import { fillFields, openMenuEntry } from './accountSteps.js';
import { skipGuide } from './diagramSteps.js';
import { getButton, openEstimate } from './estimateSteps.js';

/** A list row, whose name is its title followed by its subtitle and value. */
export const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function openPriceList(page, name) {
  await openMenuEntry(page, 'Price lists');
  await getRow(page, name).tap();
}

export async function chooseOption(page, label) {
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${label}`) })
    .tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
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
export async function openSeededSummary(page) {
  await openEstimate(page, 'Retail customer');
  await skipGuide(page);
  await getButton(page, 'Review').tap();
}

export function chooseCsvFile(phone, name, text) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  return phone.pickFiles(() => getButton(phone.page, 'Choose a file').tap(), [file]);
}

/** Screens below the one in front stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}
