import { createBillingAccount } from '../support/billingAccount.js';
import { buildEdit, createSyncClient } from '../support/syncClient.js';
import {
  fillFields,
  openMenuEntry,
  tapDialogButton,
  waitForModalsToClose,
} from './support/controlSteps.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getGroup, getRow } from './support/locators.js';
import { expectPayFigures, seedPayPct } from './support/paySteps.js';
import { pollServer } from './support/pollServer.js';
import { markInvoiced } from './support/summarySteps.js';

test('a technician is told that no percent is set, until the owner sets one in Team', async ({
  server,
  team,
  openPhone,
  phone: { page: ownerPage },
}) => {
  const [technician] = team.technicians;
  const phone = await openPhone(technician);
  await openMenuEntry(phone.page, 'Pay');
  await expect(phone.page.getByText('No pay percent is set for you')).toBeVisible();
  await expect(getGroup(phone.page, 'Totals')).toHaveCount(0);

  await openMenuEntry(ownerPage, 'Team');
  await getRow(ownerPage, 'Tess Okafor').tap();
  await tapDialogButton(ownerPage, 'Pay percent');
  await fillFields(ownerPage, { 'Percent of each job': '62.5' });
  await tapDialogButton(ownerPage, 'Save');
  await pollServer(() =>
    server.app.records.find(team.orgId, 'payPlan', technician.userId),
  ).toMatchObject({ payPct: 62.5 });

  await phone.foreground();
  await expect(phone.page.getByText('62.5%')).toBeVisible();
});

test("a share invoiced offline is provisional until the job's split is applied", async ({
  team,
  openPhone,
}) => {
  const [technician] = team.technicians;
  await seedPayPct(team, technician, 60);
  const account = await createBillingAccount(technician);
  const [estimateId] = await account.addEstimates([{ cents: 100_000 }]);
  await account.approveEstimate(estimateId);
  const shares = team.technicians.map(({ userId }) => ({ userId, pct: 50 }));
  await createSyncClient(team.owner).applyChanges([
    buildEdit(estimateId, { shares }, { kind: 'paySplit' }),
  ]);

  const phone = await openPhone(technician);
  const { page } = phone;
  await openEstimate(page, 'Metro Ford');
  await phone.goOffline();
  await markInvoiced(page);
  await getButton(page, 'Back').tap();
  await openMenuEntry(page, 'Pay');
  const row = getRow(page, '2021 Honda Accord');
  await expect(row).toContainText('ProvisionalEarned$600.00');

  await phone.goOnline();
  await expect(row).toContainText('Earned$300.00');
  await expect(row).not.toContainText('Provisional');
});

test("a correction of an earlier month's share appears in this month, offline", async ({
  team,
  openPhone,
}) => {
  const [technician] = team.technicians;
  await seedPayPct(team, technician, 50);
  await (await createBillingAccount(technician)).addInvoice([{ cents: 40_000 }], { ageDays: 40 });
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openMenuEntry(page, 'Pay');
  await getRow(page, 'Tess Okafor').tap();
  await phone.goOffline();
  await getRow(page, '2021 Honda Accord').tap();
  await tapDialogButton(page, 'See or correct shares');

  await getRow(page, 'Tess Okafor').tap();
  await fillFields(page, { 'New share': '401', Reason: 'Glue pull' });
  await tapDialogButton(page, 'Save');
  await expect(page.getByText(/^Only \$400\.00 of invoice/)).toBeVisible();
  await fillFields(page, { 'New share': '250' });
  await tapDialogButton(page, 'Save');
  await waitForModalsToClose(page);
  await getButton(page, 'Back').tap();

  await expectPayFigures(getGroup(page, 'Totals'), {
    earned: '$50.00',
    collected: '$0.00',
    outstanding: '$250.00',
  });
  await expect(getRow(page, '2021 Honda Accord')).toContainText('Corrected: Glue pull');
});
