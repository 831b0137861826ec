import { isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import Banknote from 'lucide-react-native/icons/banknote';
import Share from 'lucide-react-native/icons/share';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { shareInvoicePdf } from '../../redux/documents/shareBillingPdfs.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';

/** An invoice that `isNew` is sent next. Any other open one is waiting for its payment. */
export function InvoiceFooter({ invoice, isNew, onRecordPayment }) {
  const dispatch = useDispatch();
  const shareAction = {
    label: 'Share invoice',
    icon: Share,
    onPress: () => dispatch(shareInvoicePdf(invoice)).catch(showErrorToast),
  };
  if (!isInvoiceOpen(invoice)) {
    return (
      <Button {...shareAction} variant={invoice.status === 'void' ? 'secondary' : 'primary'} />
    );
  }

  const paymentAction = { label: 'Record payment', icon: Banknote, onPress: onRecordPayment };
  return (
    <>
      <Button {...(isNew ? paymentAction : shareAction)} variant="secondary" />
      <Button {...(isNew ? shareAction : paymentAction)} />
    </>
  );
}
