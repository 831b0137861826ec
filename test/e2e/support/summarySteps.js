import { expect } from '@playwright/test';
import { waitForModalsToClose } from './controlSteps.js';
import { skipGuide } from './diagramSteps.js';
import { openEstimate } from './estimateSteps.js';
import { getButton, getTextbox } from './locators.js';

/** Fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.15, 0.6],
  [0.25, 0.3],
  [0.3, 0.65],
  [0.45, 0.4],
  [0.5, 0.6],
  [0.8, 0.5],
];
const TOUCH_INTERVAL_SECONDS = 0.2;

/** From the list, on a phone that has not shown the diagram's guide yet. */
export async function openDraftSummary(page, text) {
  await openEstimate(page, text);
  await skipGuide(page);
  await getButton(page, 'Review').tap();
}

export async function markInvoiced(page) {
  await getButton(page, 'Mark invoiced').tap();
  await getButton(page, 'Issue invoice').tap();
  await waitForModalsToClose(page);
}

export async function drawSignature({ page, context }) {
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  const session = await context.newCDPSession(page);
  const moves = SIGNATURE_POINTS.map(([xFraction, yFraction], index) => ({
    type: index === 0 ? 'touchStart' : 'touchMove',
    touchPoints: [{ x: pad.x + xFraction * pad.width, y: pad.y + yFraction * pad.height }],
  }));
  const events = [...moves, { type: 'touchEnd', touchPoints: [] }];
  // The timestamps make the stroke slow. After a fast one, Chromium discards the next tap.
  const startSeconds = Date.now() / 1000 - events.length * TOUCH_INTERVAL_SECONDS;
  for (const [index, event] of events.entries()) {
    const timestamp = startSeconds + index * TOUCH_INTERVAL_SECONDS;
    await session.send('Input.dispatchTouchEvent', { ...event, timestamp });
  }
}

/** Starts and ends on the Summary of an estimate that waits for approval. */
export async function signEstimate(phone) {
  const { page } = phone;
  await getButton(page, 'Get signature').tap();
  await getButton(page, 'Continue to sign').tap();
  await drawSignature(phone);
  await page.getByRole('button', { name: /^Approve \$/ }).tap();
  await getButton(page, 'Done').tap();
}

/** Starts on the Summary, ends on Approval links, and returns the shared URL. */
export async function sendApprovalLink(phone, partyLabel) {
  const { page } = phone;
  await getButton(page, 'Send link').tap();
  if (partyLabel) await page.getByRole('radio', { name: partyLabel }).tap();
  const { text } = await phone.captureShare(() => getButton(page, 'Send a new link').tap());
  return text.match(/http\S+/)[0];
}

/** `page` shows a customer link. */
export async function approveOnLinkPage(page, name) {
  await getTextbox(page, 'Your name').fill(name);
  await page.getByRole('button', { name: /^Approve \$/ }).click();
}

export async function expectSummaryTotal(page, amount) {
  const totalRow = page
    .getByText('Total', { exact: true })
    .filter({ visible: true })
    .locator('../..');
  await expect(totalRow).toHaveText(`Total${amount}`);
}
