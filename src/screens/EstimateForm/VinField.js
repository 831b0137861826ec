import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { BODY_STYLE_LABELS } from '@dentwright/domain/panels/panels.js';
import { pickFields } from '@dentwright/domain/sync/pickFields.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { normalizeVin } from '@dentwright/domain/vin/vin.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { useServices } from '../../services/ServicesContext.js';
import { ScanVinButton } from '../ScanVin/ScanVinButton.js';
import { decodeVinText } from './decodeVinText.js';
import { planVinAutofill } from './planVinAutofill.js';
import { setFormValue } from './setFormValue.js';
import { VinWarnings } from './VinWarnings.js';

const describeDecoded = (decoded) =>
  joinParts([formatVehicle(decoded), BODY_STYLE_LABELS[decoded.bodyStyle]]);

function getHint(decoded) {
  if (!decoded) return undefined;
  if (decoded.model) return `From the VIN: ${describeDecoded(decoded)}`;
  return 'This VIN does not give the whole vehicle. Fill in the rest.';
}

/** Fills the vehicle's fields from a typed or scanned VIN. `estimateId` is absent on a new estimate. */
export function VinField({ form, estimateId }) {
  const { clock } = useServices();
  const [vinText, year, make, model, bodyStyle] = useWatch({
    control: form.control,
    name: ['vin', 'year', 'make', 'model', 'bodyStyle'],
  });
  const [decoded, setDecoded] = useState(null);
  // A new estimate's preselected body style is not the user's choice, so a VIN may replace it.
  const [autofilled, setAutofilled] = useState(estimateId ? {} : { bodyStyle });
  // Later edits raise no new conflict, since a banner would push their field under the keyboard.
  const [conflictNames, setConflictNames] = useState([]);

  const values = { year, make, model, bodyStyle };
  const hasConflicts = conflictNames.some((name) => values[name] !== decoded[name]);

  function fillFields(updates) {
    Object.entries(updates).forEach(([name, value]) => setFormValue(form, name, value));
    setAutofilled({ ...autofilled, ...updates });
  }

  function decodeAndFill(text) {
    const vehicle = decodeVinText(text, clock.now());
    const plan = vehicle && planVinAutofill({ values, decoded: vehicle, autofilled });
    setDecoded(vehicle);
    setConflictNames(plan?.conflictNames ?? []);
    if (plan) fillFields(plan.updates);
  }

  function handleScan(vin) {
    setFormValue(form, 'vin', vin);
    decodeAndFill(vin);
  }

  return (
    <>
      <FormTextField
        form={form}
        name="vin"
        label="VIN"
        optional
        placeholder="Scan or type to fill in the car"
        hint={hasConflicts ? undefined : getHint(decoded)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={decodeAndFill}
        trailing={<ScanVinButton color="action" onScan={handleScan} />}
      />
      {hasConflicts && (
        <Banner
          title="This VIN gives different details"
          message={describeDecoded(decoded)}
          actionLabel="Use these details"
          onAction={() => fillFields(pickFields(decoded, conflictNames))}
        />
      )}
      <VinWarnings vin={normalizeVin(vinText)} estimateId={estimateId} />
    </>
  );
}
