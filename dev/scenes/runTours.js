import { Semaphore } from 'async-mutex';
import { createPhone } from '../../test/e2e/support/phone.js';
import { SESSION_KEY } from '../browser/services/keychain.js';
import { SAMPLE_PASSWORD } from '../sampleData/sampleAccounts.js';
import { waitUntilIdle } from './uiSteps.js';

const CONCURRENT_TOUR_COUNT = 3;
const STEP_TIMEOUT_MS = 40_000;

const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Denver',
  reducedMotion: 'reduce',
  permissions: ['camera'],
};

async function openPhone({ browser, stack: { server, appUrl } }, { email, contextOptions }) {
  const credentials = { email, password: SAMPLE_PASSWORD };
  const session =
    email && (await server.request('POST', '/auth/login', { body: credentials })).body;
  const localStorage = session ? [{ name: SESSION_KEY, value: JSON.stringify(session) }] : [];
  const context = await browser.newContext({
    ...CONTEXT_OPTIONS,
    ...contextOptions,
    baseURL: appUrl,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);

  return {
    ...createPhone(await context.newPage()),
    request: async (method, url, body) =>
      (await server.request(method, url, { token: session.token, body })).body,
  };
}

async function runTour(environment, tour, visitScene) {
  const phone = await openPhone(environment, tour);
  // Closing the page fails the current step at once, with the error as its reason.
  phone.page.on('pageerror', (error) => phone.page.close({ reason: error.stack }));

  const failures = [];
  for (const [name, steps] of Object.entries(tour.scenes)) {
    try {
      for (const step of steps.flat()) await step(phone);
      await waitUntilIdle(phone.page);
      await visitScene(name, phone.page);
    } catch (error) {
      failures.push(`${name}: ${error.message}`);
      break;
    }
  }
  if (!phone.page.isClosed()) {
    // Stops the app while it is still offline, so that its changes cannot sync into other tours.
    await phone.page.goto('about:blank');
    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
  await phone.context.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.context.close();
  return failures;
}

/**
 * Takes a new phone through each of `tours`, and awaits `visitScene(name, page)` at every scene.
 * `environment` is `{browser, stack}`. Returns a message for each tour that stopped early.
 */
export async function runTours(environment, tours, visitScene) {
  const semaphore = new Semaphore(CONCURRENT_TOUR_COUNT);
  const failures = await Promise.all(
    tours.map((tour) => semaphore.runExclusive(() => runTour(environment, tour, visitScene))),
  );
  return failures.flat();
}
