import Receipt from 'lucide-react-native/icons/receipt';
import { InvoiceScreen } from '../../screens/Invoice/InvoiceScreen.js';
import { InvoicesScreen } from '../../screens/Invoices/InvoicesScreen.js';
import { InvoiceCustomerScreen } from '../../screens/NewInvoice/InvoiceCustomerScreen.js';
import { NewInvoiceScreen } from '../../screens/NewInvoice/NewInvoiceScreen.js';
import { PaymentScreen } from '../../screens/Payment/PaymentScreen.js';
import { StatementScreen } from '../../screens/Statement/StatementScreen.js';

export const invoiceRoutes = [
  {
    name: 'Invoices',
    component: InvoicesScreen,
    menu: { label: 'Invoices', icon: Receipt, order: 10 },
  },
  { name: 'InvoiceCustomer', component: InvoiceCustomerScreen },
  { name: 'NewInvoice', component: NewInvoiceScreen },
  { name: 'Invoice', component: InvoiceScreen },
  { name: 'Payment', component: PaymentScreen },
  { name: 'Statement', component: StatementScreen },
];
