export function fetchSubscription(api, { token } = {}) {
  return api.request({ path: '/me', token });
}

export async function fetchBillingPortalUrl(api, { token } = {}) {
  const { url } = await api.request({ method: 'POST', path: '/billing/portal', body: {}, token });
  return url;
}
