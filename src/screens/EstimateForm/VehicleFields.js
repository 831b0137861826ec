import { BODY_STYLE_LABELS } from '@dentwright/domain/panels/panels.js';
import {
  suggestBodyStyle,
  suggestMakes,
  suggestModels,
} from '@dentwright/domain/vin/vehicleSuggestions.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FieldRow } from '../../components/FieldRow.js';
import { FormNumberField } from '../../components/form/FormNumberField.js';
import { FormSegmentedField } from '../../components/form/FormSegmentedField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { setFormValue } from './setFormValue.js';
import { SuggestionList } from './SuggestionList.js';

export const VEHICLE_FIELD_NAMES = ['year', 'make', 'model', 'bodyStyle'];

const BODY_STYLE_OPTIONS = toOptions(BODY_STYLE_LABELS);
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false };

/** Shows those of the year, make, model and body style fields that are in `fieldNames`. */
export function VehicleFields({ form, fieldNames = VEHICLE_FIELD_NAMES, isNew = true }) {
  const [make, model] = useWatch({ control: form.control, name: ['make', 'model'] });
  const [lastFocusedName, setLastFocusedName] = useState(null);
  const [isBodyStyleChosen, setIsBodyStyleChosen] = useState(!isNew);
  const isShown = (name) => fieldNames.includes(name);

  function selectMake(suggestedMake) {
    setFormValue(form, 'make', suggestedMake);
    form.setFocus('model');
  }

  function fillBodyStyle(modelText) {
    const bodyStyle = suggestBodyStyle(make, modelText);
    if (bodyStyle && isShown('bodyStyle') && !isBodyStyleChosen)
      setFormValue(form, 'bodyStyle', bodyStyle);
  }

  function selectModel(suggestedModel) {
    setFormValue(form, 'model', suggestedModel);
    fillBodyStyle(suggestedModel);
    Keyboard.dismiss();
  }

  return (
    <>
      {(isShown('year') || isShown('make')) && (
        <FieldRow>
          {isShown('year') && (
            <FormNumberField
              form={form}
              name="year"
              nextName={isShown('make') ? 'make' : 'model'}
              label="Year"
            />
          )}
          {isShown('make') && (
            <FormTextField
              form={form}
              name="make"
              nextName="model"
              label="Make"
              onFocus={() => setLastFocusedName('make')}
              {...NAME_INPUT_PROPS}
            />
          )}
        </FieldRow>
      )}
      {lastFocusedName === 'make' && (
        <SuggestionList
          label="Suggestions"
          suggestions={suggestMakes(make)}
          onSelect={selectMake}
        />
      )}
      {isShown('model') && (
        <FormTextField
          form={form}
          name="model"
          label="Model"
          onFocus={() => setLastFocusedName('model')}
          onChangeText={fillBodyStyle}
          {...NAME_INPUT_PROPS}
        />
      )}
      {lastFocusedName === 'model' && (
        <SuggestionList
          label="Suggestions"
          suggestions={suggestModels(make, model)}
          onSelect={selectModel}
        />
      )}
      {isShown('bodyStyle') && (
        <FormSegmentedField
          form={form}
          name="bodyStyle"
          label="Body style"
          options={BODY_STYLE_OPTIONS}
          onSelect={() => setIsBodyStyleChosen(true)}
        />
      )}
    </>
  );
}
