import { reversalFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { findPayment } from '@dentwright/domain/invoices/payments.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { useDispatch, useSelector } from 'react-redux';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { Text } from '../../../components/Text.js';
import { selectInvoiceRows } from '../../../redux/invoices/invoiceSelectors.js';
import { reverseLedgerEntry } from '../../../redux/invoices/paymentThunks.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';
import { ReasonField } from './ReasonField.js';

const INITIAL_VALUES = { reason: '' };

export function getReversalLabel({ type }) {
  return type === 'payment' ? 'Reverse payment' : 'Undo write-off';
}

function describeConsequence(entry, invoiceRows) {
  if (entry.type === 'writeOff') return 'The amount written off will be owed again.';
  const payment = findPayment(invoiceRows, entry.id);
  const consequence =
    payment?.allocations.length > 1
      ? `The whole payment of ${formatCents(payment.cents)} comes off the ${payment.allocations.length} invoices that it covers.`
      : `This payment of ${formatCents(entry.cents)} will no longer count.`;
  return `${consequence} It stays on record with its reversal.`;
}

export function ReversalSheet({ entry, ...sheetProps }) {
  const dispatch = useDispatch();
  const invoiceRows = useSelector(selectInvoiceRows);
  const form = useZodForm(reversalFormSchema, { defaultValues: INITIAL_VALUES });
  return (
    <FormSheet
      title={`${getReversalLabel(entry)}?`}
      form={form}
      initialValues={INITIAL_VALUES}
      saveLabel={getReversalLabel(entry)}
      destructive
      onSave={({ reason }) => dispatch(reverseLedgerEntry({ entryId: entry.id, reason }))}
      {...sheetProps}
    >
      <Text color="textMuted">{describeConsequence(entry, invoiceRows)}</Text>
      <ReasonField form={form} />
    </FormSheet>
  );
}
