import { expect } from '@playwright/test';

// Each function returns a step: an async function of the tour's phone.

const IDLE_FRAME_COUNT = 3;
const MODAL_SELECTOR = '[aria-modal]';

/** Resolves once the document has not changed for a few frames, so that no animation is running. */
export function waitUntilIdle(page) {
  return page.evaluate(async (frameCount) => {
    let remainingFrameCount = frameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = frameCount));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (remainingFrameCount-- > 0) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

// The last match is the one in the topmost modal.
const findControl = (page, role, name) => page.getByRole(role, { name, exact: true }).last();
const findRow = (page, text) => page.getByRole('button').filter({ hasText: text }).first();

export const tapButton =
  (name) =>
  ({ page }) =>
    findControl(page, 'button', name).tap();
export const tapRadio =
  (name) =>
  ({ page }) =>
    findControl(page, 'radio', name).tap();
export const tapRow =
  (text) =>
  ({ page }) =>
    findRow(page, text).tap();
export const holdButton = (name) => (phone) => phone.hold(findControl(phone.page, 'button', name));

export const fillField =
  (label, value) =>
  ({ page }) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);

export const waitForText =
  (text) =>
  ({ page }) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

export const waitForLabel =
  (label) =>
  ({ page }) =>
    page.getByLabel(label).filter({ visible: true }).first().waitFor();

/** Runs `step`, which must close the topmost modal, and waits until that modal is gone. */
export const closeModal =
  (step = tapButton(/^(Close|Cancel)$/)) =>
  async (phone) => {
    const modal = await phone.page.locator(MODAL_SELECTOR).last().elementHandle();
    await step(phone);
    await phone.page.waitForFunction((element) => !element.isConnected, modal);
  };

export const returnToEstimates = () => async (phone) => {
  const { page } = phone;
  const backButton = page.getByLabel('Back', { exact: true }).filter({ visible: true });
  while ((await page.locator(MODAL_SELECTOR).count()) > 0) await closeModal()(phone);
  while (await backButton.isVisible()) await backButton.tap();
  await expect(page.getByLabel('Search estimates')).toBeVisible();
};

export const openFromMenu = (label) => [returnToEstimates(), tapButton('Menu'), tapButton(label)];
export const selectAction = (label) => [tapButton('More actions'), closeModal(tapButton(label))];

/** Opens the newest estimate that matches `query` and whose row contains `text`. */
export const openFromList = (query, text = query) => [
  returnToEstimates(),
  fillField('Search estimates', query),
  tapRow(text),
];
