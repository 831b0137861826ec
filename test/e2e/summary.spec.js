import { selectMenuAction, waitForModalsToClose } from './support/controlSteps.js';
import { closePanelDetail } from './support/diagramSteps.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { pollServer } from './support/pollServer.js';
import { editServerEstimate, seedApprovedEstimate, seedEstimate } from './support/seedEstimate.js';
import { expectSummaryTotal, markInvoiced, openDraftSummary } from './support/summarySteps.js';

const HOOD_JOB = { customerName: 'Dana Whitfield', panels: { hood: { quarter: 3 } } };

test('a technician approves and invoices offline, and can then only read', async ({
  server,
  team,
  openPhone,
}) => {
  const [author] = team.technicians;
  const estimateId = await seedEstimate(team, { ...HOOD_JOB, author });
  const phone = await openPhone(author);
  const { page } = phone;
  await openDraftSummary(page);
  await phone.goOffline();

  await getButton(page, 'Mark approved').tap();
  await markInvoiced(page);

  await expect(page.getByText('Only the account owner can change it').last()).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Hood|Discount)/ })).toHaveCount(0);
  await getButton(page, 'More actions').tap();
  await expect(getButton(page, 'History')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Add|Move back|Delete)/ })).toHaveCount(0);
  await phone.goOnline();
  await pollServer(() => server.app.records.find(team.orgId, 'estimate', estimateId)).toMatchObject(
    { status: 'invoiced' },
  );
});

test('the owner moves an approved estimate back to draft, and its history says so', async ({
  team,
  openPhone,
}) => {
  await seedApprovedEstimate(team, HOOD_JOB);
  const { page } = await openPhone(team.owner);
  await openEstimate(page);

  await selectMenuAction(page, 'Move back to draft');
  await getButton(page, 'Move to draft').tap();

  await expect(getButton(page, 'Mark approved')).toBeVisible();
  await selectMenuAction(page, 'History');
  await expect(page.getByText('Moved back to draft')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Approved by the customer/ })).toContainText(
    'No longer in force',
  );
});

test('unpriced damage must be priced or left out before approval', async ({ team, openPhone }) => {
  await seedEstimate(team, {
    ...HOOD_JOB,
    panels: { ...HOOD_JOB.panels, roof: { hailCount: 40 } },
  });
  const { page } = await openPhone(team.owner);
  await openDraftSummary(page);
  await expect(page.getByText('The total is incomplete')).toBeVisible();

  await getButton(page, 'Mark approved').tap();
  await getButton(page, 'Price it').tap();
  await expect(page.getByRole('heading', { name: 'Roof', exact: true })).toBeVisible();
  await closePanelDetail(page);
  await getButton(page, 'Mark approved').tap();
  await getButton(page, 'Leave it out').tap();

  await expect(getButton(page, 'Mark invoiced')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Roof/ })).toContainText('Not included');
});

test('a supplement approved after invoicing gets an invoice for the difference', async ({
  server,
  team,
  openPhone,
}) => {
  const [author] = team.technicians;
  const estimateId = await seedApprovedEstimate(team, { ...HOOD_JOB, author });
  await editServerEstimate(author, estimateId, { panels: { hood: { riCents: 5000 } } });
  const { page } = await openPhone(author);
  await openEstimate(page);

  await getButton(page, 'Mark invoiced').tap();
  await expect(getButton(page, 'With supplement, $170.00')).toBeVisible();
  await getButton(page, 'Approved amount, $120.00').tap();
  await getButton(page, 'Mark supplement 1 approved').tap();
  await getButton(page, 'Invoice supplement 1').tap();
  await getButton(page, 'Issue invoice').tap();

  const readBilledCents = async () => {
    const estimate = await server.app.records.find(team.orgId, 'estimate', estimateId);
    return Object.values(estimate.billings ?? {}).map(({ cents }) => cents);
  };
  await pollServer(readBilledCents).toEqual([12000, 5000]);
});

test('a draft deleted from its summary comes back with Undo', async ({ team, openPhone }) => {
  await seedEstimate(team, HOOD_JOB);
  const { page } = await openPhone(team.owner);
  await openDraftSummary(page);

  await selectMenuAction(page, 'Delete draft');
  await expect(page.getByText('No estimates yet')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expect(page.getByText('Dana Whitfield')).toBeVisible();
});

test('the invoice dialog closes when another phone invoices the estimate', async ({
  team,
  openPhone,
}) => {
  const estimateId = await seedApprovedEstimate(team, HOOD_JOB);
  const phone = await openPhone(team.owner);
  await openEstimate(phone.page);
  await getButton(phone.page, 'Mark invoiced').tap();
  await expect(getButton(phone.page, 'Issue invoice')).toBeVisible();

  await team.owner.request('PATCH', `/estimates/${estimateId}`, { status: 'invoiced' });
  await phone.foreground();

  await waitForModalsToClose(phone.page);
  await expect(phone.page.getByRole('button', { name: /^Invoice .* Open/ })).toBeVisible();
});

test('a withdrawn supplement comes back with Undo', async ({ team, openPhone }) => {
  const estimateId = await seedApprovedEstimate(team, HOOD_JOB);
  await editServerEstimate(team.owner, estimateId, { panels: { hood: { riCents: 5000 } } });
  const { page } = await openPhone(team.owner);
  await openEstimate(page);

  await getButton(page, 'Withdraw supplement').tap();
  await expectSummaryTotal(page, '$120.00');
  await getButton(page, 'Undo').tap();

  await expectSummaryTotal(page, '$170.00');
});
