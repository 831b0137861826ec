import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { selectCustomer } from '../../redux/customers/customerSelectors.js';
import { selectInitialPricing } from '../../redux/estimates/estimatePatches.js';
import { selectLastWorkType } from '../../redux/estimates/estimateSelectors.js';
import { EstimateFields } from './EstimateFields.js';
import { useNewEstimateForm } from './useNewEstimateForm.js';

const selectListId = (state, values) => selectInitialPricing(state, values).priceListId;

export function NewEstimateForm({ customerId }) {
  const navigation = useNavigation();
  const workType = useSelector(selectLastWorkType);
  const customer = useSelector((state) => selectCustomer(state, customerId));
  const { form, continueButton, discardDialog } = useNewEstimateForm({
    workType,
    bodyStyle: 'sedan',
    customerId,
    customerName: customer?.name,
    customerPhone: customer?.phone,
  });

  return (
    <Screen title="New estimate" onBack={navigation.goBack} footer={continueButton}>
      <EstimateFields form={form} selectListId={selectListId} />
      {discardDialog}
    </Screen>
  );
}
