import { assertApiResponse } from './ApiRequestError.js';

export async function requestNumberSeries(api) {
  const response = await api.request({ method: 'POST', path: '/number-series', body: {} });
  assertApiResponse(typeof response?.series === 'string');
  return response.series;
}

export async function postSync(api, { body, timeoutMs, signal }) {
  const response = await api.request({ method: 'POST', path: '/sync', body, timeoutMs, signal });
  assertApiResponse(typeof response?.serverTime === 'string');
  return response;
}
