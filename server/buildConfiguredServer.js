import { mkdir } from 'node:fs/promises';
import { buildServer } from './app.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createMailer } from './mail/createMailer.js';
import { createMediaStore } from './photos/mediaStore.js';
import { systemClock } from './systemClock.js';

/**
 * Migrates the database and builds the server on the services that `config` names.
 * `app.close()` also closes the database pool.
 */
export async function buildConfiguredServer(config, clock = systemClock) {
  await migrateDatabase(config.databaseUrl);
  await mkdir(config.mediaDirectory, { recursive: true });

  const db = createDatabase(config);
  const mailer = createMailer(config);
  const media = createMediaStore({ directory: config.mediaDirectory });
  const app = await buildServer({ config, db, mailer, media, clock });
  app.addHook('onClose', () => db.destroy());
  return app;
}
