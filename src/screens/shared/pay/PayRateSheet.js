import { payRateFormSchema } from '@dentwright/domain/pay/payFormSchemas.js';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { FormPercentField } from '../../../components/form/FormPercentField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { selectPayeeLookup } from '../../../redux/pay/paySelectors.js';
import { setPayRate } from '../../../redux/pay/payThunks.js';
import { FormSheet } from '../forms/FormSheet.js';

const HOST_TEXTS = {
  title: "Host shop's cut",
  label: 'Default cut',
  hint: 'Comes off the top of every job, before tax and before technicians are paid. A job can have its own cut. Enter 0 for none.',
};

const MEMBER_TEXTS = {
  title: 'Pay percent',
  label: 'Percent of each job',
  hint: "Of their part of a job, before tax and after any host shop's cut.",
};

/** Sets a member's pay percent or the host shop's default cut. It is closed while `payeeId` is null. */
export function PayRateSheet({ payeeId, onClose }) {
  const dispatch = useDispatch();
  const payee = useSelector(selectPayeeLookup)(payeeId);
  const initialValues = { pct: payee.pct };
  const form = useZodForm(payRateFormSchema, { defaultValues: initialValues });
  const isHost = payee.role === 'host';
  const { title, label, hint } = isHost ? HOST_TEXTS : MEMBER_TEXTS;

  return (
    <FormSheet
      visible={payeeId !== null}
      title={title}
      subtitle={isHost ? 'For the shop or lot that you work at' : payee.name}
      form={form}
      initialValues={initialValues}
      onSave={({ pct }) => dispatch(setPayRate({ payeeId, pct }))}
      onClose={onClose}
    >
      <FormPercentField form={form} name="pct" label={label} hint={hint} />
      <Banner message="Applies to jobs invoiced from now on. Shares on earlier invoices stay as they are." />
    </FormSheet>
  );
}
