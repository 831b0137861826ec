import { getTotalWithTaxCents } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { getUnbilledCents } from '@dentwright/domain/invoices/billings.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { MAX_NAME_LENGTH } from '@dentwright/domain/validation/limits.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { TextField } from '../../../components/TextField.js';
import { selectRecord } from '../../../redux/records/recordSelectors.js';

const FINALITY_MESSAGE = "An issued invoice can't be changed, only voided by the account owner.";

/** Confirms a one-car invoice. With an unapproved supplement, it asks which amount to bill. */
export function InvoiceDialog({ visible, estimate, version, onConfirm, onClose }) {
  const customer = useSelector((state) => selectRecord(state, 'customer', estimate.customerId));
  const [poNumber, setPoNumber] = useState('');
  const approvedAmount = formatCents(getUnbilledCents(estimate));
  const currentAmount = formatCents(getTotalWithTaxCents(version.priced));
  const confirmInvoice = (billsCurrentPrice) =>
    onConfirm({ poNumber: poNumber.trim(), billsCurrentPrice });

  const question =
    version.state === 'pending'
      ? {
          title: 'Which amount do you want to bill?',
          message: `Supplement ${version.supplementNumber} has not been approved. Billing it also marks it approved. ${FINALITY_MESSAGE}`,
          confirmLabel: `Approved amount, ${approvedAmount}`,
          secondaryLabel: `With supplement, ${currentAmount}`,
          onSecondary: () => confirmInvoice(true),
        }
      : {
          title: `Invoice ${approvedAmount}?`,
          message: `This bills ${estimate.customerName}. ${FINALITY_MESSAGE}`,
          confirmLabel: 'Issue invoice',
        };

  return (
    <ConfirmDialog
      visible={visible}
      onConfirm={() => confirmInvoice(false)}
      onCancel={onClose}
      {...question}
    >
      {customer?.needsPo && !estimate.poNumber && (
        <TextField
          label="PO number"
          hint={`${customer.name} needs a PO on invoices`}
          value={poNumber}
          onChangeText={setPoNumber}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </ConfirmDialog>
  );
}
