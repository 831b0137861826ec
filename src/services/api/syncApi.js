import { ApiRequestError } from './ApiRequestError.js';

/** A captive portal can answer 200 with a page of its own. */
function assertApiResponse(isValid) {
  if (isValid) return;
  throw new ApiRequestError({
    kind: 'server',
    code: 'unexpected_response',
    message: 'The server could not be reached. Try again in a moment.',
  });
}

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
