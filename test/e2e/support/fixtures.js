import { test as baseTest, expect } from '@playwright/test';
import { SESSION_KEY } from '../../../dev/browser/services/keychain.js';
import { logIn } from '../../support/accountRequests.js';
import { waitUntilVisible } from './controlSteps.js';
import { createErrorLog } from './errorLog.js';
import { getButton, getSyncStatusLine } from './locators.js';
import { createPagePool } from './pagePool.js';
import { createPhone } from './phone.js';
import { startStack } from './startStack.js';

/** Signs in through the API, opens the app with that session, and waits for its first download. */
async function openSignedIn(page, server, account) {
  const { status, body } = await logIn(server, account);
  expect(status, `status of signing in as ${account.email}`).toBe(200);
  // Cheaper than `storageState`, which Playwright writes through a page of its own.
  const initScript = await page.addInitScript(
    ([key, session]) => localStorage.setItem(key, session),
    [SESSION_KEY, JSON.stringify(body)],
  );
  await page.goto('/');
  await initScript.dispose();
  await waitUntilVisible(getSyncStatusLine(page).filter({ hasText: 'Up to date' }));
}

async function openSignedOut(page) {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
}

export const test = baseTest.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** The test server, shared by the tests of one worker. */
  server: [({ stack }, use) => use(stack.server), { scope: 'worker' }],

  pagePool: [
    ({ browser, stack }, use) => use(createPagePool(browser, stack.appUrl)),
    { scope: 'worker' },
  ],

  /** A new active organization: `{orgId, owner, technicians}`, with two technicians. */
  team: async ({ server }, use) => use(await server.createTeam({ technicianCount: 2 })),

  /**
   * `openPhone(account, contextOptions)` opens the app with storage of its own, signed in as
   * `account`, or signed out without one. An error in the app on any phone fails the test.
   */
  openPhone: async ({ pagePool, server }, use) => {
    const pages = [];
    const errorLog = createErrorLog();

    await use(async (account, contextOptions) => {
      const page = await pagePool.acquirePage(contextOptions);
      pages.push(page);
      errorLog.watchPage(page);
      await (account ? openSignedIn(page, server, account) : openSignedOut(page));
      return createPhone(page);
    });

    pages.forEach(errorLog.unwatchPage);
    await Promise.all(pages.map(pagePool.releasePage));
    expect(errorLog.messages, 'errors in the app').toEqual([]);
  },

  /** The phone of `team.owner`. */
  phone: async ({ openPhone, team }, use) => use(await openPhone(team.owner)),
});

export { expect };
