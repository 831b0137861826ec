import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { CheckboxRow } from '../../components/CheckboxRow.js';
import { FormTextField } from '../../components/form/FormTextField.js';
import {
  findCustomerByName,
  searchCustomers,
  selectActiveCustomers,
  selectCustomer,
} from '../../redux/customers/customerSelectors.js';
import { describeBilling } from '../Customer/describeBilling.js';
import { setFormValue } from './setFormValue.js';
import { SuggestionList } from './SuggestionList.js';

const MAX_SUGGESTION_COUNT = 6;

export function CustomerFields({ form }) {
  const [customerId, customerName, savesCustomer] = useWatch({
    control: form.control,
    name: ['customerId', 'customerName', 'savesCustomer'],
  });
  const customers = useSelector(selectActiveCustomers);
  const linkedCustomer = useSelector((state) => selectCustomer(state, customerId));
  const [wasNameFocused, setWasNameFocused] = useState(false);
  const suggestions = wasNameFocused && !customerId ? searchCustomers(customers, customerName) : [];

  function linkCustomer(customer) {
    setFormValue(form, 'customerId', customer?.id ?? null);
    if (customer) setFormValue(form, 'savesCustomer', false);
    const phone = form.getValues('customerPhone');
    const wasPhoneTyped = phone !== '' && phone !== linkedCustomer?.phone;
    if (!wasPhoneTyped) setFormValue(form, 'customerPhone', customer?.phone ?? '');
  }

  function selectSuggestion(customer) {
    setFormValue(form, 'customerName', customer.name);
    linkCustomer(customer);
    Keyboard.dismiss();
  }

  return (
    <>
      <FormTextField
        form={form}
        name="customerName"
        nextName="customerPhone"
        label="Customer name"
        hint={linkedCustomer && `Saved customer · ${describeBilling(linkedCustomer)}`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setWasNameFocused(true)}
        onChangeText={(name) => linkCustomer(findCustomerByName(customers, name))}
      />
      <SuggestionList
        label="Saved customers"
        suggestions={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
        getText={(customer) => customer.name}
        onSelect={selectSuggestion}
      />
      <FormTextField
        form={form}
        name="customerPhone"
        label="Phone"
        optional
        inputMode="tel"
        autoComplete="off"
      />
      {!customerId && customerName.trim() !== '' && (
        <CheckboxRow
          label="Save this customer"
          checked={savesCustomer}
          onChange={(isChecked) => setFormValue(form, 'savesCustomer', isChecked)}
        />
      )}
    </>
  );
}
