import { isBillable } from '@dentwright/domain/invoices/billableEstimates.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectCustomer } from '../../redux/customers/customerSelectors.js';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { EstimateList } from '../Estimates/EstimateList.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';
import { CustomerAccount } from './CustomerAccount.js';
import { CustomerDetails } from './CustomerDetails.js';

export function CustomerScreen({ navigation, route }) {
  const { customerId } = route.params;
  const customer = useSelector((state) => selectCustomer(state, customerId));
  const isOwner = useSelector(selectIsOwner);
  const customerParams = { customerId, customerName: customer?.name ?? '' };
  const customerRows = useCustomerRows(selectEstimateRows, customerParams);
  const rows = useMemo(() => customerRows.filter((row) => !row.deletedAt), [customerRows]);
  const canInvoice = rows.some(isBillable);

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
        <Row wrap>
          <Button
            label="New estimate"
            icon={canInvoice ? undefined : Plus}
            variant={canInvoice ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('EstimateForm', { customerId })}
            style={styles.grow}
          />
          {canInvoice && (
            <Button
              label="New invoice"
              onPress={() => navigation.navigate('NewInvoice', customerParams)}
              style={styles.grow}
            />
          )}
        </Row>
      }
    >
      <EstimateList
        rows={rows}
        showsAuthors={isOwner}
        header={
          <>
            <CustomerDetails customer={customer} />
            <CustomerAccount {...customerParams} />
            <SectionHeader title={isOwner ? 'Estimates' : 'Your estimates'} />
          </>
        }
        ListEmptyComponent={<EmptyState title="No estimates yet" />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
