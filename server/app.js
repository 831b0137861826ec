import Fastify from 'fastify';
import { registerAccessControl } from './access/registerAccessControl.js';
import { registerAccountRoutes } from './accounts/accountRoutes.js';
import { registerPasswordRoutes } from './accounts/passwordRoutes.js';
import { registerPortalRoutes } from './billing/portalRoutes.js';
import { registerWebhookRoutes } from './billing/webhookRoutes.js';
import { registerCustomerLinkRoutes } from './customerLinks/customerLinkRoutes.js';
import { registerCustomerPageRoutes } from './customerLinks/customerPageRoutes.js';
import { registerDeletionPageRoutes } from './deletion/deletionPageRoutes.js';
import { registerDeletionRoutes } from './deletion/deletionRoutes.js';
import { sendJsonError } from './errors/errorHandler.js';
import { registerEstimateRoutes } from './estimates/estimateRoutes.js';
import { registerExportRoutes } from './export/exportRoutes.js';
import { registerHttpDefaults } from './http/registerHttpDefaults.js';
import { createLoggerOptions } from './http/loggerOptions.js';
import { registerOpenApi } from './http/registerOpenApi.js';
import { RequestLogController } from './http/RequestLogController.js';
import { registerHealthRoutes } from './operations/healthRoutes.js';
import { registerPageRoutes } from './pages/pageRoutes.js';
import { registerPhotoRoutes } from './photos/photoRoutes.js';
import { registerPriceRoutes } from './prices/priceRoutes.js';
import { createLedger } from './restore/createLedger.js';
import { createRecordStore } from './sync/recordStore.js';
import { registerSyncRoutes } from './sync/syncRoutes.js';
import { registerMembershipStatusRoutes } from './team/membershipStatusRoutes.js';
import { registerTeamRoutes } from './team/teamRoutes.js';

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

  app.register(registerHttpDefaults);
  app.register(registerAccessControl);
  app.register(registerOpenApi);

  app.register(registerHealthRoutes);
  app.register(registerPageRoutes);
  app.register(registerAccountRoutes);
  app.register(registerPasswordRoutes);
  app.register(registerTeamRoutes);
  app.register(registerMembershipStatusRoutes);
  app.register(registerDeletionRoutes);
  app.register(registerDeletionPageRoutes);
  app.register(registerExportRoutes);
  app.register(registerPortalRoutes);
  app.register(registerWebhookRoutes);
  app.register(registerPriceRoutes);
  app.register(registerSyncRoutes);
  app.register(registerEstimateRoutes);
  app.register(registerPhotoRoutes);
  app.register(registerCustomerLinkRoutes);
  app.register(registerCustomerPageRoutes);

  return app;
}
