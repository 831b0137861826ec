import { buildEdit, createSyncClient } from '../support/syncClient.js';
import { selectMenuAction } from './support/controlSteps.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox } from './support/locators.js';
import { seedEstimate } from './support/seedEstimate.js';
import {
  approveOnLinkPage,
  drawSignature,
  expectSummaryTotal,
  openDraftSummary,
  sendApprovalLink,
} from './support/summarySteps.js';

const ROOF_JOB = {
  customerName: 'Dana Whitfield',
  notes: 'Slow payer',
  panels: { roof: { quarter: 3 } },
};

test('a customer signs offline, and the signed copy outlives a change of price', async ({
  team,
  openPhone,
}) => {
  await seedEstimate(team, ROOF_JOB);
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openDraftSummary(page);
  await phone.goOffline();

  await getButton(page, 'Get signature').tap();
  await expect(getTextbox(page, 'Your name')).toHaveValue('Dana Whitfield');
  await expect(page.getByText(/Fair-pay|Slow payer/).filter({ visible: true })).toHaveCount(0);
  await getButton(page, 'Continue to sign').tap();
  await getButton(page, 'Approve $120.00').tap();
  await expect(page.getByRole('alert')).toHaveText('Sign in the box first');
  await drawSignature(phone);
  await getButton(page, 'Approve $120.00').tap();
  await getButton(page, 'Done').tap();

  await page.getByRole('button', { name: /^Discount or add-on/ }).tap();
  await getTextbox(page, 'Percent').fill('10');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Mark supplement 1 approved')).toBeVisible();

  await selectMenuAction(page, 'History');
  await page.getByRole('button', { name: /^Approved by Dana Whitfield/ }).tap();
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

  await createSyncClient(team.owner).sync([buildEdit(estimateId, { adjustmentPct: 50 })]);
  await phone.foreground();
  // The covered Summary has the new total.
  await expect(page.getByText('$180.00').first()).toBeAttached();
  await getButton(page, 'Approve $120.00').tap();
  await getButton(page, 'Done').tap();

  await expect(getButton(page, 'Mark supplement 1 approved')).toBeVisible();
});

test('a link approves only the version that its reader saw, until it is revoked', async ({
  team,
  openPhone,
  page: customerPage,
}) => {
  const estimateId = await seedEstimate(team, ROOF_JOB);
  const setRiCents = (riCents) =>
    createSyncClient(team.owner).sync([buildEdit(estimateId, { panels: { roof: { riCents } } })]);
  await team.owner.request('PATCH', `/estimates/${estimateId}`, { status: 'approved' });
  await setRiCents(5000);
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openEstimate(page);
  await customerPage.goto(await sendApprovalLink(phone));

  await setRiCents(8000);
  await approveOnLinkPage(customerPage, 'Dana W');
  await expect(customerPage.getByRole('alert')).toContainText('This estimate has changed');
  await getButton(customerPage, 'Approve $200.00').click();
  await expect(customerPage.getByRole('status')).toContainText('Approved');

  await getButton(page, 'Revoke').tap();
  await getButton(page, 'Revoke link').tap();
  await expect(page.getByText('No active links')).toBeVisible();
  await customerPage.reload();
  await expect(customerPage.getByRole('heading')).toHaveText('This link is no longer available');

  await getButton(page, 'Back').tap();
  await phone.foreground();
  await expect(page.getByText('Supplement 1 approved by Dana W (customer)')).toBeVisible();
});
