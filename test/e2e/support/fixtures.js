import { test as baseTest, expect } from '@playwright/test';
import { SESSION_KEY } from '../../../dev/browser/services/keychain.js';
import { createPhone } from './phone.js';
import { startStack } from './startStack.js';

/** Signs in through the API, and returns the browser storage of a phone that holds that session. */
async function createSignedInStorageState({ server, appUrl }, { email, password }) {
  const { status, body } = await server.request('POST', '/auth/login', {
    body: { email, password },
  });
  expect(status, `status of signing in as ${email}`).toBe(200);
  const localStorage = [{ name: SESSION_KEY, value: JSON.stringify(body) }];
  return { cookies: [], origins: [{ origin: appUrl, localStorage }] };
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

  /** A new active organization: `{orgId, owner, technicians}`, with two technicians. */
  team: async ({ server }, use) => use(await server.createTeam({ technicianCount: 2 })),

  /**
   * `openPhone(account, contextOptions)` opens the app with storage of its own, signed in as
   * `account`, or signed out without one. An uncaught error on any phone fails the test.
   */
  openPhone: async ({ browser, stack }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (account, contextOptions) => {
      const context = await browser.newContext({
        baseURL: stack.appUrl,
        permissions: ['camera'],
        storageState: account ? await createSignedInStorageState(stack, account) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await page.goto('/');
      // A new phone needs the server before it can show any screen, and every screen has a heading.
      await page.getByRole('heading').first().waitFor();
      return createPhone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** The phone of `team.owner`. */
  phone: async ({ openPhone, team }, use) => use(await openPhone(team.owner)),
});

export { expect };
