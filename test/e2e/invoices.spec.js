import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/useDoubleTapGuard.js';
import { createBillingAccount } from '../support/billingAccount.js';
import { buildPricePatch } from '../support/memoryOrganization.js';
import { buildVin, VIN_PREFIXES } from '../support/vins.js';
import { openMenuEntry, selectMenuAction, tapDialogButton } from './support/controlSteps.js';
import { openEstimate } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import {
  expectBalanceDue,
  getInvoiceTotals,
  issueSelectedVehicles,
  openInvoice,
  shareInvoice,
} from './support/invoiceSteps.js';
import { getButton, getDialog, getRadio, getTextbox } from './support/locators.js';
import { pollServer } from './support/pollServer.js';
import { markInvoiced } from './support/summarySteps.js';

const TWO_JOBS = [
  { cents: 8000, model: 'Accord' },
  { cents: 10000, model: 'Civic' },
];

async function startInvoiceOfAllVehicles(page) {
  await openMenuEntry(page, 'Invoices');
  await getButton(page, 'New invoice').tap();
  await page.getByRole('button', { name: /to invoice/ }).tap();
  await getButton(page, 'Select all').tap();
}

async function answerQuestion(page, label) {
  await getButton(page, label).tap();
  await expect(getButton(page, label)).toBeHidden();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

test('a new invoice asks for the PO, about unpriced damage and about a supplement', async ({
  team,
  openPhone,
}) => {
  const account = await createBillingAccount(team.owner, { needsPo: true });
  const [supplementedId] = await account.addEstimates([
    { cents: 8000 },
    { cents: 10000, panels: { roof: { hailCount: 40 } } },
    { cents: 50000, declined: true },
  ]);
  await account.approveEstimate(supplementedId);
  await account.editEstimate(supplementedId, buildPricePatch(9500));
  const { page } = await openPhone(team.owner);
  await startInvoiceOfAllVehicles(page);

  await getButton(page, 'Create invoice').tap();
  await expect(page.getByText('Enter the PO number')).toBeVisible();
  await getTextbox(page, 'PO number').fill('00451');
  await getButton(page, 'Create invoice').tap();
  await answerQuestion(page, 'Leave it out');
  await answerQuestion(page, 'With supplement, $95.00');
  await expect(getDialog(page)).toContainText('Invoice $195.00?');
  await getButton(page, 'Issue invoice').tap();

  await expectBalanceDue(page, '$195.00');
  await expect(getInvoiceTotals(page)).toContainText('PO 00451');
});

test('a one-car invoice is not issued without the PO that its customer needs', async ({
  team,
  openPhone,
}) => {
  const account = await createBillingAccount(team.owner, { needsPo: true });
  const [estimateId] = await account.addEstimates([{ cents: 8000 }]);
  await account.approveEstimate(estimateId);
  const { page } = await openPhone(team.owner);
  await openEstimate(page, 'Accord');
  await getButton(page, 'Mark invoiced').tap();

  await getButton(page, 'Issue invoice').tap();
  await expect(page.getByText('Enter the PO number')).toBeVisible();
  await getTextbox(page, 'PO number').fill('77');
  await getButton(page, 'Issue invoice').tap();

  await getButton(page, 'Open invoice').tap();
  await expect(getInvoiceTotals(page)).toContainText('PO 77');
});

test('a repriced car is voided and reissued offline, and its payment follows', async ({
  team,
  openPhone,
}) => {
  const account = await createBillingAccount(team.owner);
  const invoice = await account.addInvoice(TWO_JOBS);
  await account.addPayment(invoice, 5000);
  await account.editEstimate(invoice.estimateIds[0], buildPricePatch(6000));
  const phone = await openPhone(team.owner);
  const { page } = phone;
  await openEstimate(page, 'Accord');
  await phone.goOffline();

  await getButton(page, 'Void and reissue').tap();
  await tapDialogButton(page, 'Void and reissue');

  await getButton(page, 'Open invoice').tap();
  await expectBalanceDue(page, '$110.00');
  await phone.goOnline();
  await pollServer(account.fetchInvoices).toMatchObject([
    { status: 'void', totalCents: 18000 },
    { status: 'issued', totalCents: 16000 },
  ]);
});

test('moving an invoiced car back to draft reissues the other cars', async ({
  team,
  openPhone,
}) => {
  const account = await createBillingAccount(team.owner);
  await account.addInvoice(TWO_JOBS);
  const { page } = await openPhone(team.owner);
  await openEstimate(page, 'Accord');

  await selectMenuAction(page, 'Move back to draft');
  await tapDialogButton(page, 'Void and reissue');

  await expect(getButton(page, 'Mark approved')).toBeVisible();
  await pollServer(account.fetchInvoices).toMatchObject([
    { status: 'void' },
    { status: 'issued', vehicles: [{ model: 'Civic' }] },
  ]);
});

test('of two offline invoices of one car the second is void, and the rest is reissued', async ({
  team,
  openPhone,
}) => {
  const [technician] = team.technicians;
  const account = await createBillingAccount(technician);
  const [accordId] = await account.addEstimates(TWO_JOBS);
  await account.approveEstimate(accordId);
  const [ownerPhone, technicianPhone] = await Promise.all(
    [team.owner, technician].map((member) => openPhone(member)),
  );
  const { page } = technicianPhone;
  await getRadio(ownerPhone.page, 'Team').tap();
  await openEstimate(ownerPhone.page, 'Accord');
  await startInvoiceOfAllVehicles(page);
  await ownerPhone.goOffline();
  await technicianPhone.goOffline();
  await markInvoiced(ownerPhone.page);
  await issueSelectedVehicles(page);

  await ownerPhone.goOnline();
  await pollServer(account.fetchInvoices).toHaveLength(1);
  await technicianPhone.restart();
  await technicianPhone.goOnline();
  await getButton(page, 'Review invoice').tap();
  await getButton(page, 'Reissue the rest').tap();
  await issueSelectedVehicles(page);

  await pollServer(account.fetchInvoices).toMatchObject([
    { status: 'issued', totalCents: 8000 },
    { status: 'void', voidCause: 'duplicate', totalCents: 18000 },
    { status: 'issued', totalCents: 10000 },
  ]);
  await ownerPhone.restart();
  await getButton(ownerPhone.page, 'Review invoice').tap();
  await expect(ownerPhone.page.getByRole('button', { name: /Accord/ })).toContainText(
    'Already invoiced',
  );
});

test('each page of a 150-car invoice repeats the header and holds whole rows', async ({
  team,
  openPhone,
}) => {
  const account = await createBillingAccount(team.owner);
  const vins = Array.from({ length: 150 }, (_, index) => buildVin(VIN_PREFIXES.accord2021, index));
  const { number } = await account.addInvoice(
    vins.map((vin) => ({ cents: 8000, vin, color: 'Teal' })),
  );
  const phone = await openPhone(team.owner);
  await openInvoice(phone.page, number);

  const { pages, text } = await shareInvoice(phone);

  const listVins = (pageText) => pageText.match(/\b[A-Z\d]{17}\b/g);
  expect(listVins(text)).toEqual(vins);
  for (const pageText of pages) {
    expect(pageText.match(/VIN\s+Stock\s+RO\s+PO\s+Odometer\s+Amount/g)).toHaveLength(1);
    // The color is on the second line of a row.
    expect(pageText.match(/Teal/g)).toHaveLength(listVins(pageText).length);
  }
});
