import { FormTextField } from '../../components/form/FormTextField.js';
import { ColorSwatches } from './ColorSwatches.js';
import { DealerFields } from './DealerFields.js';
import { ReferenceField } from './ReferenceField.js';
import { VehicleFields } from './VehicleFields.js';
import { VinField } from './VinField.js';

/** Every field that differs from one car to the next. `estimateId` is absent on a new estimate. */
export function VehicleDetailFields({ form, estimateId }) {
  return (
    <>
      <VinField form={form} estimateId={estimateId} />
      <VehicleFields form={form} isNew={!estimateId} />
      <FormTextField form={form} name="color" label="Color" optional autoCapitalize="words" />
      <ColorSwatches form={form} />
      <ReferenceField form={form} name="plate" label="Plate" optional />
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        optional
        hint="For your team. Never printed."
        multiline
      />
      <DealerFields form={form} />
    </>
  );
}
