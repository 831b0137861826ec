import axios from 'axios';
import { convertAxiosError } from './ApiRequestError.js';

const DEFAULT_TIMEOUT_MS = 15_000;
const TOKEN_ERROR_KINDS = ['unauthorized', 'subscriptionInactive'];

export function createApiClient({ baseUrl, appVersion, ...axiosOptions }) {
  const http = axios.create({ baseURL: baseUrl, ...axiosOptions });
  const sessionErrorListeners = new Set();
  let sessionToken = null;

  const buildHeaders = (token) => ({
    'X-App-Version': appVersion,
    ...(token && { Authorization: `Bearer ${token}` }),
  });

  // A late response to a previous user's request must not sign out the current user.
  const isSessionError = (error, token) =>
    error.kind === 'upgradeRequired' ||
    (TOKEN_ERROR_KINDS.includes(error.kind) && token !== null && token === sessionToken);

  /**
   * Resolves with the response body, or rejects with an ApiRequestError. `token` overrides the
   * session token (`null` sends none). Further options, such as `responseType`, go to axios.
   */
  async function request({
    method = 'GET',
    path,
    body,
    query,
    headers,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    token = sessionToken,
    ...requestOptions
  }) {
    try {
      const response = await http.request({
        ...requestOptions,
        method,
        url: path,
        data: body,
        params: query,
        timeout: timeoutMs,
        headers: { ...headers, ...buildHeaders(token) },
      });
      return response.data;
    } catch (cause) {
      if (!axios.isAxiosError(cause)) throw cause;
      const error = convertAxiosError(cause);
      if (isSessionError(error, token))
        sessionErrorListeners.forEach((listener) => listener(error));
      throw error;
    }
  }

  return {
    request,
    /** The URL and headers of a GET that a native library performs, such as a file download. */
    describeRequest: ({ path, query, token = sessionToken }) => ({
      url: http.getUri({ url: path, params: query }),
      headers: buildHeaders(token),
    }),
    getToken: () => sessionToken,
    setToken(token) {
      sessionToken = token ?? null;
    },
    onSessionError(listener) {
      sessionErrorListeners.add(listener);
      return () => sessionErrorListeners.delete(listener);
    },
  };
}
