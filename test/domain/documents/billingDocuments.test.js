import { renderInvoiceDocument } from '@dentwright/domain/documents/billing/invoiceDocument.js';
import { renderReceiptDocument } from '@dentwright/domain/documents/billing/receiptDocument.js';
import { renderStatementDocument } from '@dentwright/domain/documents/billing/statementDocument.js';
import { findPayment } from '@dentwright/domain/invoices/payments.js';
import { buildStatement } from '@dentwright/domain/invoices/statement.js';
import { CLAIM_DETAILS } from '../../support/claimFixtures.js';
import { getHtmlText } from '../../support/getHtmlText.js';
import { createMemoryInvoices } from '../../support/memoryInvoices.js';
import { buildPricePatch, OWNER, TODAY } from '../../support/memoryOrganization.js';
import { buildVin, VIN_PREFIXES } from '../../support/vins.js';

const VIN = buildVin(VIN_PREFIXES.accord2021, 1);
const settings = { businessName: 'Renamed PDR' };
const customer = { name: 'Metro Ford' };

let organization;

beforeEach(() => {
  organization = createMemoryInvoices();
});

function getInvoiceText(invoiceId) {
  return getHtmlText(
    renderInvoiceDocument({ invoice: organization.getInvoice(invoiceId), settings }),
  );
}

function getReceiptText(paymentId) {
  const payment = findPayment(organization.listInvoiceRows(), paymentId);
  return getHtmlText(renderReceiptDocument({ payment, customer, settings, today: TODAY }));
}

function getStatementText(options) {
  const statement = buildStatement(organization.listInvoiceRows(), {
    startDate: '2027-01-01',
    endDate: TODAY,
  });
  return getHtmlText(renderStatementDocument({ statement, customer, settings, ...options }));
}

describe('an invoice', () => {
  test("has a line for each vehicle, with the invoice's PO where the vehicle has none", async () => {
    const invoiceId = await organization.addInvoice(
      [
        { cents: 8000, vin: VIN, stockNumber: '0041', roNumber: '0099', odometer: '41200' },
        { cents: 10000, poNumber: 'OWN-1' },
      ],
      { poNumber: 'ALL-7' },
    );
    expect(getInvoiceText(invoiceId)).toContain(`${VIN} 0041 0099 ALL-7 41200 $80.00`);
    expect(getInvoiceText(invoiceId)).toContain('OWN-1 $100.00');
  });

  test('of 15 vehicles to a full address has no page break', async () => {
    const panels = { lf_door: { dime: 2 }, rr_door: { nickel: 1 }, l_quarter: { dime: 1 } };
    const job = { cents: 8000, vin: VIN, color: 'Oxford White', panels };
    const invoiceId = await organization.addInvoice(Array(15).fill(job), { poNumber: 'PO-5634' });
    const billedCustomer = {
      ...customer,
      contactName: 'Priya Raman',
      billingAddress: '11595 West Sixth Avenue, Building C\nLakewood, CO 80215',
      phone: '(303) 555-0177',
      email: 'payables@metroford.test',
    };
    const invoice = { ...organization.getInvoice(invoiceId), customer: billedCustomer };

    expect(getHtmlText(renderInvoiceDocument({ invoice, settings }))).not.toContain('continued');
  });

  test.each([
    { vin: VIN, expectedFontSizePx: 12 },
    { vin: 'WMWMM3C5XMWM84408', expectedFontSizePx: 11 },
  ])(
    'fits VIN $vin into its column at $expectedFontSizePx pixels',
    async ({ vin, expectedFontSizePx }) => {
      const invoiceId = await organization.addInvoice([{ cents: 8000, vin }, { cents: 8000 }]);

      const markup = renderInvoiceDocument({
        invoice: organization.getInvoice(invoiceId),
        settings,
      });

      expect(markup).toContain(`style="font-size: ${expectedFontSizePx}px">${vin}<`);
    },
  );

  test('of one vehicle itemizes its lines, discount and tax', async () => {
    const invoiceId = await organization.addInvoice([
      { cents: 8000, panels: { hood: { quarter: 3 } }, adjustmentPct: -10, taxRatePct: 5 },
    ]);
    expect(getInvoiceText(invoiceId)).toContain(
      'Hood 3 quarter $120.00 Repair $80.00 Subtotal $200.00 Discount 10% −$20.00 Sales tax 5% $9.00 Total $189.00',
    );
  });

  const addClaimInvoice = () => organization.addInvoice([{ ...CLAIM_DETAILS, cents: 350000 }]);

  test('of a claim shows the claim number', async () => {
    expect(getInvoiceText(await addClaimInvoice())).toContain('Claim 07-4471-K22');
  });

  test("of a claim shows the deductible as the customer's share of the whole total", async () => {
    expect(getInvoiceText(await addClaimInvoice())).toContain(
      'Insurer $3,000.00 Customer (deductible) $500.00 Total $3,500.00',
    );
  });

  test('of a supplement takes off what was already invoiced', async () => {
    const { number, vehicles } = organization.getInvoice(
      await organization.addInvoice([{ cents: 8000 }]),
    );
    const [{ estimateId }] = vehicles;
    organization.editRecord(OWNER, 'estimate', estimateId, buildPricePatch(9500));
    await organization.approveEstimate(OWNER, estimateId);
    expect(getInvoiceText(await organization.issueInvoice(OWNER, [estimateId]))).toContain(
      `Subtotal $95.00 Already invoiced on ${number} −$80.00 Total $15.00`,
    );
  });

  test('shows its payments and balance', async () => {
    const invoiceId = await organization.addInvoice([{ cents: 8000 }]);
    await organization.recordPayment(OWNER, { [invoiceId]: 3000 });
    expect(getInvoiceText(invoiceId)).toContain(
      'Check $30.00 Total $80.00 Paid −$30.00 Balance due $50.00',
    );
  });

  test('that is void says so and names its reissue', async () => {
    const invoiceId = await organization.addInvoice([{ cents: 8000 }]);
    const { number } = organization.getInvoice(await organization.voidAndReissue(OWNER, invoiceId));
    expect(getInvoiceText(invoiceId)).toContain(
      `VOID Voided on Jan 8, 2027. Do not pay this invoice. Invoice ${number} replaces it.`,
    );
  });

  test('keeps the business name that it was issued under', async () => {
    expect(getInvoiceText(await organization.addInvoice([{ cents: 8000 }]))).toContain('Test PDR');
  });

  test('prints markup in a field as text', async () => {
    const invoiceId = await organization.addInvoice([
      { cents: 8000, stockNumber: '<img src=x>' },
      { cents: 8000 },
    ]);
    expect(getInvoiceText(invoiceId)).toContain('<img src=x>');
  });
});

