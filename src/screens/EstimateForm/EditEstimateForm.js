import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Screen } from '../../components/Screen.js';
import { createCustomerFromEstimate } from '../../redux/customers/customerThunks.js';
import { selectPricingPatch, selectUpdateImpact } from '../../redux/estimates/estimatePatches.js';
import { updateEstimate } from '../../redux/estimates/estimateThunks.js';
import { pickChangedFields } from '../shared/forms/pickChangedFields.js';
import { describeUpdateImpact } from './describeUpdateImpact.js';
import { EstimateFields } from './EstimateFields.js';
import { useEstimateForm } from './useEstimateForm.js';

export function EditEstimateForm({ estimate }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { form, initialValues, submit, discardDialog, leaveScreen } = useEstimateForm({
    ...estimate,
    priceListId: null,
  });
  const [confirmation, setConfirmation] = useState(null);
  const isConfirmedRef = useRef(false);

  function selectListId(state, values) {
    const patch = selectPricingPatch(state, estimate, pickChangedFields(values, initialValues));
    return patch.priceListId ?? estimate.priceListId;
  }

  async function saveChanges({ savesCustomer, ...values }) {
    const fields = pickChangedFields(values, initialValues);
    if (savesCustomer) {
      const priceListId = selectListId(store.getState(), values);
      fields.customerId = await dispatch(createCustomerFromEstimate({ ...values, priceListId }));
    }
    await dispatch(updateEstimate({ estimateId: estimate.id, fields }));
    leaveScreen();
  }

  async function confirmOrSave(values) {
    const fields = pickChangedFields(values, initialValues);
    const impact = selectUpdateImpact(store.getState(), estimate, fields);
    if (impact) setConfirmation(describeUpdateImpact(impact));
    else await saveChanges(values);
  }

  function closeConfirmation(isConfirmed) {
    isConfirmedRef.current = isConfirmed;
    setConfirmation(null);
  }

  return (
    <Screen
      title="Edit estimate"
      subtitle={estimate.number}
      onBack={navigation.goBack}
      footer={<Button label="Save changes" onPress={() => submit(confirmOrSave)} />}
    >
      <EstimateFields form={form} estimateId={estimate.id} selectListId={selectListId} />
      <ConfirmDialog
        {...confirmation}
        visible={confirmation !== null}
        cancelLabel="Keep editing"
        onConfirm={() => closeConfirmation(true)}
        onCancel={() => closeConfirmation(false)}
        onClosed={() => isConfirmedRef.current && submit(saveChanges)}
      />
      {discardDialog}
    </Screen>
  );
}
