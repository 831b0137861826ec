import { expect } from '@playwright/test';
import { getButton, getRadio, getTextbox } from './locators.js';

const DEFAULT_FIELDS = {
  workType: 'Retail',
  customerName: 'Dana Whitfield',
  year: 2021,
  make: 'Honda',
  model: 'Accord',
};

const TEXT_FIELD_LABELS = {
  customerName: 'Customer name',
  customerPhone: 'Phone',
  vin: 'VIN',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  color: 'Color',
  plate: 'Plate',
  notes: 'Notes',
};

/** The rows of the estimate list in front, or those of them that contain `text`. */
export function getEstimateRows(page, text) {
  return page
    .getByRole('button', { name: /\$.*(Draft|Approved|Invoiced)/ })
    .filter({ hasText: text });
}

/** Fills the open estimate form. `workType` and `bodyStyle` are labels, such as "Hail" and "SUV". */
export async function fillEstimateForm(page, { workType, bodyStyle, ...textFields }) {
  if (workType) await getRadio(page, workType).click();
  for (const [name, label] of Object.entries(TEXT_FIELD_LABELS)) {
    if (name in textFields) await getTextbox(page, label).fill(String(textFields[name]));
  }
  if (bodyStyle) await getRadio(page, bodyStyle).click();
}

export async function continueToDiagram(page) {
  await getButton(page, 'Continue to diagram').click();
  // The first-run guide hides the diagram from the accessibility tree.
  await expect(page.getByRole('button', { name: /^Hood,/, includeHidden: true })).toBeVisible();
}

/** Starts on the Estimates list and ends on the new estimate's diagram. */
export async function createEstimate(page, fields) {
  await getButton(page, 'New estimate').click();
  await fillEstimateForm(page, { ...DEFAULT_FIELDS, ...fields });
  await continueToDiagram(page);
}

/** Opens the row that contains `text`: a draft on its diagram, any other on its summary. */
export async function openEstimate(page, text = DEFAULT_FIELDS.customerName) {
  await getEstimateRows(page, text).click();
}
