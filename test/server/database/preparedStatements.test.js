import { sql } from 'kysely';
import { createDatabase } from '../../../server/database/createDatabase.js';
import { executePrepared } from '../../../server/database/preparedStatements.js';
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

const buildQuery = (value) => sql`SELECT ${value}::integer AS dent_count`;

async function listPreparedTexts() {
  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(db);
  return rows.map(({ statement }) => statement);
}

test('a repeated query is prepared once', async () => {
  await executePrepared(db, buildQuery(1));
  await executePrepared(db, buildQuery(2));
  expect(await listPreparedTexts()).toEqual(['SELECT $1::integer AS dent_count']);
});

test('an ordinary query is not prepared', async () => {
  await sql`SELECT ${1}::integer`.execute(db);
  expect(await listPreparedTexts()).toEqual([]);
});
