import { periodSchema } from '@dentwright/domain/dates/periods.js';
import { Button } from '../Button.js';
import { FormDateField } from '../form/FormDateField.js';
import { submitForm } from '../form/submitForm.js';
import { useResetOnOpen } from '../form/useResetOnOpen.js';
import { useZodForm } from '../form/useZodForm.js';
import { Sheet } from '../Sheet.js';

export function DateRangeSheet({ visible, period: { startDate, endDate }, onSelect, onClose }) {
  const form = useZodForm(periodSchema, { defaultValues: { startDate, endDate } });
  useResetOnOpen(form, visible, { startDate, endDate });

  function selectPeriod(period) {
    onClose();
    onSelect(period);
  }

  return (
    <Sheet
      visible={visible}
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Use these dates" onPress={() => submitForm(form, selectPeriod)} />}
    >
      <FormDateField form={form} name="startDate" label="From" nextName="endDate" />
      <FormDateField form={form} name="endDate" label="To" />
    </Sheet>
  );
}
