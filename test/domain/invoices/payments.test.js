import {
  allocatePayment,
  findPayment,
  getOutstandingClaimShares,
} from '@dentwright/domain/invoices/payments.js';
import { CLAIM_DETAILS } from '../../support/claimFixtures.js';
import { createMemoryInvoices } from '../../support/memoryInvoices.js';
import { OWNER, TODAY } from '../../support/memoryOrganization.js';

let organization;

beforeEach(() => {
  organization = createMemoryInvoices();
});

test.each([
  ['a short payment settles the first invoice first', 35000, { first: 30000, second: 5000 }],
  ['an invoice that receives nothing is left out', 10000, { first: 10000 }],
  ['the last invoice takes an overpayment', 60000, { first: 30000, second: 30000 }],
])('%s', (title, paymentCents, expected) => {
  const allocations = allocatePayment(paymentCents, [
    { id: 'first', totalCents: 30000 },
    { id: 'second', totalCents: 20000 },
  ]);
  expect(allocations.map(({ invoiceId, cents }) => [invoiceId, cents])).toEqual(
    Object.entries(expected),
  );
});

test('the parts of one check are joined across its invoices', async () => {
  const firstId = await organization.addInvoice([{ cents: 30000 }]);
  const secondId = await organization.addInvoice([{ cents: 20000 }]);
  const paymentId = await organization.recordPayment(OWNER, { [firstId]: 30000, [secondId]: 500 });

  expect(findPayment(organization.listInvoiceRows(), paymentId)).toMatchObject({
    cents: 30500,
    allocations: [{ invoice: { id: firstId } }, { invoice: { id: secondId } }],
  });
});

describe('the outstanding shares of a claim', () => {
  const addClaim = (cents) => organization.addInvoice([{ ...CLAIM_DETAILS, cents }]);
  const getShares = (invoiceId) =>
    getOutstandingClaimShares(organization.getInvoice(invoiceId), organization.listInvoiceRows());

  test('are absent without claim details', async () => {
    expect(getShares(await organization.addInvoice([{ cents: 8000 }]))).toBeNull();
  });

  test('give the customer the deductible and the insurer the rest', async () => {
    expect(getShares(await addClaim(350000))).toEqual({
      insurerCents: 300000,
      customerCents: 50000,
    });
  });

  test('give the insurer nothing below the deductible', async () => {
    expect(getShares(await addClaim(40000))).toEqual({ insurerCents: 0, customerCents: 40000 });
  });

  test("leave an insurer's short payment with the insurer", async () => {
    const invoiceId = await addClaim(350000);
    await organization.runCommand(OWNER, 'recordPayment', {
      date: TODAY,
      method: 'insurer',
      reference: '',
      allocations: [{ invoiceId, cents: 280000 }],
    });
    expect(getShares(invoiceId)).toEqual({ insurerCents: 20000, customerCents: 50000 });
  });

  test('count a deductible that was paid before a reissue', async () => {
    const invoiceId = await addClaim(350000);
    await organization.recordPayment(OWNER, { [invoiceId]: 50000 });
    const reissueId = await organization.voidAndReissue(OWNER, invoiceId);
    expect(getShares(reissueId)).toEqual({ insurerCents: 300000, customerCents: 0 });
  });
});
