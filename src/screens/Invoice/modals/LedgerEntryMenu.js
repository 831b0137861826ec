import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { describeLedgerEntry } from '@dentwright/domain/invoices/describeLedgerEntry.js';
import { canReverseEntry } from '@dentwright/domain/invoices/payments.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDispatch, useSelector } from 'react-redux';
import { MenuSheet } from '../../../components/MenuSheet.js';
import { shareReceiptPdf } from '../../../redux/documents/shareBillingPdfs.js';
import { selectIsOwner } from '../../../redux/session/sessionSelectors.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';
import { getReversalLabel } from './ReversalSheet.js';

export function LedgerEntryMenu({ invoice, entry, onReverse, ...sheetProps }) {
  const dispatch = useDispatch();
  const canReverse = useSelector(selectIsOwner) && canReverseEntry(invoice, entry);
  const items = [
    entry.type === 'payment' && {
      label: 'Share receipt',
      icon: Share,
      onPress: () => dispatch(shareReceiptPdf(entry.id)).catch(showErrorToast),
    },
    canReverse && {
      label: getReversalLabel(entry),
      icon: Undo2,
      destructive: true,
      onPress: onReverse,
    },
  ];
  return (
    <MenuSheet
      title={describeLedgerEntry(entry)}
      subtitle={`${formatCents(entry.cents)} on ${formatDate(entry.date)}`}
      items={items}
      {...sheetProps}
    />
  );
}
