import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { selectInvoiceRows } from '../../../src/redux/invoices/invoiceSelectors.js';
import { recordPayment } from '../../../src/redux/invoices/paymentThunks.js';
import { createFaultyStorage, throwStorageError } from '../../support/faultyStorage.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { createEstimate, invoiceEstimate } from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

let storage;
let phone;
let estimateId;

beforeEach(async () => {
  storage = createFaultyStorage();
  phone = await startOfflineTestPhone({ storage });
  estimateId = await createEstimate(phone, buildPricePatch(8000));
});

/** Resolves with the outcomes of both attempts, after storage has recovered. */
async function attemptTwiceWhileWritesFail(attempt) {
  storage.hooks.beforeWrite = throwStorageError;
  const firstAttempt = attempt();
  await phone.sync();
  const outcomes = Promise.allSettled([firstAttempt, attempt()]);
  storage.hooks.beforeWrite = null;
  await phone.sync();
  return outcomes;
}

test('a second invoice is refused while the first waits for a failed write', async () => {
  const outcomes = await attemptTwiceWhileWritesFail(() => invoiceEstimate(phone, estimateId));

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'write_pending' } }]);
  expect(selectInvoiceRows(phone.getState())).toHaveLength(1);
});

test('a payment entered twice while writes fail is recorded once', async () => {
  const invoiceId = await invoiceEstimate(phone, estimateId);
  const allocations = [{ invoiceId, cents: 3000 }];
  const payment = { date: '2027-01-08', method: 'cash', reference: '', allocations };

  await attemptTwiceWhileWritesFail(() => phone.dispatch(recordPayment(payment)));

  expect(getInvoiceBalance(await phone.loadRecord('invoice', invoiceId)).paidCents).toBe(3000);
});

test('a refused attempt uses up no number', async () => {
  await attemptTwiceWhileWritesFail(() => createEstimate(phone));

  const { number } = await phone.loadRecord('estimate', await createEstimate(phone));

  expect(number).toBe('A-1003');
});
