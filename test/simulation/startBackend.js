import { mkdir, rm } from 'node:fs/promises';
import { hash } from '@node-rs/argon2';
import { sql } from 'kysely';
import { loadConfig } from '../../server/config.js';
import { migrateDatabase } from '../../server/database/migrateDatabase.js';
import { createTestTeam, TEST_PASSWORD } from '../support/testAccounts.js';
import { createTestEnvironment } from '../support/testEnvironment.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { ServerInstance } from './ServerInstance.js';

const START_TIME_MS = Date.parse('2027-01-08T12:00:00Z');
const RESETS_PER_VACUUM = 50;

/** A hash states its own cost, so sign-in still runs the real verification, but in microseconds. */
async function storeLowCostPasswordHashes(db) {
  const passwordHash = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1, parallelism: 1 });
  await db.updateTable('members').set({ passwordHash }).execute();
}

async function createAccounts(app) {
  const team = await createTestTeam({ app }, { technicianCount: 2 });
  const otherTeam = await createTestTeam({ app }, { businessName: 'Other Dent Repair' });
  await storeLowCostPasswordHashes(app.db);
  // Each seed starts with an empty ledger directory.
  await app.db.deleteFrom('appliedLedgerEntries').execute();
  return { owner: team.owner, technicians: team.technicians, outsider: otherTeam.owner };
}

/** Starts two servers on one new database and a virtual clock. Seeds share it through `reset`. */
export async function startBackend() {
  const environment = await createTestEnvironment();
  const config = loadConfig({ ...environment.variables, LOG_LEVEL: 'silent' });
  config.trustedProxies = [];
  const clock = { timeMs: START_TIME_MS, now: () => clock.timeMs };
  const instances = [new ServerInstance({ config, clock }), new ServerInstance({ config, clock })];
  await migrateDatabase(config.databaseUrl);
  for (const instance of instances) await instance.restart();

  const { db } = instances[0].app;
  const accounts = await createAccounts(instances[0].app);
  const initialSnapshot = await createDatabaseSnapshot(db, 'initial');
  await initialSnapshot.save();
  let resetCount = 0;

  return {
    ...accounts,
    accounts: [accounts.owner, ...accounts.technicians, accounts.outsider],
    backup: await createDatabaseSnapshot(db, 'backup'),
    clock,
    db,
    instances,
    get app() {
      return instances[0].app;
    },

    /** Resolves with `{orgId, record}` for every record. */
    readRecordRows: () => db.selectFrom('records').select(['orgId', 'data as record']).execute(),

    /** Grows with every write of a record. */
    async readWriteCount() {
      const { rows } = await sql`SELECT sum(sync_sequence) FROM organizations`.execute(db);
      return Number(rows[0].sum);
    },

    async reset() {
      clock.timeMs = START_TIME_MS;
      await initialSnapshot.restore();
      for (const directory of [config.mediaDirectory, config.ledgerDirectory]) {
        await rm(directory, { recursive: true, force: true });
        await mkdir(directory);
      }
      resetCount += 1;
      if (resetCount % RESETS_PER_VACUUM === 0) await sql`VACUUM`.execute(db);
    },

    async close() {
      for (const instance of instances) await instance.close();
      await environment.remove();
    },
  };
}
