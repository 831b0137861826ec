import { sumInvoiceBalances } from '@dentwright/domain/invoices/invoiceState.js';
import { buildStatement, listStatementTotals } from '@dentwright/domain/invoices/statement.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { createMemoryInvoices } from '../../support/memoryInvoices.js';
import { OWNER, TODAY } from '../../support/memoryOrganization.js';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let organization;
let decemberId;

const getStatement = (period) => buildStatement(organization.listInvoiceRows(), period);

beforeEach(async () => {
  organization = createMemoryInvoices();
  decemberId = await organization.addInvoice([{ cents: 30000 }], { issueDate: '2026-12-31' });
  await organization.addInvoice([{ cents: 20000 }], { issueDate: '2027-01-01' });
  await organization.recordPayment(OWNER, { [decemberId]: 10000 }, '2027-01-05');
});

test('runs from the opening balance through the activity in date order', () => {
  expect(getStatement(JANUARY)).toMatchObject({
    openingBalanceCents: 30000,
    activity: [
      { type: 'invoice', cents: 20000, balanceCents: 50000 },
      { type: 'payment', cents: -10000, balanceCents: 40000 },
    ],
    closingBalanceCents: 40000,
  });
});

test('lists the open invoices as they stood on the last day', () => {
  expect(getStatement(DECEMBER).openInvoices).toMatchObject([
    { id: decemberId, balanceCents: 30000 },
  ]);
});

test('a later void leaves an earlier period unchanged', async () => {
  await organization.voidAndReissue(OWNER, decemberId);
  expect(getStatement(DECEMBER)).toMatchObject({
    activity: [{ type: 'invoice' }],
    closingBalanceCents: 30000,
  });
});

test('a payment that moves to a reissue is listed once', async () => {
  await organization.voidAndReissue(OWNER, decemberId);
  expect(getStatement(JANUARY).activity.map(({ type }) => type)).toEqual([
    'invoice',
    'payment',
    'void',
    'invoice',
  ]);
});

test('the totals, the open invoices and the invoice list agree with the closing balance', async () => {
  const invoiceId = await organization.voidAndReissue(OWNER, decemberId);
  await organization.writeOffBalance(OWNER, { invoiceId, cents: 1500 });
  const statement = getStatement(JANUARY);

  expect([
    statement.closingBalanceCents,
    sumField(listStatementTotals(statement), 'cents'),
    sumField(statement.openInvoices, 'balanceCents'),
    sumInvoiceBalances(organization.listInvoiceRows(), TODAY).balanceCents,
  ]).toEqual([38500, 38500, 38500, 38500]);
});
