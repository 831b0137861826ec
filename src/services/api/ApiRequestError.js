/**
 * A failed API request, classified once so that callers never inspect axios errors.
 *
 * `kind` is one of:
 * - `network`: no response arrived, so the server may or may not have processed the request
 * - `unauthorized`: 401
 * - `subscriptionInactive`: 403 with code `subscription_inactive`
 * - `upgradeRequired`: 426
 * - `refused`: any other 4xx from the API
 * - `server`: a 5xx, or an error response that did not come from the API
 */
export class ApiRequestError extends Error {
  constructor({ kind, status, code, message, fields }) {
    super(message);
    this.name = 'ApiRequestError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

function getErrorKind(status, code) {
  // A proxy or captive portal answers without a `code`. Its 401 must not end the session.
  if (!code || status >= 500) return 'server';
  if (status === 401) return 'unauthorized';
  if (status === 426) return 'upgradeRequired';
  return code === 'subscription_inactive' ? 'subscriptionInactive' : 'refused';
}

export function convertAxiosError({ response }) {
  if (!response?.status) {
    return new ApiRequestError({ kind: 'network', code: 'network', message: 'No connection' });
  }
  const { code, message, fields } = response.data ?? {};
  return new ApiRequestError({
    kind: getErrorKind(response.status, code),
    status: response.status,
    code,
    message: message ?? 'The server had a problem. Try again in a moment.',
    fields,
  });
}

/** A captive portal can answer 200 with a page of its own. */
export function assertApiResponse(isValid) {
  if (isValid) return;
  throw new ApiRequestError({
    kind: 'server',
    code: 'unexpected_response',
    message: 'The server could not be reached. Try again in a moment.',
  });
}
