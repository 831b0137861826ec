const getLinksPath = (estimateId) => `/estimates/${estimateId}/links`;

export async function fetchCustomerLinks(api, estimateId) {
  const { items } = await api.request({ method: 'GET', path: getLinksPath(estimateId) });
  return items;
}

export function postCustomerLink(api, { estimateId, party }) {
  return api.request({ method: 'POST', path: getLinksPath(estimateId), body: { party } });
}

export function deleteCustomerLink(api, { estimateId, linkId }) {
  return api.request({ method: 'DELETE', path: `${getLinksPath(estimateId)}/${linkId}` });
}
