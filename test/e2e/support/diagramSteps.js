import { expect } from '@playwright/test';
import { waitForModalsToClose } from './controlSteps.js';
import { getButton, getRadio } from './locators.js';

/** A panel's circle on the diagram, or its row in the panel list. */
export function getPanel(page, panelLabel) {
  return page.getByRole('button', { name: new RegExp(`^${panelLabel},`) });
}

/** The count and price tag that are drawn under a panel's button. */
export const getPanelCircle = (page, panelLabel) => getPanel(page, panelLabel).locator('..');

export async function skipGuide(page) {
  await getButton(page, 'Skip').tap();
  await waitForModalsToClose(page);
}

/** `size` is a label of the size picker, such as "Quarter". */
export async function tapPanel(page, panelLabel, { count = 1, size } = {}) {
  if (size) await getRadio(page, size).tap();
  for (let index = 0; index < count; index += 1) await getPanel(page, panelLabel).tap();
}

export async function holdPanel(phone, panelLabel) {
  const { page } = phone;
  await phone.hold(
    getPanel(page, panelLabel),
    page.getByRole('heading', { name: panelLabel, exact: true }),
  );
}

export async function closePanelDetail(page) {
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await waitForModalsToClose(page);
}

/** `size` is needed only where the majority size differs from the previous panel's. */
export async function enterHailCount(page, panelLabel, count, size) {
  await tapPanel(page, panelLabel);
  for (const digit of String(count)) await getButton(page, digit).tap();
  if (size) await getRadio(page, size).tap();
}

/** `amount` is formatted, such as "$120.00". */
export async function expectTotal(page, amount) {
  await expect(page.getByRole('status', { name: /^Total/ })).toContainText(amount);
}
