import { listBillableCustomers } from '@dentwright/domain/invoices/billableEstimates.js';
import { toSearchText } from '@dentwright/domain/search/searchText.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import Receipt from 'lucide-react-native/icons/receipt';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { selectCustomers } from '../../redux/customers/customerSelectors.js';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';

/** The first step of a new invoice: the customers, saved or not, who have estimates to bill. */
export function InvoiceCustomerScreen({ navigation }) {
  const estimateRows = useFocusedSelector(selectEstimateRows);
  const savedCustomers = useSelector(selectCustomers);
  const customers = useMemo(
    () => listBillableCustomers(estimateRows, savedCustomers),
    [estimateRows, savedCustomers],
  );
  const [query, setQuery] = useState('');
  const term = toSearchText(query);

  return (
    <Screen
      title="New invoice"
      subtitle="Choose the customer"
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      headerContent={
        customers.length > 0 && (
          <SearchField onBar label="Search customers" value={query} onChangeText={setQuery} />
        )
      }
    >
      <CardList
        data={customers.filter(({ customerName }) => toSearchText(customerName).includes(term))}
        renderRow={({ customerId, customerName, estimateCount, cents }) => (
          <ListRow
            title={customerName}
            subtitle={`${formatCount(estimateCount, 'estimate')} to invoice`}
            trailing={<Money cents={cents} />}
            onPress={() => navigation.replace('NewInvoice', { customerId, customerName })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Receipt}
            title={term ? 'No matching customers' : 'Nothing to invoice'}
            message="A customer shows here once they have a draft or approved estimate."
          />
        }
      />
    </Screen>
  );
}
