import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { runJobs } from './runJobs.js';

const JOB_INTERVAL_MS = 10 * MINUTE_MS;

/** Runs the jobs now and on an interval. The returned function stops them after the current item. */
export function startJobs(app) {
  const abortController = new AbortController();
  let currentRun = Promise.resolve();

  function queueRun() {
    currentRun = currentRun
      .then(() => runJobs(app, abortController.signal))
      .catch((error) => app.log.error({ err: error }, 'jobs failed'));
  }

  queueRun();
  const interval = setInterval(queueRun, JOB_INTERVAL_MS);

  return async function stopJobs() {
    clearInterval(interval);
    abortController.abort();
    await currentRun;
  };
}
