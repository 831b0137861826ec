import {
  buildAdjustmentPatch,
  createAdjustmentFormSchema,
  getAdjustmentFormValues,
} from '@dentwright/domain/estimates/adjustmentForm.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { sumLineCents } from '@dentwright/domain/pricing/lines.js';
import { priceAdjustment } from '@dentwright/domain/pricing/priceAdjustment.js';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { FormMoneyField } from '../../../components/form/FormMoneyField.js';
import { FormPercentField } from '../../../components/form/FormPercentField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { editEstimate } from '../../../redux/estimates/editEstimate.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';

const DIRECTION_OPTIONS = [
  { value: 'discount', label: 'Discount' },
  { value: 'addOn', label: 'Add-on' },
];
const UNIT_OPTIONS = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Amount' },
];

function describeResult(subtotalCents, validValues) {
  const adjustmentLines = validValues
    ? priceAdjustment(buildAdjustmentPatch(validValues), subtotalCents)
    : [];
  const subtotal = formatCents(subtotalCents);
  if (adjustmentLines.length === 0) return `Subtotal ${subtotal}`;
  return `${subtotal} becomes ${formatCents(subtotalCents + sumLineCents(adjustmentLines))}`;
}

export function AdjustmentSheet({ estimate, subtotalCents, ...sheetProps }) {
  const dispatch = useDispatch();
  const schema = createAdjustmentFormSchema(subtotalCents);
  const initialValues = getAdjustmentFormValues(estimate);
  const form = useZodForm(schema, { defaultValues: initialValues });
  const values = useWatch({ control: form.control });

  const saveAdjustment = (validValues) =>
    dispatch(editEstimate(estimate.id, buildAdjustmentPatch(validValues)));

  return (
    <FormSheet
      title="Discount or add-on"
      subtitle={describeResult(subtotalCents, schema.safeParse(values).data)}
      form={form}
      initialValues={initialValues}
      onSave={saveAdjustment}
      {...sheetProps}
    >
      <SegmentedControl
        fill
        label="Kind of adjustment"
        options={DIRECTION_OPTIONS}
        value={values.direction}
        onChange={(direction) => form.setValue('direction', direction)}
      />
      <SegmentedControl
        fill
        label="Adjust by"
        options={UNIT_OPTIONS}
        value={values.unit}
        onChange={(unit) => form.setValue('unit', unit)}
      />
      {values.unit === 'percent' ? (
        <FormPercentField form={form} name="pct" label="Percent" hint="Leave empty for none" />
      ) : (
        <FormMoneyField form={form} name="cents" label="Amount" hint="Leave empty for none" />
      )}
    </FormSheet>
  );
}
