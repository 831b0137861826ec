import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Screen } from '../../components/Screen.js';
import { selectUpdateImpact } from '../../redux/estimates/estimatePatches.js';
import { updateEstimate } from '../../redux/estimates/estimateThunks.js';
import { pickChangedFields } from '../shared/pickChangedFields.js';
import { describeUpdateImpact } from './describeUpdateImpact.js';
import { EstimateFields } from './EstimateFields.js';
import { useEstimateForm } from './useEstimateForm.js';

export function EditEstimateForm({ estimate }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { form, initialValues, submit, discardDialog, leaveScreen } = useEstimateForm(estimate);
  const [confirmation, setConfirmation] = useState(null);
  const isConfirmedRef = useRef(false);

  async function saveChanges(values) {
    const fields = pickChangedFields(values, initialValues);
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
      <EstimateFields form={form} estimateId={estimate.id} />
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
