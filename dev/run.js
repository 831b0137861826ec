import { Agent } from 'node:https';
import closeWithGrace from 'close-with-grace';
import { createServer as createViteServer } from 'vite';
import { buildConfiguredServer } from '../server/buildConfiguredServer.js';
import { startJobs } from '../server/jobs/startJobs.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sampleData/sampleAccounts.js';
import { seedSampleDataIfEmpty } from './sampleData/seedSampleData.js';
import { startSmtpListener } from './smtpListener.js';
import { createProxyConfig } from './stack/createProxyConfig.js';
import { createDevelopmentConfig } from './stack/developmentConfig.js';
import { ensureDatabase, getDevelopmentDatabaseUrl } from './stack/developmentDatabase.js';
import { startDevListener } from './stack/devListener.js';
import { resolvePort } from './stack/resolvePort.js';
import { createViteConfig } from './stack/viteConfig.js';

const DEFAULT_APP_PORT = 5173;
const DEFAULT_API_PORT = 8443;

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to.join(', ')}\nSubject: ${subject}\n\n${text}`);
}

function printAddresses({ appUrl, apiUrl, certificatePath }) {
  console.log(`\nApp: ${appUrl}\nAPI: ${apiUrl}\nCertificate: ${certificatePath}`);
  console.log(`\nSample logins, all with the password ${SAMPLE_PASSWORD}`);
  for (const { email, description } of SAMPLE_LOGINS) {
    console.log(`  ${email.padEnd(28)}${description}`);
  }
  console.log('\nMail that the server sends is printed here. Press Ctrl+C to stop.');
}

async function startDevelopmentStack() {
  const appPort = await resolvePort('APP_PORT', DEFAULT_APP_PORT);
  const apiPort = await resolvePort('API_PORT', DEFAULT_API_PORT);
  const appUrl = `http://127.0.0.1:${appPort}`;
  const databaseUrl = getDevelopmentDatabaseUrl();
  const databaseName = await ensureDatabase(databaseUrl);

  const smtpListener = await startSmtpListener({ onMail: printMail });
  const { config, certificatePath } = await createDevelopmentConfig({
    databaseUrl,
    databaseName,
    apiPort,
    appUrl,
    smtpUrl: smtpListener.url,
  });
  const app = await buildConfiguredServer(config);
  const apiUrl = await app.listen({ host: config.host, port: config.port });
  await seedSampleDataIfEmpty(app);
  const stopJobs = startJobs(app);

  const devListener = await startDevListener(app);
  const proxy = createProxyConfig({
    apiUrl,
    apiAgent: new Agent({ ca: config.tls.cert }),
    devListenerUrl: devListener.url,
  });
  const vite = await createViteServer({
    ...createViteConfig('development'),
    server: { host: config.host, port: appPort, strictPort: true, proxy },
  });
  await vite.listen();

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([vite.close(), devListener.close(), smtpListener.close(), stopJobs()]);
    await app.close();
  });
  printAddresses({ appUrl, apiUrl, certificatePath });
}

try {
  await startDevelopmentStack();
} catch (error) {
  // An error with a cause carries instructions, which a stack trace would only bury.
  console.error(error.cause ? error.message : error);
  process.exit(1);
}
