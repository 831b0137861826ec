/** Returns the API address without a trailing slash, and throws unless it uses TLS. */
export function parseApiUrl(apiUrl) {
  if (!/^https:\/\/[^\s/]+/i.test(apiUrl ?? '')) {
    throw new Error(
      `DENTWRIGHT_API_URL must be an https:// address, but is ${JSON.stringify(apiUrl)}`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
