import { ClaimScreen } from '../../screens/Claim/ClaimScreen.js';
import { CustomerLinksScreen } from '../../screens/CustomerLinks/CustomerLinksScreen.js';
import { ApprovedCopyScreen } from '../../screens/History/ApprovedCopyScreen.js';
import { HistoryScreen } from '../../screens/History/HistoryScreen.js';
import { SignatureScreen } from '../../screens/Signature/SignatureScreen.js';
import { SummaryScreen } from '../../screens/Summary/SummaryScreen.js';

export const documentRoutes = [
  { name: 'Summary', component: SummaryScreen },
  // On iOS the swipe-back gesture would take over a left-to-right stroke.
  { name: 'Signature', component: SignatureScreen, options: { gestureEnabled: false } },
  { name: 'CustomerLinks', component: CustomerLinksScreen },
  { name: 'Claim', component: ClaimScreen },
  { name: 'History', component: HistoryScreen },
  { name: 'ApprovedCopy', component: ApprovedCopyScreen },
];
