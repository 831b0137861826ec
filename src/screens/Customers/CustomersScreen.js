import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { searchCustomers, selectCustomers } from '../../redux/customers/customerSelectors.js';
import { describeBilling } from '../Customer/describeBilling.js';

const VIEW_OPTIONS = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

function EmptyCustomers({ isSearching }) {
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching customers"
        message="Try part of a name, contact or phone number."
      />
    );
  }
  return (
    <EmptyState
      icon={Store}
      title="No saved customers yet"
      message="Save the dealers and shops you work for, with their terms and prices. A one-off customer needs only a name on the estimate."
    />
  );
}

export function CustomersScreen({ navigation }) {
  const allCustomers = useSelector(selectCustomers);
  const [query, setQuery] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);

  const hasArchived = allCustomers.some((customer) => customer.archived);
  const showsArchived = hasArchived && isArchiveSelected;
  const customers = searchCustomers(allCustomers, query).filter(
    (customer) => Boolean(customer.archived) === showsArchived,
  );

  return (
    <Screen
      title="Customers"
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      headerContent={
        allCustomers.length > 0 && (
          <SearchField onBar label="Search customers" value={query} onChangeText={setQuery} />
        )
      }
      footer={
        <Button
          label="New customer"
          icon={Plus}
          onPress={() => navigation.navigate('CustomerForm')}
        />
      }
    >
      <CardList
        data={customers}
        renderRow={(customer) => (
          <ListRow
            title={customer.name}
            subtitle={describeBilling(customer)}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
          />
        )}
        header={
          hasArchived && (
            <SegmentedControl
              label="Which customers"
              options={VIEW_OPTIONS}
              value={showsArchived}
              onChange={setIsArchiveSelected}
            />
          )
        }

        ListEmptyComponent={<EmptyCustomers isSearching={query.trim() !== ''} />}
      />
    </Screen>
  );
}
