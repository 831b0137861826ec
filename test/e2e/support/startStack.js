import { mergeConfig, preview } from 'vite';
import { API_PATH, BILLING_PORTAL_PATH } from '../../../dev/browser/paths.js';
import { createProxyConfig } from '../../../dev/stack/createProxyConfig.js';
import { startDevListener } from '../../../dev/stack/devListener.js';
import { createViteConfig } from '../../../dev/stack/viteConfig.js';
import { startTestServer } from '../../support/testServer.js';

// Without this, Vite compresses the whole bundle again for each phone.
const UNCOMPRESSED_HEADERS = { 'Content-Encoding': 'identity' };

/** Starts the real server on a database of its own, and serves the built app in front of it. */
export async function startStack(buildDirectory = process.env.APP_BUILD_DIRECTORY) {
  const server = await startTestServer();
  const devListener = await startDevListener(server.app);
  const proxy = createProxyConfig({ apiUrl: server.url, devListenerUrl: devListener.url });
  const pageServer = await preview(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: buildDirectory },
      preview: { host: '127.0.0.1', port: 0, proxy, headers: UNCOMPRESSED_HEADERS },
    }),
  );

  const appUrl = `http://127.0.0.1:${pageServer.httpServer.address().port}`;
  server.config.publicUrl = `${appUrl}${API_PATH}`;
  server.config.billingPortalUrl = `${appUrl}${BILLING_PORTAL_PATH}`;

  return {
    server,
    appUrl,
    close: () => Promise.all([pageServer.close(), devListener.close(), server.close()]),
  };
}
