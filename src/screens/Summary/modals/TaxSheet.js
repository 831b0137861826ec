import { estimateFieldSchemas } from '@dentwright/domain/estimates/estimateSchemas.js';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { FormTaxRateField } from '../../../components/form/FormTaxRateField.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { editEstimate } from '../../../redux/estimates/editEstimate.js';
import { FormSheet } from '../../shared/forms/FormSheet.js';

const taxFormSchema = z.object({ taxRatePct: estimateFieldSchemas.taxRatePct });

export function TaxSheet({ estimate, ...sheetProps }) {
  const dispatch = useDispatch();
  const initialValues = { taxRatePct: estimate.taxRatePct ?? 0 };
  const form = useZodForm(taxFormSchema, { defaultValues: initialValues });
  const saveRate = (patch) => dispatch(editEstimate(estimate.id, patch));

  return (
    <FormSheet
      title="Sales tax"
      subtitle="For this estimate only"
      form={form}
      initialValues={initialValues}
      onSave={saveRate}
      {...sheetProps}
    >
      <FormTaxRateField form={form} label="Tax rate" hint="Leave empty for no tax" />
    </FormSheet>
  );
}
