import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1`;

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Runs `statements` in order on the PostgreSQL server's maintenance database. */
export async function runMaintenanceSql(...statements) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns `{name, url, drop}` for a database that does not exist yet. */
export function describeTestDatabase() {
  const name = `dentwright_test_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runMaintenanceSql(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Creates an empty database beside the one at `DATABASE_URL`, which is never touched. */
export async function createTestDatabase() {
  const database = describeTestDatabase();
  await runMaintenanceSql(
    `CREATE DATABASE ${database.name}`,
    `ALTER DATABASE ${database.name} SET synchronous_commit = off`,
    // The Node tests have no timeout of their own, so a test that blocks itself would never end.
    `ALTER DATABASE ${database.name} SET lock_timeout = '60s'`,
  );
  return database;
}
