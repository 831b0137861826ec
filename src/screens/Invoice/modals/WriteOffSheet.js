import { createWriteOffFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { getOwedCents } from '@dentwright/domain/invoices/invoiceState.js';
import { useDispatch } from 'react-redux';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { Text } from '../../../components/Text.js';
import { writeOffBalance } from '../../../redux/invoices/paymentThunks.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';
import { ReasonField } from './ReasonField.js';

export function WriteOffSheet({ invoice, ...sheetProps }) {
  const dispatch = useDispatch();
  const owedCents = getOwedCents(invoice);
  const initialValues = { cents: owedCents, reason: '' };
  const form = useZodForm(createWriteOffFormSchema(owedCents), { defaultValues: initialValues });
  return (
    <FormSheet
      title="Write off balance"
      form={form}
      initialValues={initialValues}
      saveLabel="Write off"
      onSave={(values) => dispatch(writeOffBalance({ invoiceId: invoice.id, ...values }))}
      {...sheetProps}
    >
      <Text color="textMuted">
        The customer no longer owes this amount, and technicians' pay goes down in proportion.
      </Text>
      <FormMoneyField form={form} name="cents" nextName="reason" label="Amount" />
      <ReasonField form={form} />
    </FormSheet>
  );
}
