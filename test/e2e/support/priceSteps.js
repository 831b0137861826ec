import { expect } from '@playwright/test';
import { openMenuEntry } from './controlSteps.js';
import { getButton, getRow } from './locators.js';
import { openDraftSummary } from './summarySteps.js';

export async function openPriceList(page, name) {
  await openMenuEntry(page, 'Price lists');
  await getRow(page, name).tap();
}

export async function chooseListAction(page, label) {
  await getButton(page, 'List actions').tap();
  await getButton(page, label).tap();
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
