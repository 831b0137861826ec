import { sql } from 'kysely';

/** Every foreign key points at one of these, so they are filled first. */
const PARENT_TABLES = ['organizations', 'members'];

async function listTables(db) {
  const { rows } = await sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`.execute(
    db,
  );
  return [...new Set([...PARENT_TABLES, ...rows.map(({ tablename }) => tablename)])];
}

/** Creates a copy of every table in `schema`. Saving and restoring it takes milliseconds. */
export async function createDatabaseSnapshot(db, schema) {
  const tables = await listTables(db);
  const runStatements = (statements) => sql.raw(statements.join(';')).execute(db);
  const copyTables = (source, target) =>
    runStatements([
      ...tables.map((table) => `DELETE FROM ${target}.${table}`),
      ...tables.map(
        (table) =>
          `INSERT INTO ${target}.${table} OVERRIDING SYSTEM VALUE SELECT * FROM ${source}.${table}`,
      ),
    ]);

  await runStatements([
    `CREATE SCHEMA ${schema}`,
    ...tables.map((table) => `CREATE TABLE ${schema}.${table} (LIKE public.${table})`),
  ]);
  return { save: () => copyTables('public', schema), restore: () => copyTables(schema, 'public') };
}
