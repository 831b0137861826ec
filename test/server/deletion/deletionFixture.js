import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { runJobs } from '../../../server/jobs/runJobs.js';
import { searchDirectory, searchTables } from '../../support/searchStorage.js';

export const requestDeletion = (account) => account.request('POST', '/deletion-requests');

export function runJobsAfterDays(server, dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  return runJobs(server.app);
}

/** Returns those of `texts` that any table or the media directory holds. */
export async function filterStoredTexts(server, texts) {
  const storedTexts = [];
  for (const text of texts) {
    const tables = await searchTables(server.db, text);
    const paths = await searchDirectory(server.config.mediaDirectory, text);
    if (tables.length + paths.length > 0) storedTexts.push(text);
  }
  return storedTexts;
}
