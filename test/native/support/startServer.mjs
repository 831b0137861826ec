// An .mjs file, so that Jest leaves it and the server to Node: Babel cannot load `import.meta`.
import { seedSampleShops } from '../../support/sampleShops.js';
import { startTestServer } from '../../support/testServer.js';

export default async function startServer() {
  const server = await startTestServer();
  globalThis.testServer = server;
  const sample = await seedSampleShops(server);
  const { owner } = await server.createTeam();
  process.env.TEST_SERVER = JSON.stringify({ apiUrl: server.url, owner, sample });
}
