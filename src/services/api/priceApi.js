const UPLOAD_TIMEOUT_MS = 60_000;

export function postPriceList(api, { name, prices, matrixWorkType }) {
  return api.request({
    method: 'POST',
    path: '/price-lists',
    body: { name, prices, matrixWorkType },
  });
}

export function patchPriceList(api, priceListId, fields) {
  return api.request({ method: 'PATCH', path: `/price-lists/${priceListId}`, body: fields });
}

export function postPriceListCopy(api, priceListId, name) {
  return api.request({
    method: 'POST',
    path: `/price-lists/${priceListId}/duplicate`,
    body: { name },
  });
}

export function postPriceVersions(api, items) {
  return api.request({ method: 'POST', path: '/price-list-versions', body: { items } });
}

export function postPriceFile(api, filePart) {
  const body = new FormData();
  body.append('file', filePart);
  return api.request({
    method: 'POST',
    path: '/price-lists/import',
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}

export function describePriceListExport(api, priceListId, format) {
  return api.describeRequest({ path: `/price-lists/${priceListId}/export`, query: { format } });
}
