import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { showToast } from '../../../components/toast/showToast.js';
import { selectInvoiceRows } from '../../../redux/invoices/invoiceSelectors.js';
import {
  reissueAtCurrentPrice,
  reopenInvoicedEstimate,
} from '../../../redux/invoices/voidThunks.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';

function describeReissue({ estimate, priced, invoiceRows, isReopening }) {
  const billings = listActiveBillings(estimate);
  const rows = invoiceRows.filter((row) => billings.some(({ id }) => id === row.id));
  const otherCount = rows.reduce((count, row) => count + row.vehicleCount - 1, 0);
  const isReissued = !isReopening || otherCount > 0;
  const hasPayments = rows.some((row) => getInvoiceBalance(row).paidCents > 0);
  const numbers = billings.map(({ number }) => number).join(' and ');
  const sentences = [
    `${billings.length > 1 ? 'Invoices' : 'Invoice'} ${numbers} will stay on record as void.`,
    isReopening
      ? 'This estimate will need a new approval.'
      : `A new invoice bills this vehicle at ${formatCents(getTotalWithTaxCents(priced))}.`,
    otherCount > 0 &&
      `${formatCount(otherCount, 'other vehicle goes', 'other vehicles go')} onto ${isReopening ? 'a new invoice' : 'it too'}.`,
    hasPayments &&
      (isReissued
        ? 'Payments move to the new invoice.'
        : 'Payments stay as credit until it is invoiced again.'),
  ];
  return {
    title: isReopening ? 'Void the invoice and move back to draft?' : 'Reissue at the new price?',
    message: joinParts(sentences, ' '),
    confirmLabel: isReissued ? 'Void and reissue' : 'Void invoice',
  };
}

/** Voids an estimate's invoices, to bill its new price or, if `isReopening`, to make it a draft. */
export function ReissueDialog({ visible, estimate, version: { priced }, isReopening, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const invoiceRows = useSelector(selectInvoiceRows);

  async function reissueInvoices() {
    onClose();
    const reissue = await dispatch(
      isReopening ? reopenInvoicedEstimate(estimate) : reissueAtCurrentPrice(estimate),
    );
    showToast({
      message: reissue ? `Reissued as ${reissue.number}` : 'Invoice voided',
      actionLabel: reissue ? 'Open' : undefined,
      onAction: () => navigation.navigate('Invoice', { invoiceId: reissue.invoiceId, isNew: true }),
    });
  }

  return (
    <ConfirmDialog
      visible={visible}
      destructive
      onConfirm={() => reissueInvoices().catch(showErrorToast)}
      onCancel={onClose}
      {...(visible && describeReissue({ estimate, priced, invoiceRows, isReopening }))}
    />
  );
}
