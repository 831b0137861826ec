import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { SAMPLE_PASSWORD, WORKING_SHOP } from '../../dev/sampleData/sampleAccounts.js';
import { STATE_DIRECTORY } from '../../dev/stack/developmentConfig.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { getEstimateRows } from './support/estimateSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox } from './support/locators.js';

const RUNNER_PATH = fileURLToPath(new URL('../../dev/run.js', import.meta.url));
// Vite compiles the dependencies on the first request.
const FIRST_LOAD_TIMEOUT_MS = 180_000;

function startDevCommand(databaseUrl) {
  const child = spawn(process.execPath, [RUNNER_PATH], {
    env: {
      ...process.env,
      NODE_ENV: undefined,
      DATABASE_URL: databaseUrl,
      APP_PORT: '0',
      API_PORT: '0',
    },
  });
  const command = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (command.output += chunk));
  }
  return command;
}

test('npm run dev creates its database and serves the sample shop over TLS', async ({ page }) => {
  test.slow();
  const database = await createTestDatabase();
  await database.drop();
  const command = startDevCommand(database.url);
  const readPrintedValue = (label) =>
    command.output.match(new RegExp(`^${label}: (.+)$`, 'm'))?.[1];

  try {
    await expect
      .poll(() => command.output, { timeout: FIRST_LOAD_TIMEOUT_MS })
      .toContain(WORKING_SHOP.owner.email);
    expect(readPrintedValue('API')).toMatch(/^https:\/\/127\.0\.0\.1:\d+$/);

    await page.goto(readPrintedValue('App'));
    await getTextbox(page, 'E-mail').fill(WORKING_SHOP.owner.email, {
      timeout: FIRST_LOAD_TIMEOUT_MS,
    });
    await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
    await getButton(page, 'Sign in').tap();
    await expect(getEstimateRows(page, 'Dana Whitfield')).toBeVisible();
  } finally {
    command.child.kill();
    await command.closed;
    await database.drop();
    await rm(path.join(STATE_DIRECTORY, database.name), { recursive: true, force: true });
  }
});

test('npm run dev says what to start or set when it cannot use the database', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const command = startDevCommand(
    Object.assign(new URL(database.url), { username: 'no_such_role' }).href,
  );

  const [exitCode] = await command.closed;
  expect(exitCode).toBe(1);
  expect(command.output).toContain('Start PostgreSQL, or set DATABASE_URL');
});
