import { filterByCustomer } from '@dentwright/domain/customers/customerKey.js';
import { INVOICE_FILTER_LABELS } from '@dentwright/domain/invoices/invoiceState.js';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { filterInvoiceRows, searchInvoiceRows } from '../../redux/invoices/filterInvoiceRows.js';
import {
  selectAreInvoicesLoading,
  selectInvoiceRows,
} from '../../redux/invoices/invoiceSelectors.js';
import { ScanVinButton } from '../ScanVin/ScanVinButton.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';
import { BalanceSummary } from './BalanceSummary.js';
import { InvoiceRow } from './InvoiceRow.js';

const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...toOptions(INVOICE_FILTER_LABELS)];

// Rows hold no state, so keying by index lets new results update the mounted views in place.
const getRowKey = (row, index) => String(index);

function EmptyInvoices({ hasInvoices, onClearFilters }) {
  const isLoading = useSelector(selectAreInvoicesLoading);
  if (isLoading) return <LoadingState label="Loading invoices" />;
  if (hasInvoices) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching invoices"
        message="Try part of a name or VIN, or an invoice, stock, RO, PO, claim or check number."
        actionLabel="Clear search and filter"
        onAction={onClearFilters}
      />
    );
  }
  return (
    <EmptyState
      icon={Receipt}
      title="No invoices yet"
      message="Mark one estimate invoiced, or put a customer's cars together on a new invoice."
    />
  );
}

/** With the parameters `{customerId, customerName}`, it lists only that customer's invoices. */
export function InvoicesScreen({ navigation, route }) {
  const { customerId, customerName } = route.params ?? {};
  const customer = useMemo(
    () => (customerName ? { customerId, customerName } : undefined),
    [customerId, customerName],
  );
  const allRows = useFocusedSelector(selectInvoiceRows);
  const today = useBusinessToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(null);
  const listRef = useRef(null);

  const filteredRows = useMemo(
    () =>
      filterInvoiceRows(customer ? filterByCustomer(allRows, customer) : allRows, filter, today),
    [allRows, customer, filter, today],
  );
  const rows = useMemo(() => searchInvoiceRows(filteredRows, query), [filteredRows, query]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  function clearFilters() {
    setQuery('');
    setFilter(null);
  }

  const hasInvoices = allRows.length > 0;
  return (
    <Screen
      title="Invoices"
      subtitle={customer?.customerName}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      headerContent={
        hasInvoices && (
          <SearchField
            onBar
            label="Search invoices"
            placeholder="Customer, number or VIN"
            value={query}
            onChangeText={setQuery}
            trailing={<ScanVinButton variant="onBar" onScan={setQuery} />}
          />
        )
      }
      footer={
        <Button
          label="New invoice"
          icon={Plus}
          onPress={() => navigation.navigate(customer ? 'NewInvoice' : 'InvoiceCustomer', customer)}
        />
      }
    >
      <CardList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderRow={(row) => <InvoiceRow row={row} today={today} showsCustomer={!customer} />}
        header={
          hasInvoices && (
            <>
              <SegmentedControl
                fill
                label="Which invoices"
                options={FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
              />
              {rows.length > 0 && (
                <Card>
                  <BalanceSummary rows={rows} today={today} />
                </Card>
              )}
            </>
          )
        }
        ListEmptyComponent={
          <EmptyInvoices hasInvoices={hasInvoices} onClearFilters={clearFilters} />
        }
      />
    </Screen>
  );
}
