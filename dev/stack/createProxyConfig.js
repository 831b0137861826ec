import { API_PATH, DEV_LISTENER_PATH } from '../browser/paths.js';

/** Vite's `proxy` option. `apiAgent` is an https agent that trusts the API's certificate. */
export function createProxyConfig({ apiUrl, apiAgent, devListenerUrl }) {
  return {
    [`${API_PATH}/`]: {
      target: apiUrl,
      agent: apiAgent,
      rewrite: (requestPath) => requestPath.slice(API_PATH.length),
    },
    [`${DEV_LISTENER_PATH}/`]: { target: devListenerUrl },
  };
}
