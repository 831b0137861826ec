import { expect } from '@playwright/test';

// A phone syncs a second after a change, by when the default interval has grown to another second.
const POLL_INTERVAL_MS = 100;

/** Like `expect(await fetchValue())`, but retries until the phone's change has reached the server. */
export function pollServer(fetchValue) {
  return expect.poll(fetchValue, { intervals: [POLL_INTERVAL_MS] });
}
