import Fastify from 'fastify';
import { accessPlugin } from './access/accessPlugin.js';
import { accountRoutes } from './accounts/accountRoutes.js';
import { passwordRoutes } from './accounts/passwordRoutes.js';
import { portalRoutes } from './billing/portalRoutes.js';
import { webhookRoutes } from './billing/webhookRoutes.js';
import { customerLinkRoutes } from './customerLinks/customerLinkRoutes.js';
import { customerPageRoutes } from './customerLinks/customerPageRoutes.js';
import { deletionPageRoutes } from './deletion/deletionPageRoutes.js';
import { deletionRoutes } from './deletion/deletionRoutes.js';
import { sendJsonError } from './errors/errorHandler.js';
import { estimateRoutes } from './estimates/estimateRoutes.js';
import { exportRoutes } from './export/exportRoutes.js';
import { httpPlugin } from './http/httpPlugin.js';
import { createLoggerOptions } from './http/loggerOptions.js';
import { openApiPlugin } from './http/openApiPlugin.js';
import { RequestLogController } from './http/RequestLogController.js';
import { healthRoutes } from './operations/healthRoutes.js';
import { pageRoutes } from './pages/pageRoutes.js';
import { photoRoutes } from './photos/photoRoutes.js';
import { priceRoutes } from './prices/priceRoutes.js';
import { createLedger } from './restore/createLedger.js';
import { createRecordStore } from './sync/recordStore.js';
import { syncRoutes } from './sync/syncRoutes.js';
import { membershipStatusRoutes } from './team/membershipStatusRoutes.js';
import { teamRoutes } from './team/teamRoutes.js';

// Long enough to receive the largest photo over a slow connection.
const REQUEST_TIMEOUT_MS = 300_000;

/** Builds the server without listening. The caller owns, and closes, what it passes in. */
export async function buildServer({ config, db, mailer, media, clock }) {
  const app = Fastify({
    https: config.tls,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    logger: createLoggerOptions(config),
    logController: new RequestLogController(),
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendJsonError,
  });

  app.decorate('config', config);
  app.decorate('db', db);
  app.decorate('mailer', mailer);
  app.decorate('media', media);
  app.decorate('clock', clock);
  app.decorate('ledger', await createLedger({ directory: config.ledgerDirectory, clock }));
  app.decorate('records', createRecordStore({ db, config, clock }));

  app.register(httpPlugin);
  app.register(accessPlugin);
  app.register(openApiPlugin);

  app.register(healthRoutes);
  app.register(pageRoutes);
  app.register(accountRoutes);
  app.register(passwordRoutes);
  app.register(teamRoutes);
  app.register(membershipStatusRoutes);
  app.register(deletionRoutes);
  app.register(deletionPageRoutes);
  app.register(exportRoutes);
  app.register(portalRoutes);
  app.register(webhookRoutes);
  app.register(priceRoutes);
  app.register(syncRoutes);
  app.register(estimateRoutes);
  app.register(photoRoutes);
  app.register(customerLinkRoutes);
  app.register(customerPageRoutes);

  return app;
}
