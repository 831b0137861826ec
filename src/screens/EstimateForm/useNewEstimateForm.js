import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { createCustomerFromEstimate } from '../../redux/customers/customerThunks.js';
import { createEstimate } from '../../redux/estimates/estimateThunks.js';
import { useEstimateForm } from './useEstimateForm.js';

/** A form whose `continueButton` creates the estimate and replaces the screen with its diagram. */
export function useNewEstimateForm(presetFields) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { form, submit, discardDialog, allowLeaving } = useEstimateForm(presetFields);

  async function createAndOpen({ savesCustomer, ...values }) {
    const customerId = savesCustomer
      ? await dispatch(createCustomerFromEstimate(values))
      : values.customerId;
    const estimateId = await dispatch(createEstimate({ ...values, customerId }));
    allowLeaving();
    navigation.replace('Diagram', { estimateId });
  }

  const continueButton = (
    <Button label="Continue to diagram" onPress={() => submit(createAndOpen)} />
  );
  return { form, continueButton, discardDialog };
}
