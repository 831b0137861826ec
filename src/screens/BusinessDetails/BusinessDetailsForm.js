import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormEmailField } from '../../components/form/FormEmailField.js';
import { FormSelectField } from '../../components/form/FormSelectField.js';
import { FormTaxRateField } from '../../components/form/FormTaxRateField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { showToast } from '../../components/toast/showToast.js';
import { editSettings } from '../../redux/settings/editSettings.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { pickChangedFields } from '../shared/forms/pickChangedFields.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { businessFormSchema, getFormValues } from './businessForm.js';
import { LogoField } from './LogoField.js';
import { listTimeZoneOptions } from './timeZoneOptions.js';

export function BusinessDetailsForm({ settings, onBack }) {
  const dispatch = useDispatch();
  const [initialValues] = useState(() => getFormValues(settings));
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(initialValues.timeZone));
  const form = useZodForm(businessFormSchema, { defaultValues: initialValues });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(values) {
    // Only changed fields are saved, so that edits made meanwhile on another phone survive.
    const patch = pickChangedFields(values, initialValues);
    if (Object.keys(patch).length > 0) {
      await dispatch(editSettings(patch));
      showToast({ message: 'Business details saved' });
    }
    guard.leaveScreen();
  }

  return (
    <Screen
      title="Business details"
      subtitle="Printed on estimates and invoices"
      onBack={onBack}
      footer={
        <Button label="Save" onPress={() => submitForm(form, saveAndLeave).catch(showErrorToast)} />
      }
    >
      <LogoField form={form} />
      <FormTextField
        form={form}
        name="businessName"
        label="Business name"
        autoCapitalize="words"
        nextName="address"
      />
      <FormTextField
        form={form}
        name="address"
        label="Address"
        optional
        multiline
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="phone"
        label="Phone"
        optional
        inputMode="tel"
        autoComplete="tel"
        nextName="email"
      />
      <FormEmailField
        form={form}
        name="email"
        label="E-mail"
        optional
        autoComplete="email"
        nextName="registrationNumber"
      />
      <FormTextField
        form={form}
        name="registrationNumber"
        label="Registration number"
        optional
        hint="Your repair license or tax number"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="terms"
      />
      <FormTextField
        form={form}
        name="terms"
        label="Terms"
        optional
        multiline
        hint="Your warranty and conditions, printed under the total"
      />

      <SectionHeader title="Tax and dates" />
      <FormTaxRateField
        form={form}
        label="Sales tax rate"
        optional

        placeholder="No sales tax"
        hint="For new estimates. You can change it on each one."
      />
      <FormSelectField
        form={form}
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions}
        hint="Decides the date of invoices, payments and pay"
      />
      {guard.dialog}
    </Screen>
  );
}