describe('with a partly paid invoice', () => {
  let invoiceId;
  let paymentId;

  beforeEach(async () => {
    invoiceId = await organization.addInvoice([{ cents: 8000 }], {
      number: 'A-1001',
      issueDate: '2026-12-29',
    });
    paymentId = await organization.recordPayment(OWNER, { [invoiceId]: 3000 });
  });

  const reversePayment = (reason) =>
    organization.reversePayment(OWNER, { entryId: paymentId, invoiceIds: [invoiceId], reason });

  test('the receipt shows the payment and what is left', () => {
    expect(getReceiptText(paymentId)).toContain(
      'A-1001 Dec 29, 2026 $80.00 $50.00 $30.00 Amount received $30.00',
    );
  });

  test('the receipt follows the payment to a reissue', async () => {
    await organization.voidAndReissue(OWNER, invoiceId);
    expect(getReceiptText(paymentId)).toContain('(replaces A-1001) Jan 8, 2027 $80.00 $50.00');
  });

  test('the receipt of a reversed payment is marked', async () => {
    await reversePayment('');
    expect(getReceiptText(paymentId)).toContain('REVERSED');
  });

  test('the statement says how long it is overdue', () => {
    expect(getStatementText()).toContain('10 days overdue $80.00 $50.00');
  });

  test("a technician's statement says that it is partial", () => {
    expect(getStatementText({ technicianName: 'Noor' })).toContain('Covers only work by Noor');
  });

  test('no document prints an internal reason', async () => {
    const reason = 'Internal remark';
    await reversePayment(reason);
    await organization.writeOffBalance(OWNER, { invoiceId, cents: 100, reason });
    await organization.voidAndReissue(OWNER, invoiceId, { reason });
    expect(
      getInvoiceText(invoiceId) + getReceiptText(paymentId) + getStatementText(),
    ).not.toContain(reason);
  });
});
