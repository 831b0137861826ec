import { createMemoryInvoices } from '../../support/memoryInvoices.js';
import { OWNER } from '../../support/memoryOrganization.js';

const DEALER_FIELDS = { name: 'Valley Motors', needsPo: true };
const DEALER = { id: 'dealer', ...DEALER_FIELDS };
const DEALER_BEFORE_PO_RULE = { ...DEALER, needsPo: false };
const JOB = { cents: 10_000 };
const JOB_WITH_PO = { ...JOB, poNumber: '4471' };

let organization;

beforeEach(() => {
  organization = createMemoryInvoices();
  organization.editRecord(OWNER, 'customer', DEALER.id, DEALER_FIELDS, { create: true });
});

const getStatus = (invoiceId) => organization.getInvoice(invoiceId).status;

describe('for a customer who needs a PO', () => {
  test('an invoice without a PO is refused if any vehicle lacks one', async () => {
    const issuing = organization.addInvoice([JOB_WITH_PO, JOB], { customer: DEALER });
    await expect(issuing).rejects.toThrow('poNumber: This customer needs a PO number');
  });

  test('one PO on the invoice covers every vehicle', async () => {
    const options = { customer: DEALER, poNumber: '4471' };
    expect(getStatus(await organization.addInvoice([JOB, JOB], options))).toBe('issued');
  });

  test('an invoice needs no PO if every vehicle has one', async () => {
    const invoiceId = await organization.addInvoice([JOB_WITH_PO], { customer: DEALER });
    expect(getStatus(invoiceId)).toBe('issued');
  });

  test('an invoice from a phone that did not know the rule yet is issued', async () => {
    const invoiceId = await organization.addInvoice([JOB], { customer: DEALER_BEFORE_PO_RULE });
    expect(getStatus(invoiceId)).toBe('issued');
  });

  test('an invoice from before the rule can be voided and reissued', async () => {
    const invoiceId = await organization.addInvoice([JOB], { customer: DEALER_BEFORE_PO_RULE });
    const options = { reissueOptions: { customer: DEALER } };
    expect(getStatus(await organization.voidAndReissue(OWNER, invoiceId, options))).toBe('issued');
  });
});
