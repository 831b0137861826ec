import { expect } from '@playwright/test';
import { openMenuEntry } from './controlSteps.js';
import { getButton, getRadio, getTextbox } from './locators.js';

const INVOICE_ROW_NAME = /\$.*\d+ vehicles?/;

/** The rows of the invoice list in front, or those of them that contain `text`. */
export function getInvoiceRows(page, text) {
  return page.getByRole('button', { name: INVOICE_ROW_NAME }).filter({ hasText: text });
}

/** The card of the Invoice screen that holds its state, terms, total and balance. */
export const getInvoiceTotals = (page) => page.getByRole('group', { name: 'Invoice totals' });

/** `amount` is formatted, such as "$120.00". */
export async function expectBalanceDue(page, amount) {
  await expect(getInvoiceTotals(page)).toContainText(`Balance due${amount}`);
}

/** Starts on the Estimates list, and opens the invoice whose row contains `text`. */
export async function openInvoice(page, text) {
  await openMenuEntry(page, 'Invoices');
  await getInvoiceRows(page, text).tap();
}

/** Starts on New invoice and ends on the issued invoice. */
export async function issueSelectedVehicles(page) {
  await getButton(page, 'Create invoice').tap();
  await getButton(page, 'Issue invoice').tap();
  await expect(getInvoiceTotals(page)).toBeVisible();
}

export function shareInvoice(phone) {
  return phone.capturePdf(() => getButton(phone.page, 'Share invoice').tap());
}

/**
 * Starts and ends on an open invoice or a customer's page.
 *
 * @param {'Insurer' | 'Customer'} [payment.share] On a claim, the share that is paid.
 * @param {string} [payment.method] A label, such as "Check". The insurer's share needs none.
 * @param {string[]} [payment.invoiceNumbers] Further invoices that the payment covers.
 */
export async function recordPayment(
  page,
  { share, method, amount, reference, invoiceNumbers = [] },
) {
  await getButton(page, 'Record payment').tap();
  for (const number of invoiceNumbers) await page.getByRole('checkbox', { name: number }).tap();
  if (share) await page.getByRole('radio', { name: `${share}'s $` }).tap();
  if (method) await getRadio(page, method).tap();
  if (amount) await getTextbox(page, 'Amount').fill(amount);
  if (reference) await getTextbox(page, 'Reference').fill(reference);
  await getButton(page, 'Save payment').tap();
  await expect(getButton(page, 'Save payment')).toHaveCount(0);
}
