import { fetchBillingPortalUrl, fetchSubscription } from '../api/billingApi.js';

/** Subscriptions are sold on the operator's portal, so the backend is the only source of status. */
export function createBilling({ api, links }) {
  return {
    getStatus: (options) => fetchSubscription(api, options),
    openManage: async (options) => links.openUrl(await fetchBillingPortalUrl(api, options)),
    restore: (options) => fetchSubscription(api, options),
  };
}
