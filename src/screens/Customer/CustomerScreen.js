import { getCustomerKey } from '@dentwright/domain/customers/customerKey.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectCustomer } from '../../redux/customers/customerSelectors.js';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { EstimateList } from '../Estimates/EstimateList.js';
import { useFocusedSelector } from '../shared/useFocusedSelector.js';
import { CustomerDetails } from './CustomerDetails.js';

/** Includes the estimates that were written under the customer's name before it was saved. */
function filterCustomerRows(rows, customer) {
  const customerKeys = [customer.id, getCustomerKey({ customerName: customer.name })];
  return rows.filter((row) => !row.deletedAt && customerKeys.includes(getCustomerKey(row)));
}

export function CustomerScreen({ navigation, route }) {
  const { customerId } = route.params;
  const customer = useSelector((state) => selectCustomer(state, customerId));
  const isOwner = useSelector(selectIsOwner);
  const allRows = useFocusedSelector(selectEstimateRows);
  const rows = useMemo(
    () => customer && filterCustomerRows(allRows, customer),
    [allRows, customer],
  );

  if (!customer) {
    return (
      <Screen title="Customer" onBack={navigation.goBack}>
        <EmptyState title="This customer is no longer shared with you" />
      </Screen>
    );
  }

  return (
    <Screen
      title={customer.name}
      subtitle={customer.archived ? 'Archived customer' : 'Customer'}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      actions={
        (isOwner || !customer.shared) && (
          <IconButton
            variant="onBar"
            icon={Pencil}
            label="Edit customer"
            onPress={() => navigation.navigate('CustomerForm', { customerId })}
          />
        )
      }
      footer={
        <Button
          label="New estimate"
          icon={Plus}
          onPress={() => navigation.navigate('EstimateForm', { customerId })}
        />
      }
    >
      <EstimateList
        rows={rows}
        showsAuthors={isOwner}
        header={
          <>
            <CustomerDetails customer={customer} />
            <SectionHeader title={isOwner ? 'Estimates' : 'Your estimates'} />
          </>
        }
        ListEmptyComponent={<EmptyState title="No estimates yet" />}
      />
    </Screen>
  );
}
