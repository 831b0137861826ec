import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { payCorrectionFormSchema } from '@dentwright/domain/pay/payFormSchemas.js';
import { useDispatch, useSelector } from 'react-redux';
import { FormMoneyField } from '../../components/form/FormMoneyField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { selectPayeeLookup } from '../../redux/pay/paySelectors.js';
import { correctPay } from '../../redux/pay/payThunks.js';
import { FormSheet } from '../shared/forms/FormSheet.js';

/** `share` is `{payeeId, shareCents}`, or null while the sheet is closed. */
export function CorrectionSheet({ invoiceId, share, businessCents, onClose }) {
  const dispatch = useDispatch();
  const { payeeId, shareCents = 0 } = share ?? {};
  const { name } = useSelector(selectPayeeLookup)(payeeId);
  const initialValues = { shareCents, reason: '' };
  const form = useZodForm(payCorrectionFormSchema, { defaultValues: initialValues });

  return (
    <FormSheet
      visible={Boolean(share)}
      title="Correct share"
      subtitle={`${name} · now ${formatCents(shareCents)}`}
      form={form}
      initialValues={initialValues}
      onSave={(values) => dispatch(correctPay({ invoiceId, payeeId, ...values }))}
      onClose={onClose}
    >
      <FormMoneyField
        form={form}
        name="shareCents"
        nextName="reason"
        label="New share"
        hint={`Up to ${formatCents(shareCents + businessCents)}, unless you lower another share first`}
      />
      <FormTextField form={form} name="reason" label="Reason" hint="Shown on their pay statement" />
    </FormSheet>
  );
}
