import { userInfo } from 'node:os';
import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

export function getDevelopmentDatabaseUrl() {
  const role = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${role}@127.0.0.1:5432/dentwright_dev`;
}

async function runQuery(databaseUrl, statement) {
  const client = new pg.Client(String(databaseUrl));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl, databaseName) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    const maintenanceUrl = Object.assign(new URL(databaseUrl), { pathname: '/postgres' });
    await runQuery(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Creates the database if it is missing and returns its name. An error says what to start or set. */
export async function ensureDatabase(databaseUrl) {
  const { database, host, port, user } = new pg.Client(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl, database);
    return database;
  } catch (cause) {
    const message = [
      `Cannot use the database ${database} at ${host}:${port} as ${user}: ${cause.message || cause.code}`,
      'Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases:',
      '  DATABASE_URL=postgres://ROLE:PASSWORD@127.0.0.1:5432/dentwright_dev npm run dev',
    ].join('\n');
    throw new Error(message, { cause });
  }
}
