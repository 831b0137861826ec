import { WORK_TYPE_LABELS } from '@dentwright/domain/estimates/workTypes.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { toOptions } from '../shared/toOptions.js';
import { CustomerFields } from './CustomerFields.js';
import { FormSegmentedField } from './FormSegmentedField.js';
import { VehicleDetailFields } from './VehicleDetailFields.js';

const WORK_TYPE_OPTIONS = toOptions(WORK_TYPE_LABELS);

/** `estimateId` is absent on a new estimate. */
export function EstimateFields({ form, estimateId }) {
  return (
    <>
      <FormSegmentedField
        form={form}
        name="workType"
        label="Work type"
        options={WORK_TYPE_OPTIONS}
      />
      <CustomerFields form={form} />
      <SectionHeader title="Vehicle" />
      <VehicleDetailFields form={form} estimateId={estimateId} />
    </>
  );
}
