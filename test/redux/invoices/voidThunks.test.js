import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { selectInvoiceRows } from '../../../src/redux/invoices/invoiceSelectors.js';
import { issueInvoice } from '../../../src/redux/invoices/invoiceThunks.js';
import { recordPayment, reverseLedgerEntry } from '../../../src/redux/invoices/paymentThunks.js';
import {
  reissueAtCurrentPrice,
  reopenInvoicedEstimate,
  voidAndReissueInvoice,
  voidInvoice,
} from '../../../src/redux/invoices/voidThunks.js';
import { buildPricePatch, TODAY } from '../../support/memoryOrganization.js';
import { createEstimate, editEstimate } from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

let phone;
let estimateId;
let invoiceId;

const loadEstimate = () => phone.loadRecord('estimate', estimateId);

async function invoiceAtPrice(cents) {
  await editEstimate(phone, estimateId, buildPricePatch(cents));
  const identity = await phone.dispatch(
    issueInvoice({ estimates: [await loadEstimate()], currentPriceEstimateIds: [estimateId] }),
  );
  return identity.invoiceId;
}

function recordCheck(allocations) {
  return phone.dispatch(
    recordPayment({ date: TODAY, method: 'check', reference: '', allocations }),
  );
}

function getBalancesByNumber() {
  return Object.fromEntries(
    selectInvoiceRows(phone.getState()).map((row) => [
      row.number,
      getInvoiceBalance(row).balanceCents,
    ]),
  );
}

beforeEach(async () => {
  phone = await startOfflineTestPhone();
  estimateId = await createEstimate(phone);
  invoiceId = await invoiceAtPrice(8000);
});

test('a plain void keeps a payment as credit', async () => {
  await recordCheck([{ invoiceId, cents: 3000 }]);
  await phone.dispatch(voidInvoice({ invoiceId, reason: '' }));
  expect(getBalancesByNumber()).toEqual({ 'IA-1001': -3000 });
});

async function reissueInvoice(reissueOptions) {
  const reissue = await phone.dispatch(voidAndReissueInvoice({ invoiceId, reissueOptions }));
  return phone.loadRecord('invoice', reissue.invoiceId);
}

test('a reissue takes a corrected name', async () => {
  await editEstimate(phone, estimateId, { customerName: 'Dana Whitford' });
  expect((await reissueInvoice()).customer.name).toBe('Dana Whitford');
});

test('a reissue takes a new PO', async () => {
  expect((await reissueInvoice({ poNumber: '77' })).poNumber).toBe('77');
});

describe("with one check on an estimate's invoice and its supplement's", () => {
  let paymentId;

  beforeEach(async () => {
    const supplementInvoiceId = await invoiceAtPrice(10000);
    paymentId = await recordCheck([
      { invoiceId, cents: 3000 },
      { invoiceId: supplementInvoiceId, cents: 2000 },
    ]);
  });

  test('repricing replaces both with one invoice that holds the whole check', async () => {
    await editEstimate(phone, estimateId, buildPricePatch(7000));
    await phone.dispatch(reissueAtCurrentPrice(await loadEstimate()));
    expect(getBalancesByNumber()).toEqual({ 'IA-1001': 0, 'IA-1002': 0, 'IA-1003': 2000 });
  });

  test('moving back to draft voids both', async () => {
    await phone.dispatch(reopenInvoicedEstimate(await loadEstimate()));
    expect((await loadEstimate()).status).toBe('draft');
    expect(getBalancesByNumber()).toEqual({ 'IA-1001': -3000, 'IA-1002': -2000 });
  });

  test('reversing the check takes it off both', async () => {
    await phone.dispatch(reverseLedgerEntry({ entryId: paymentId, reason: 'Returned' }));
    expect(getBalancesByNumber()).toEqual({ 'IA-1001': 8000, 'IA-1002': 2000 });
  });
});
