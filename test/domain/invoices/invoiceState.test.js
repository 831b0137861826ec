import {
  describeInvoiceState,
  sumInvoiceBalances,
} from '@dentwright/domain/invoices/invoiceState.js';
import { TODAY } from '../../support/memoryOrganization.js';

function buildRow({ paidCents = 0, writtenOffCents = 0, ...fields }) {
  const ledger = {
    first: { type: 'payment', cents: paidCents },
    second: { type: 'writeOff', cents: writtenOffCents },
  };
  return { status: 'issued', totalCents: 10000, dueDate: TODAY, ledger, ...fields };
}

test.each([
  ['Open', {}],
  ['Partly paid', { paidCents: 1 }],
  ['1 day overdue', { dueDate: '2027-01-07' }],
  ['Paid', { dueDate: '2027-01-07', paidCents: 10000 }],
  ['Overpaid', { paidCents: 10001 }],
  ['Paid short', { paidCents: 9000, writtenOffCents: 1000 }],
  ['Written off', { writtenOffCents: 10000 }],
  ['Void', { dueDate: '2027-01-07', status: 'void' }],
])('describes an invoice as %s', (expected, fields) => {
  expect(describeInvoiceState(buildRow(fields), TODAY)).toBe(expected);
});

test('credit on a void invoice lowers the balance but not the overdue amount', () => {
  const rows = [{}, { dueDate: '2026-12-01' }, { status: 'void', paidCents: 2500 }].map(buildRow);
  expect(sumInvoiceBalances(rows, TODAY)).toEqual({
    owedCents: 20000,
    overdueCents: 10000,
    creditCents: 2500,
    balanceCents: 17500,
  });
});
