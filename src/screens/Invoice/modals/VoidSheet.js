import { voidFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useDispatch } from 'react-redux';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { Text } from '../../../components/Text.js';
import { voidInvoice } from '../../../redux/invoices/voidThunks.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';
import { ReasonField } from './ReasonField.js';

const INITIAL_VALUES = { reason: '' };

export function VoidSheet({ invoice, ...sheetProps }) {
  const dispatch = useDispatch();
  const form = useZodForm(voidFormSchema, { defaultValues: INITIAL_VALUES });
  const { paidCents } = getInvoiceBalance(invoice);
  const consequences = [
    "This can't be undone. It stays on record as void, and its work can be invoiced again.",
    paidCents > 0 && `The ${formatCents(paidCents)} paid stays as the customer's credit.`,
  ];
  return (
    <FormSheet
      title={`Void invoice ${invoice.number}?`}
      form={form}
      initialValues={INITIAL_VALUES}
      saveLabel="Void invoice"
      destructive
      onSave={({ reason }) => dispatch(voidInvoice({ invoiceId: invoice.id, reason }))}
      {...sheetProps}
    >
      <Text color="textMuted">{joinParts(consequences, ' ')}</Text>
      <ReasonField form={form} optional />
    </FormSheet>
  );
}
