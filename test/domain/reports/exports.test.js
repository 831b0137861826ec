import { getPeriod } from '@dentwright/domain/dates/periods.js';
import {
  buildPricePatch,
  createMemoryOrganization,
  OWNER,
} from '../../support/memoryOrganization.js';
import { exportAndMarkRecords, exportRecords, sumCsvCents } from '../../support/reportFixtures.js';

const DISCOUNTED_JOB = {
  panels: { hood: { riCents: 10_000 } },
  ...buildPricePatch(30_000),
  adjustmentPct: -10,
  taxRatePct: 10,
};

let organization;

beforeEach(() => {
  organization = createMemoryOrganization();
});

function issueInvoice(jobs = [buildPricePatch(10_000)], options = {}) {
  const estimateIds = jobs.map((job) => organization.createEstimate(OWNER, job));
  return organization.issueInvoice(OWNER, estimateIds, options);
}

function voidInvoice(invoiceId) {
  return organization.voidInvoice(OWNER, { invoiceId, date: '2027-02-03' });
}

function listJobsWithLines(jobCount, lineCount) {
  const lines = Object.fromEntries(
    Array.from({ length: lineCount }, (_, index) => [
      `line-${index}`,
      { description: 'Dent', cents: 100 },
    ]),
  );
  return Array(jobCount).fill({ lines });
}

const exportFiles = (format, options) => exportRecords(organization, { format, ...options });
const exportRows = async (format, options) =>
  (await exportFiles(format, options)).flatMap(({ rows }) => rows);
const getNumber = (invoiceId) => organization.getRecord('invoice', invoiceId).number;

describe('QuickBooks', () => {
  test('a file has the columns of the import template', async () => {
    const number = getNumber(
      await issueInvoice([{ panels: { hood: { riCents: 10_000 } } }], {
        termsDays: 30,
        poNumber: '77',
      }),
    );
    const [{ text }] = await exportFiles('quickbooks');
    expect(text.split('\r\n')).toEqual([
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,Service Date',
      `${number},Retail customer,01/08/2027,02/07/2027,Net 30,,PO 77,Paintless dent repair,"2021 Honda Accord: Hood, R&I",1,100.00,100.00,`,
    ]);
  });

  test('a discount is spread over the lines', async () => {
    await issueInvoice([{ ...DISCOUNTED_JOB, taxRatePct: 0 }]);
    const rows = await exportRows('quickbooks');
    expect(rows.map((row) => row['*ItemAmount'])).toEqual(['90.00', '270.00']);
  });

  test('tax has a line of its own', async () => {
    await issueInvoice([DISCOUNTED_JOB]);
    expect(await exportRows('quickbooks')).toMatchObject([
      { '*ItemAmount': '90.00' },
      { '*ItemAmount': '270.00' },
      { 'Item(Product/Service)': 'Sales tax', '*ItemAmount': '36.00' },
    ]);
  });

  test("a supplement's invoice is one line for the difference", async () => {
    const estimateId = organization.createEstimate(OWNER, buildPricePatch(10_000));
    await organization.issueInvoice(OWNER, [estimateId]);
    organization.editRecord(OWNER, 'estimate', estimateId, buildPricePatch(12_500));
    await organization.issueInvoice(OWNER, [estimateId], { currentPriceEstimateIds: [estimateId] });
    expect(await exportRows('quickbooks')).toMatchObject([
      { '*ItemAmount': '100.00' },
      { '*ItemAmount': '25.00', ItemDescription: '2021 Honda Accord, Supplement 1' },
    ]);
  });

  test('a file holds 100 invoices at most', async () => {
    for (let count = 0; count < 101; count += 1) await issueInvoice();
    const files = await exportFiles('quickbooks');
    expect(files.map(({ rows }) => rows.length)).toEqual([100, 1]);
  });

  test('an invoice that would pass 1,000 rows starts the next file', async () => {
    for (let count = 0; count < 3; count += 1) await issueInvoice(listJobsWithLines(1, 400));
    const files = await exportFiles('quickbooks');
    expect(files.map(({ rows }) => rows.length)).toEqual([800, 400]);
  });
});

