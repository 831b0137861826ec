import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { ExportScreen } from '../../screens/Export/ExportScreen.js';
import { InvoicePayScreen } from '../../screens/InvoicePay/InvoicePayScreen.js';
import { OverviewScreen } from '../../screens/Overview/OverviewScreen.js';
import { PayScreen } from '../../screens/Pay/PayScreen.js';
import { PaySplitScreen } from '../../screens/PaySplit/PaySplitScreen.js';
import { PayStatementScreen } from '../../screens/PayStatement/PayStatementScreen.js';

export const reportRoutes = [
  { name: 'Pay', component: PayScreen, menu: { label: 'Pay', icon: HandCoins, order: 30 } },
  { name: 'PayStatement', component: PayStatementScreen, ownerOnly: true },
  { name: 'PaySplit', component: PaySplitScreen, ownerOnly: true },
  { name: 'InvoicePay', component: InvoicePayScreen, ownerOnly: true },
  {
    name: 'Overview',
    component: OverviewScreen,
    ownerOnly: true,
    menu: { label: 'Overview', icon: ChartColumn, order: 40 },
  },
  { name: 'Export', component: ExportScreen, ownerOnly: true },
];
