import {
  filterInvoiceRows,
  searchInvoiceRows,
} from '../../../src/redux/invoices/filterInvoiceRows.js';
import { createMemoryInvoices } from '../../support/memoryInvoices.js';
import { TODAY } from '../../support/memoryOrganization.js';

const ROWS = [
  { number: 'A-1001', poNumber: '00451' },
  { number: 'A-1002', dueDate: '2027-01-07', customerName: 'Peña Auto' },
  { number: 'A-1003', ledger: { check: { type: 'payment', cents: 8000, reference: '7788' } } },
  { number: 'A-1004', status: 'void' },
].map((fields) => ({
  status: 'issued',
  customerName: 'Metro Ford',
  totalCents: 8000,
  dueDate: TODAY,
  ...fields,
}));

const listNumbers = (rows) => rows.map(({ number }) => number);

test.each([
  ['open', ['A-1001', 'A-1002']],
  ['overdue', ['A-1002']],
  ['paid', ['A-1003']],
  ['void', ['A-1004']],
])('filters the %s invoices', (filter, expected) => {
  expect(listNumbers(filterInvoiceRows(ROWS, filter, TODAY))).toEqual(expected);
});

test.each([
  ['its number', 'a1004', 'A-1004'],
  ['a name without its accent', 'pena', 'A-1002'],
  ['a name and a PO together', 'metro 00451', 'A-1001'],
  ['a check number', '7788', 'A-1003'],
])('finds an invoice by %s', (description, query, expected) => {
  expect(listNumbers(searchInvoiceRows(ROWS, query))).toEqual([expected]);
});

test.each([
  ["the end of a vehicle's VIN", '8b411196'],
  ['a stock number', 'p0042'],
])('finds an invoice by %s', async (description, query) => {
  const invoices = createMemoryInvoices();
  await invoices.addInvoice([{ cents: 8000 }]);
  const invoiceId = await invoices.addInvoice([
    { cents: 8000 },
    { cents: 8000, vin: '5FNRL38488B411196', stockNumber: 'P-0042' },
  ]);
  expect(searchInvoiceRows(invoices.listInvoiceRows(), query)).toMatchObject([{ id: invoiceId }]);
});
