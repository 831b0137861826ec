import { setSubscription } from '../../server/billing/subscriptions.js';
import { buildConfiguredServer } from '../../server/buildConfiguredServer.js';
import { loadConfig } from '../../server/config.js';
import { createTestTeam } from './testAccounts.js';
import { createTestEnvironment } from './testEnvironment.js';

/** A clock that runs in real time from wherever it was last set. */
function createSettableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    set(epochMs) {
      offsetMs = epochMs - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

async function injectRequest(app, method, url, { token, body, headers, ip } = {}) {
  const response = await app.inject({
    method,
    url,
    payload: body,
    remoteAddress: ip,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? response.json() : response.body,
    buffer: response.rawPayload,
  };
}

/**
 * Starts the real server on a fresh database, with a real SMTP listener. It speaks plain HTTP on
 * loopback unless `env`, which overrides the settings, names TLS files or trusted proxies.
 */
export async function startTestServer({ env = {}, clock = createSettableClock() } = {}) {
  const environment = await createTestEnvironment();
  const config = loadConfig({ ...environment.variables, ...env });
  if (!env.TRUSTED_PROXIES) config.trustedProxies = [];

  async function startApp() {
    const app = await buildConfiguredServer(config, clock);
    const url = await app.listen({ host: config.host, port: config.port });
    config.port = app.server.address().port;
    if (!env.PUBLIC_URL) config.publicUrl = url;
    Object.assign(server, { app, url, db: app.db });
  }

  async function stopApp() {
    const closing = server.app.close();
    server.app.server.closeAllConnections();
    await closing;
  }

  const server = {
    config,
    clock,
    environment,
    mailbox: environment.mailbox,

    /** `options` is `{token, body, headers, ip}`. Resolves to `{status, headers, body, buffer}`. */
    request: (method, url, options) => injectRequest(server.app, method, url, options),

    createTeam: (options) => createTestTeam(server, options),

    setSubscription: (orgId, status, since) =>
      setSubscription(server.app, { orgId, status, since }),

    /** Stops the server, awaits `runWhileStopped`, and starts it again on the same port. */
    async restart(runWhileStopped) {
      await stopApp();
      await runWhileStopped?.();
      await startApp();
    },

    async close() {
      await stopApp();
      await environment.remove();
    },
  };

  try {
    await startApp();
  } catch (error) {
    await environment.remove();
    throw error;
  }
  return server;
}
