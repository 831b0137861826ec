import { selectMenuAction, submitDialog } from './support/controlSteps.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRow, getTextbox } from './support/locators.js';
import { editServerEstimate, seedApprovedEstimate, seedEstimate } from './support/seedEstimate.js';
import {
  approveOnLinkPage,
  drawSignature,
  expectSummaryTotal,
  openDraftSummary,
  sendApprovalLink,
  signEstimate,
} from './support/summarySteps.js';

const ROOF_JOB = {
  customerName: 'Dana Whitfield',
  notes: 'Slow payer',
  panels: { roof: { quarter: 3 } },
};

test('the customer who signs sees no note and no fair-pay hint', async ({ team, openPhone }) => {
  await seedEstimate(team, ROOF_JOB);
  const { page } = await openPhone(team.owner);
  await openDraftSummary(page);

  await getButton(page, 'Get signature').tap();

  await expect(getTextbox(page, 'Your name')).toHaveValue('Dana Whitfield');
  await expect(page.getByText(/Fair-pay|Slow payer/).filter({ visible: true })).toHaveCount(0);
});

test('a copy that was signed offline outlives a change of price', async ({ team, openPhone }) => {
  await seedEstimate(team, ROOF_JOB);
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openDraftSummary(page);
  await phone.goOffline();
  await signEstimate(phone);

  await getRow(page, 'Discount or add-on').tap();
  await submitDialog(page, { Percent: '10' }, 'Save');
  await expect(getButton(page, 'Mark supplement 1 approved')).toBeVisible();
  await selectMenuAction(page, 'History');
  await getRow(page, 'Approved by Dana Whitfield').tap();

  await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await expectSummaryTotal(page, '$120.00');
  const pdf = await phone.capturePdf(() => getButton(page, 'Share PDF').tap());
  expect(pdf.text).toMatch(/\$120\.00 approved by Dana Whitfield \(customer\)\sSigned in person/);
});

test('a change that syncs in during signing becomes a supplement', async ({ team, openPhone }) => {
  const estimateId = await seedEstimate(team, ROOF_JOB);
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openDraftSummary(page);
  await getButton(page, 'Get signature').tap();
  await getButton(page, 'Continue to sign').tap();
  await drawSignature(phone);

  await editServerEstimate(team.owner, estimateId, { adjustmentPct: 50 });
  await phone.foreground();
  // The covered Summary has the new total.
  await expect(page.getByText('$180.00').first()).toBeAttached();
  await getButton(page, 'Approve $120.00').tap();
  await getButton(page, 'Done').tap();

  await expect(getButton(page, 'Mark supplement 1 approved')).toBeVisible();
});

test('a link approves only the version that its reader saw', async ({ team, page }) => {
  const estimateId = await seedEstimate(team, ROOF_JOB);
  const { body: link } = await team.owner.request('POST', `/estimates/${estimateId}/links`, {});
  await page.goto(link.url);
  await editServerEstimate(team.owner, estimateId, { panels: { roof: { riCents: 8000 } } });

  await approveOnLinkPage(page, 'Dana W');
  await expect(page.getByRole('alert')).toContainText('This estimate has changed');
  await getButton(page, 'Approve $200.00').click();

  await expect(page.getByRole('status')).toContainText('Approved');
});

test('a link that is revoked on the phone no longer opens', async ({ team, openPhone }) => {
  const estimateId = await seedApprovedEstimate(team, ROOF_JOB);
  await editServerEstimate(team.owner, estimateId, { panels: { roof: { riCents: 5000 } } });
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openEstimate(page);
  const url = await sendApprovalLink(phone);
  expect((await fetch(url)).status).toBe(200);

  await getButton(page, 'Revoke').tap();
  await getButton(page, 'Revoke link').tap();

  await expect(page.getByText('No active links')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
