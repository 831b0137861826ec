import { customerFieldSchemas } from '@dentwright/domain/customers/customerKind.js';
import { pickFields } from '@dentwright/domain/sync/pickFields.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { Button } from '../../components/Button.js';
import { applyFieldErrors } from '../../components/form/applyFieldErrors.js';
import { submitForm } from '../../components/form/submitForm.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { Screen } from '../../components/Screen.js';
import {
  findCustomerByName,
  selectActiveCustomers,
  selectCustomer,
} from '../../redux/customers/customerSelectors.js';
import { createCustomer, updateCustomer } from '../../redux/customers/customerThunks.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { pickChangedFields } from '../shared/forms/pickChangedFields.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { CustomerFormFields } from './CustomerFormFields.js';

const customerFormSchema = z.object(customerFieldSchemas);

const EMPTY_VALUES = {
  name: '',
  contactName: '',
  phone: '',
  email: '',
  billingAddress: '',
  termsDays: 0,
  priceListId: null,
  taxExempt: false,
  needsPo: false,
  shared: false,
  archived: false,
};

/** Edits `customerId`, or else adds a customer. */
export function CustomerFormScreen({ navigation, route }) {
  const customerId = route.params?.customerId;
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const customers = useSelector(selectActiveCustomers);
  const customer = useSelector((state) => selectCustomer(state, customerId));
  const [initialValues] = useState(() => ({
    ...EMPTY_VALUES,
    ...(customer ? pickFields(customer, Object.keys(EMPTY_VALUES)) : { shared: isOwner }),
  }));
  const form = useZodForm(customerFormSchema, { defaultValues: initialValues });
  const { dialog, allowLeaving, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  async function saveCustomer(values) {
    const fields = pickChangedFields(values, initialValues);
    const duplicate = fields.name && findCustomerByName(customers, fields.name);
    if (duplicate && duplicate.id !== customerId) {
      applyFieldErrors(form, { name: 'A saved customer already has this name' });
    } else if (customerId) {
      await dispatch(updateCustomer({ customerId, fields }));
      leaveScreen();
    } else {
      const createdId = await dispatch(createCustomer(fields));
      allowLeaving();
      navigation.replace('Customer', { customerId: createdId });
    }
  }

  return (
    <Screen
      title={customerId ? 'Edit customer' : 'New customer'}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Save customer"
          onPress={() => submitForm(form, saveCustomer).catch(showErrorToast)}
        />
      }
    >
      <CustomerFormFields form={form} canShare={isOwner} canArchive={Boolean(customerId)} />
      {dialog}
    </Screen>
  );
}
