import { claimSchema, pickClaim } from '@dentwright/domain/claims/claim.js';
import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormDateField } from '../../components/form/FormDateField.js';
import { FormMoneyField } from '../../components/form/FormMoneyField.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { editEstimate } from '../../redux/estimates/editEstimate.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';

const TITLE = 'Claim details';

export function ClaimScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title={TITLE}>
      <ClaimForm estimateId={estimateId} />
    </OpenEstimate>
  );
}

function ClaimForm({ estimateId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));
  const form = useZodForm(claimSchema, { defaultValues: pickClaim(estimate) });
  const { isDirty, dirtyFields } = form.formState;
  const { dialog, leaveScreen } = useDiscardGuard(isDirty);

  // Only changed fields are saved, so that another phone's edits of the others survive.
  async function saveClaim(values) {
    const patch = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    await dispatch(editEstimate(estimateId, patch));
    leaveScreen();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={formatVehicle(estimate)}
      onBack={navigation.goBack}
      footer={
        <Button label="Save" onPress={() => submitForm(form, saveClaim).catch(showErrorToast)} />
      }
    >
      <FormTextField
        form={form}
        name="insurerName"
        nextName="claimNumber"
        label="Insurer"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="claimNumber"
        nextName="lossDate"
        label="Claim number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField form={form} name="lossDate" label="Date of loss" />
      <SectionHeader title="Amounts" />
      <FormMoneyField
        form={form}
        name="deductibleCents"
        label="Deductible"
        hint="The customer's share. It does not lower your total."
      />
      <FormMoneyField
        form={form}
        name="insurerEstimateCents"
        label="Insurer's estimate"
        hint="Their first figure, before the deductible"
      />
      <SectionHeader title="Contact" />
      <FormTextField
        form={form}
        name="adjusterName"
        nextName="adjusterContact"
        label="Adjuster"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="adjusterContact"
        label="Adjuster's phone or e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />

      {dialog}
    </Screen>
  );
}
