import { sql } from 'kysely';
import { createDatabase } from '../../../server/database/createDatabase.js';
import { defineStatement } from '../../../server/database/preparedStatements.js';
import { createTestDatabase } from '../../support/testDatabase.js';

let database;
let db;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

beforeEach(() => {
  db = createDatabase({ databaseUrl: database.url, databasePoolSize: 1 });
});
afterEach(() => db.destroy());

const queryCount = defineStatement(({ count }) => sql`SELECT ${count}::integer AS dent_count`);

async function listPreparedTexts() {
  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(db);
  return rows.map(({ statement }) => statement);
}

test('a repeated query is prepared once', async () => {
  await queryCount(db, { count: 1 });
  await queryCount(db, { count: 2 });
  expect(await listPreparedTexts()).toEqual(['SELECT $1::integer AS dent_count']);
});

test('a repeated query takes its new values', async () => {
  await queryCount(db, { count: 1 });
  expect(await queryCount(db, { count: 2 })).toEqual([{ dentCount: 2 }]);
});

test('each variant has a query of its own', async () => {
  const queryVariant = defineStatement((placeholders, role) => sql`SELECT ${role}::text AS role`);
  await queryVariant(db, {}, 'owner');
  expect(await queryVariant(db, {}, 'tech')).toEqual([{ role: 'tech' }]);
});

test('an ordinary query is not prepared', async () => {
  await sql`SELECT ${1}::integer`.execute(db);
  expect(await listPreparedTexts()).toEqual([]);
});