describe('Xero', () => {
  const exportColumn = async (name) => (await exportRows('xero')).map((row) => row[name]);

  test('a line has the account code and tax type of the settings', async () => {
    await issueInvoice();
    expect(await exportRows('xero')).toMatchObject([
      { '*AccountCode': '400', '*TaxType': 'Tax on Sales' },
    ]);
  });

  test('a discount stays a negative number', async () => {
    await issueInvoice([DISCOUNTED_JOB]);
    expect(await exportColumn('*UnitAmount')).toEqual(['100.00', '300.00', '-40.00']);
  });

  test('each line carries its tax', async () => {
    await issueInvoice([DISCOUNTED_JOB]);
    expect(await exportColumn('TaxAmount')).toEqual(['9.00', '27.00', '0.00']);
  });

  test('an invoice with more lines than a file holds gets a row for each vehicle', async () => {
    await issueInvoice(listJobsWithLines(3, 200));
    expect(await exportColumn('*UnitAmount')).toEqual(['200.00', '200.00', '200.00']);
  });
});

test.each([
  ['quickbooks', '*Customer', '=SUM(A1:A9)'],
  ['xero', '*ContactName', '@Lakeside, "Motors"'],
  ['payments', 'Customer', '-2+3'],
])('in the %s export, the %s %s stays text', async (format, column, customerName) => {
  const invoiceId = await issueInvoice([{ ...buildPricePatch(100), customerName }]);
  await organization.recordPayment(OWNER, { [invoiceId]: 100 });
  expect(await exportRows(format)).toMatchObject([{ [column]: `'${customerName}` }]);
});

test('a period holds the invoices issued in it', async () => {
  await issueInvoice([buildPricePatch(100)], { issueDate: '2027-01-31' });
  await issueInvoice([buildPricePatch(200)], { issueDate: '2027-02-01' });
  const rows = await exportRows('xero', { period: getPeriod('month', '2027-02-01') });
  expect(sumCsvCents(rows, '*UnitAmount')).toBe(200);
});

test('an invoice that was voided before any export is left out', async () => {
  await voidInvoice(await issueInvoice());
  expect(await exportFiles('xero')).toEqual([]);
});

test('the reversal of an exported payment is in the next export', async () => {
  const invoiceId = await issueInvoice();
  const entryId = await organization.recordPayment(OWNER, { [invoiceId]: 4000 });
  await exportAndMarkRecords(organization, { format: 'payments' });
  const reversal = { entryId, invoiceIds: [invoiceId], date: '2027-02-03' };
  await organization.reversePayment(OWNER, reversal);
  expect(await exportRows('payments')).toMatchObject([
    { Date: '02/03/2027', Type: 'Reversal', Amount: '-40.00', 'Payment ID': entryId },
  ]);
});

describe('an invoice that was exported to Xero', () => {
  let invoiceId;

  beforeEach(async () => {
    invoiceId = await issueInvoice();
    await exportAndMarkRecords(organization, { format: 'xero' });
  });

  test('is left out of the next export', async () => {
    expect(await exportFiles('xero')).toEqual([]);
  });

  test('can be exported again on request', async () => {
    expect(await exportRows('xero', { includesExported: true })).toHaveLength(1);
  });

  test('is still new to QuickBooks', async () => {
    expect(await exportRows('quickbooks')).toHaveLength(1);
  });

  test('is listed when voided, whatever the period', async () => {
    await voidInvoice(invoiceId);
    expect(await exportRows('xero', { period: getPeriod('month', '2027-06-01') })).toMatchObject([
      { Invoice: getNumber(invoiceId), 'Void date': '02/03/2027', Total: '100.00' },
    ]);
  });

  test('has its void listed only once', async () => {
    await voidInvoice(invoiceId);
    await exportAndMarkRecords(organization, { format: 'xero' });
    expect(await exportFiles('xero')).toEqual([]);
  });
});
