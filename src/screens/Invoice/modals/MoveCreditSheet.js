import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { createCreditFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { getCreditCents, getOwedCents } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { useDispatch } from 'react-redux';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormSelectField } from '../../../components/form/FormSelectField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { transferCredit } from '../../../redux/invoices/paymentThunks.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';

/** Moves credit from the invoice `source` to one of the open invoices `targets`. */
export function MoveCreditSheet({ source, targets, ...sheetProps }) {
  const dispatch = useDispatch();
  const creditCents = getCreditCents(source);
  const getUsableCents = (target) => Math.min(creditCents, getOwedCents(target));
  const initialValues = { toInvoiceId: targets[0].id, cents: getUsableCents(targets[0]) };
  const form = useZodForm(createCreditFormSchema(creditCents), { defaultValues: initialValues });
  const options = targets.map((target) => ({
    value: target.id,
    label: `${target.number} · ${formatCents(getOwedCents(target))} due`,
    description: formatDate(target.issueDate),
  }));

  function suggestAmount(targetId) {
    form.setValue('cents', getUsableCents(targets.find(({ id }) => id === targetId)), {
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      title="Move credit"
      subtitle={`${formatCents(creditCents)} is available on ${source.number}`}
      form={form}
      initialValues={initialValues}
      saveLabel="Apply credit"
      onSave={(values) => dispatch(transferCredit({ fromInvoiceId: source.id, ...values }))}
      {...sheetProps}
    >
      <FormSelectField
        form={form}
        name="toInvoiceId"
        label="To invoice"
        options={options}
        onChange={suggestAmount}
      />
      <FormMoneyField form={form} name="cents" label="Amount" />
    </FormSheet>
  );
}
