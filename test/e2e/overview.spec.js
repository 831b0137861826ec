import { createBillingAccount } from '../support/billingAccount.js';
import { parseCsvRows } from '../support/reportFixtures.js';
import {
  fillFields,
  openMenuEntry,
  tapDialogButton,
  waitForModalsToClose,
} from './support/controlSteps.js';
import { expect, test } from './support/fixtures.js';
import { getInvoiceRows } from './support/invoiceSteps.js';
import { getButton, getGroup, getRadio, getRow } from './support/locators.js';

test.beforeEach(async ({ team }) => {
  const dealer = await createBillingAccount(team.owner, { name: 'Metro Ford' });
  const invoice = await dealer.addInvoice([{ cents: 40_000, workType: 'route' }], { ageDays: 45 });
  await dealer.addPayment(invoice, 15_000);
  const auction = await createBillingAccount(team.owner, { name: 'Valley Auction' });
  await auction.addInvoice([{ cents: 10_000, taxRatePct: 5 }]);
});

test('the overview follows its period', async ({ phone: { page } }) => {
  await openMenuEntry(page, 'Overview');
  await expect(getGroup(page, 'By week')).toContainText('Invoiced$505.00Collected$150.00');

  await getRow(page, 'Period:').tap();
  await getRadio(page, 'This week').tap();

  await expect(
    page.getByRole('img', { name: 'Route: Invoiced $0.00, Collected $150.00' }),
  ).toBeVisible();
});

test("a debt in the overview leads to that customer's invoices", async ({ phone: { page } }) => {
  await openMenuEntry(page, 'Overview');

  await getButton(page, 'Metro Ford 1 invoice 15 days overdue $250.00').tap();

  await expect(getInvoiceRows(page)).toHaveText([/15 days overdue/]);
});

test('a shared export stays new until the owner marks it as exported', async ({ phone }) => {
  const { page } = phone;
  const shareFile = async () => {
    await getButton(page, 'Create files').tap();
    return phone.captureShare(() => tapDialogButton(page, 'Share file'));
  };
  await openMenuEntry(page, 'Overview');
  await getButton(page, 'Export for accounting').tap();
  await phone.goOffline();
  await getRadio(page, 'Xero').tap();
  await getButton(page, 'Create files').tap();
  await expect(page.getByText('Enter the code of your sales account in Xero')).toBeVisible();
  await fillFields(page, { 'Account code': '400', 'Tax type': 'Tax on Sales' });

  const { text } = await shareFile();
  expect(parseCsvRows(text)).toMatchObject([
    { '*ContactName': 'Metro Ford', '*UnitAmount': '400.00', '*AccountCode': '400' },
    { '*ContactName': 'Valley Auction', '*UnitAmount': '100.00', TaxAmount: '5.00' },
  ]);
  await tapDialogButton(page, 'Close');
  await waitForModalsToClose(page);

  expect((await shareFile()).text).toBe(text);
  await tapDialogButton(page, 'Mark as exported');
  await expect(getGroup(page, 'Contents')).toContainText('No new invoices to export');
});
