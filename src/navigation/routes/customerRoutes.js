import Store from 'lucide-react-native/icons/store';
import { CustomerScreen } from '../../screens/Customer/CustomerScreen.js';
import { CustomerFormScreen } from '../../screens/CustomerForm/CustomerFormScreen.js';
import { CustomersScreen } from '../../screens/Customers/CustomersScreen.js';

export const customerRoutes = [
  {
    name: 'Customers',
    component: CustomersScreen,
    menu: { label: 'Customers', icon: Store, order: 20 },
  },
  { name: 'Customer', component: CustomerScreen },
  { name: 'CustomerForm', component: CustomerFormScreen },
];
