import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { SyncStatusScreen } from '../../screens/SyncStatus/SyncStatusScreen.js';

export const syncRoutes = [
  {
    name: 'SyncStatus',
    component: SyncStatusScreen,
    menu: { label: 'Sync', icon: RefreshCw, order: 70 },
  },
];
