import { ApiError } from '../errors/ApiError.js';

/**
 * onRequest hook for a server behind a proxy. Fastify reads `X-Forwarded-Proto` only from trusted
 * proxies, so a cleartext request that bypasses the proxy is refused too.
 */
export async function requireHttps(request) {
  if (request.protocol === 'https' || request.routeOptions.config.allowsCleartext) return;
  throw new ApiError(403, 'tls_required', 'Use https to reach this server');
}
