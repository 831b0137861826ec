import { rm } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_PASSWORD, WORKING_SHOP } from '../../dev/sampleData/sampleAccounts.js';
import { STATE_DIRECTORY } from '../../dev/stack/developmentConfig.js';
import { spawnScript } from '../support/serverProcess.js';
import { describeTestDatabase } from '../support/testDatabase.js';
import { submitSignIn } from './support/accountSteps.js';
import { getEstimateRows } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';

// Vite compiles the dependencies on the first request.
const FIRST_LOAD_TIMEOUT_MS = 180_000;

function startDevCommand(databaseUrl) {
  return spawnScript('../../dev/run.js', [], {
    NODE_ENV: undefined,
    DATABASE_URL: databaseUrl,
    APP_PORT: '0',
    API_PORT: '0',
  });
}

test('npm run dev creates its database and serves the sample shop over TLS', async ({ page }) => {
  test.slow();
  const { email } = WORKING_SHOP.owner;
  const database = describeTestDatabase();
  const command = startDevCommand(database.url);

  try {
    const [, appUrl] = await command.waitForOutput(/^App: (.+)\n/m);
    const [, apiUrl] = await command.waitForOutput(/^API: (.+)\n/m);
    await command.waitForOutput(new RegExp(email));
    expect(apiUrl).toMatch(/^https:\/\/127\.0\.0\.1:\d+$/);

    await page.goto(appUrl);
    await getButton(page, 'Sign in').waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
    await submitSignIn(page, { email, password: SAMPLE_PASSWORD });

    await expect(getEstimateRows(page, 'Dana Whitfield')).toBeVisible();
  } finally {
    await command.stop();
    await database.drop();
    await rm(path.join(STATE_DIRECTORY, database.name), { recursive: true, force: true });
  }
});

test('npm run dev says what to start or set when it cannot use the database', async () => {
  const databaseUrl = new URL(describeTestDatabase().url);
  databaseUrl.username = 'no_such_role';

  expect(await startDevCommand(databaseUrl.href).exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Start PostgreSQL, or set DATABASE_URL'),
  });
});
