import { isInvoicePoRequired } from '@dentwright/domain/invoices/terms.js';

test('an invoice needs no PO of its own when each vehicle has one', () => {
  expect(isInvoicePoRequired({ needsPo: true }, [{ poNumber: '1' }, { poNumber: '2' }])).toBe(
    false,
  );
});

test('an invoice needs a PO when one vehicle lacks it', () => {
  expect(isInvoicePoRequired({ needsPo: true }, [{ poNumber: '1' }, {}])).toBe(true);
});
