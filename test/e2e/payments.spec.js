import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { createBillingAccount } from '../support/billingAccount.js';
import { openMenuEntry, selectMenuAction, tapDialogButton } from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import {
  expectBalanceDue,
  getInvoiceRows,
  getInvoiceTotals,
  openInvoice,
  recordPayment,
} from './support/invoiceSteps.js';
import { getButton, getRadio, getTextbox } from './support/locators.js';
import { pollServer } from './support/pollServer.js';

let account;
let overdueInvoice;
let recentInvoice;

async function fetchBalances() {
  return (await account.fetchInvoices()).map((invoice) => getInvoiceBalance(invoice).balanceCents);
}

test.beforeEach(async ({ team }) => {
  account = await createBillingAccount(team.owner);
  overdueInvoice = await account.addInvoice([{ cents: 30000 }], { ageDays: 45 });
  recentInvoice = await account.addInvoice([{ cents: 20000 }]);
});

test('one check covers two invoices offline, and shows on the receipt and the statement', async ({
  phone,
}) => {
  const { page } = phone;
  await openMenuEntry(page, 'Customers');
  await page.getByRole('button', { name: /^Metro Ford/ }).tap();
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('Overdue$300.00');
  await phone.goOffline();

  await recordPayment(page, {
    invoiceNumbers: [overdueInvoice.number, recentInvoice.number],
    method: 'Check',
    reference: '00731',
    amount: '450',
  });
  const receipt = await phone.capturePdf(() => getButton(page, 'Receipt').tap());
  await getButton(page, 'Statement').tap();
  const statement = await phone.capturePdf(() => getButton(page, 'Share statement').tap());

  expect(receipt.text).toMatch(/Reference\s+00731.*Amount received\s+\$450\.00/s);
  expect(statement.text).toMatch(
    /Opening balance\s+\$300\.00.*Check 00731.*Balance due\s+\$50\.00/s,
  );
  await phone.goOnline();
  await pollServer(fetchBalances).toEqual([0, 5000]);
});

test('one check pays the older invoice short and the newer in full', async ({
  phone: { page },
}) => {
  await openInvoice(page, overdueInvoice.number);
  await getButton(page, 'Record payment').tap();
  await page.getByRole('checkbox', { name: recentInvoice.number }).tap();
  await getRadio(page, 'Check').tap();

  await getButton(page, "Set each invoice's amount").tap();
  await getTextbox(page, `Amount for ${overdueInvoice.number}`).fill('220');
  await getButton(page, 'Save payment').tap();

  await expect(page.getByText('$420.00 recorded')).toBeVisible();
  await pollServer(fetchBalances).toEqual([8000, 0]);
});

test('an overpayment shows, and its credit moves to another invoice', async ({
  phone: { page },
}) => {
  await openInvoice(page, recentInvoice.number);
  await recordPayment(page, { method: 'Cash', amount: '250' });
  await expect(page.getByText('Overpaid by $50.00')).toBeVisible();

  await getButton(page, 'Move credit').tap();
  await tapDialogButton(page, 'Apply credit');

  await expectBalanceDue(page, '$0.00');
  await pollServer(fetchBalances).toEqual([25000, 0]);
});

test('the owner reverses a returned check, with a reason', async ({ team, openPhone }) => {
  await account.addPayment(recentInvoice, 20000);
  const { page } = await openPhone(team.owner);
  await openInvoice(page, recentInvoice.number);

  await page.getByRole('button', { name: /^Payment · Check/ }).tap();
  await tapDialogButton(page, 'Reverse payment');
  await getTextbox(page, 'Reason').fill('Returned by the bank');
  await tapDialogButton(page, 'Reverse payment');

  await expectBalanceDue(page, '$200.00');
  await expect(page.getByText('Returned by the bank')).toBeVisible();
});

test('a short payment that is written off is no longer overdue', async ({ team, openPhone }) => {
  await account.addPayment(overdueInvoice, 28000);
  const { page } = await openPhone(team.owner);
  await openMenuEntry(page, 'Invoices');
  await getRadio(page, 'Overdue').tap();
  await expect(getInvoiceRows(page)).toHaveText([/15 days overdue\$20\.00 due/]);
  await getInvoiceRows(page).tap();

  await selectMenuAction(page, 'Write off balance');
  await getTextbox(page, 'Reason').fill('Disputed one door');
  await tapDialogButton(page, 'Write off');

  await expect(getInvoiceTotals(page)).toContainText('Paid short');
  await getButton(page, 'Back').tap();
  await expect(page.getByText('No matching invoices')).toBeVisible();
});
