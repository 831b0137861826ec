import { getInvoiceCustomer } from '@dentwright/domain/invoices/invoiceKind.js';
import { isInvoiceOpen } from '@dentwright/domain/invoices/invoiceState.js';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Eraser from 'lucide-react-native/icons/eraser';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import { useSelector } from 'react-redux';
import { MenuSheet } from '../../../components/MenuSheet.js';
import { selectSavedCustomer } from '../../../redux/customers/selectSavedCustomer.js';
import { selectIsOwner } from '../../../redux/session/sessionSelectors.js';

export function InvoiceMenu({ invoice, openModal, onRecordPayment, ...sheetProps }) {
  const navigation = useNavigation();
  const isOwner = useSelector(selectIsOwner);
  const savedCustomer = useSelector((state) =>
    selectSavedCustomer(state, getInvoiceCustomer(invoice)),
  );
  const isOpen = isInvoiceOpen(invoice);
  const canVoid = isOwner && invoice.status !== 'void';

  const items = [
    !isOpen &&
      !invoice.reissuedAsId && {
        label: 'Record payment',
        icon: Banknote,
        onPress: onRecordPayment,
      },
    savedCustomer && {
      label: 'Open customer',
      icon: Store,
      onPress: () => navigation.navigate('Customer', { customerId: savedCustomer.id }),
    },
    {
      label: 'Customer statement',
      icon: ScrollText,
      onPress: () => navigation.navigate('Statement', getInvoiceCustomer(invoice)),
    },
    isOwner && {
      label: 'Pay shares',
      icon: HandCoins,
      onPress: () => navigation.navigate('InvoicePay', { invoiceId: invoice.id }),
    },
    isOwner &&
      isOpen && {
        label: 'Write off balance',
        description: "For an amount that won't be paid",
        icon: Eraser,
        onPress: () => openModal('writeOff'),
      },
    canVoid && {
      label: 'Void and reissue',
      description: 'Correct the PO, terms or details',
      icon: RefreshCw,
      onPress: () => openModal('reissue'),
    },
    canVoid && {
      label: 'Void invoice',
      icon: Ban,
      destructive: true,
      onPress: () => openModal('void'),
    },
  ];
  return <MenuSheet title={`Invoice ${invoice.number}`} items={items} {...sheetProps} />;
}
