import { isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { BalanceSummary } from '../Invoices/BalanceSummary.js';
import { InvoiceRow } from '../Invoices/InvoiceRow.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';

const RECENT_INVOICE_COUNT = 3;

/** A customer's balance and newest invoices. It renders nothing until they have an invoice. */
export function CustomerAccount({ customerId, customerName }) {
  const navigation = useNavigation();
  const today = useBusinessToday();
  const isOwner = useSelector(selectIsOwner);
  const rows = useCustomerRows(selectInvoiceRows, { customerId, customerName });
  const openScreen = (routeName) => navigation.navigate(routeName, { customerId, customerName });

  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={isOwner ? 'Invoices' : 'Your invoices'} />
      <Card role="group" aria-label="Balance">
        <BalanceSummary rows={rows} today={today} />
        <Row wrap justify="space-evenly">
          {rows.some(isInvoiceOpen) && (
            <Button
              compact
              variant="plain"
              icon={Banknote}
              label="Record payment"
              onPress={() => openScreen('Payment')}
            />
          )}
          <Button
            compact
            variant="plain"
            icon={ScrollText}
            label="Statement"
            onPress={() => openScreen('Statement')}
          />
        </Row>
      </Card>
      <Card>
        {rows.slice(0, RECENT_INVOICE_COUNT).map((row) => (
          <InvoiceRow key={row.id} row={row} today={today} />
        ))}
        {rows.length > RECENT_INVOICE_COUNT && (
          <ListRow
            title={`All ${formatCount(rows.length, 'invoice')}`}
            onPress={() => openScreen('Invoices')}
          />
        )}
      </Card>
    </>
  );
}
