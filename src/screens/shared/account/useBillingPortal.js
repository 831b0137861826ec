import { useServices } from '../../../services/ServicesContext.js';
import { runWithRetryToast } from '../errors/runWithRetryToast.js';

/** Returns a function that opens the portal. The foreground check picks up what changed there. */
export function useBillingPortal() {
  const { billing } = useServices();
  return () => runWithRetryToast(() => billing.openManage());
}
