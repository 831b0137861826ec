import closeWithGrace from 'close-with-grace';
import { buildConfiguredServer } from './buildConfiguredServer.js';
import { loadConfig } from './config.js';
import { startJobs } from './jobs/startJobs.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
// When another server fails, its clients connect at once, and overflow Node's default of 511.
const LISTEN_BACKLOG = 4096;

async function startServer() {
  const config = loadConfig(process.env);
  const app = await buildConfiguredServer(config);
  await app.listen({ host: config.host, port: config.port, backlog: LISTEN_BACKLOG });
  const stopJobs = startJobs(app);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an unhandled error');
    else app.log.info({ signal }, 'shutting down');
    await stopJobs();
    await app.close();
  });
}

try {
  await startServer();
} catch (error) {
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exit(1);
}
