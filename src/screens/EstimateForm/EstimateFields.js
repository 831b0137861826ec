import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { useWatch } from 'react-hook-form';
import { FormSegmentedField } from '../../components/form/FormSegmentedField.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { CustomerFields } from './CustomerFields.js';
import { FormPriceListField } from './FormPriceListField.js';
import { setFormValue } from './setFormValue.js';
import { VehicleDetailFields } from './VehicleDetailFields.js';

const WORK_TYPE_OPTIONS = toOptions(WORK_TYPE_LABELS);

/** `estimateId` is absent on a new estimate. */
export function EstimateFields({ form, estimateId, selectListId }) {
  // Retail work rarely changes its list, so there the field stays out of the way, at the end.
  const isRetail = useWatch({ control: form.control, name: 'workType' }) === 'retail';
  const priceListField = <FormPriceListField form={form} selectListId={selectListId} />;

  return (
    <>
      <FormSegmentedField
        form={form}
        name="workType"
        label="Work type"
        options={WORK_TYPE_OPTIONS}
        onSelect={() => setFormValue(form, 'priceListId', null)}
      />
      <CustomerFields form={form} />
      {!isRetail && priceListField}
      <SectionHeader title="Vehicle" />
      <VehicleDetailFields form={form} estimateId={estimateId} />
      {isRetail && priceListField}
    </>
  );
}
