import { fetchBillingPortalUrl, fetchSubscription } from '../../../src/services/api/billingApi.js';

/** The local Billing: status from the development API, and its local portal in a new tab. */
export function createLocalBilling(api) {
  return {
    getStatus: (options) => fetchSubscription(api, options),
    async openManage(options) {
      window.open(await fetchBillingPortalUrl(api, options), '_blank', 'noopener');
    },
    restore: (options) => fetchSubscription(api, options),
  };
}
