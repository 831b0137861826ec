import { migrateDatabase } from '../../../server/database/migrateDatabase.js';
import { createTestDatabase } from '../../support/testDatabase.js';

test('three servers that start at once apply the migrations once', async () => {
  const database = await createTestDatabase();

  const runs = await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url))).finally(
    database.drop,
  );

  expect(runs.filter((migrationNames) => migrationNames.length > 0)).toHaveLength(1);
});
