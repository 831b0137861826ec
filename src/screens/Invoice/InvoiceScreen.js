import { getInvoiceCustomer } from '@dentwright/domain/invoices/invoiceKind.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CardList } from '../../components/CardList.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectInvoiceRows } from '../../redux/invoices/invoiceSelectors.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { OpenRecord } from '../shared/records/OpenRecord.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';
import { CONFLICT_TEXTS } from './conflictTexts.js';
import { CreditNotice } from './CreditNotice.js';
import { InvoiceFooter } from './InvoiceFooter.js';
import { InvoiceModals } from './InvoiceModals.js';
import { InvoiceTotalsCard } from './InvoiceTotalsCard.js';
import { LedgerSection } from './LedgerSection.js';
import { VehicleRow } from './VehicleRow.js';
import { VoidNotice } from './VoidNotice.js';

function getConflictLabel({ voidCause, conflictEstimateIds }, { estimateId }) {
  return conflictEstimateIds?.includes(estimateId) ? CONFLICT_TEXTS[voidCause]?.vehicleLabel : null;
}

export function InvoiceScreen({ route }) {
  const { invoiceId, isNew } = route.params;
  return (
    <OpenRecord
      kind="invoice"
      id={invoiceId}
      title="Invoice"
      missingMessage="Ask your account owner for a copy."
    >
      <Invoice invoiceId={invoiceId} isNew={isNew} />
    </OpenRecord>
  );
}

function Invoice({ invoiceId, isNew }) {
  const navigation = useNavigation();
  const today = useBusinessToday();
  const invoice = useSelector((state) => selectRecord(state, 'invoice', invoiceId));
  const customer = getInvoiceCustomer(invoice);
  const customerRows = useCustomerRows(selectInvoiceRows, customer);
  const [modal, setModal] = useState({ name: null });

  // Earlier parameters are kept, so that a closing sheet stays mounted until it has left the screen.
  const openModal = (name, parameters) =>
    setModal((current) => ({ ...current, ...parameters, name }));
  const openPaymentForm = () => navigation.navigate('Payment', { ...customer, invoiceId });

  return (
    <Screen
      title={`Invoice ${invoice.number}`}
      subtitle={customer.customerName}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      actions={
        <IconButton
          icon={Ellipsis}
          label="More actions"
          variant="onBar"
          onPress={() => openModal('menu')}
        />
      }
      footer={<InvoiceFooter invoice={invoice} isNew={isNew} onRecordPayment={openPaymentForm} />}
    >
      <CardList
        data={invoice.vehicles}
        keyExtractor={({ estimateId }) => estimateId}
        renderRow={(vehicle) => (
          <VehicleRow vehicle={vehicle} conflictLabel={getConflictLabel(invoice, vehicle)} />
        )}
        header={
          <>
            {invoice.status === 'void' && <VoidNotice invoice={invoice} today={today} />}
            <InvoiceTotalsCard invoice={invoice} today={today} />
            <CreditNotice
              invoice={invoice}
              customerRows={customerRows}
              onMove={(credit) => openModal('moveCredit', { credit })}
            />
            <LedgerSection
              invoice={invoice}
              onSelectEntry={(entry) => openModal('entry', { entry })}
            />
            <SectionHeader title={formatCount(invoice.vehicles.length, 'vehicle')} />
          </>
        }
      />
      <InvoiceModals
        invoice={invoice}
        modal={modal}
        openModal={openModal}
        onRecordPayment={openPaymentForm}
      />
    </Screen>
  );
}
