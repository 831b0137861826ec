import { sql } from 'kysely';
import { deleteExpiredSessions } from '../access/sessions.js';
import { deleteExpiredCustomerLinks } from '../customerLinks/customerLinkStore.js';
import { executeDueDeletions } from '../deletion/executeDueDeletions.js';
import { deleteUnusedPhotoFiles } from '../photos/photoFiles.js';
import { deleteExpiredThrottles } from '../throttles/throttles.js';

const JOBS = [
  executeDueDeletions,
  deleteExpiredThrottles,
  deleteExpiredSessions,
  deleteExpiredCustomerLinks,
  deleteUnusedPhotoFiles,
];

/** Runs every job once, unless another process is running them. Returns whether they ran. */
export function runJobs(app, abortSignal) {
  // This transaction only holds the lock, which PostgreSQL releases if the process dies.
  return app.db.transaction().execute(async (trx) => {
    const { rows } = await sql`
      SELECT pg_try_advisory_xact_lock(hashtext('dentwright.jobs')) AS is_acquired
    `.execute(trx);
    if (!rows[0].isAcquired) return false;

    for (const runJob of JOBS) await runJob(app, abortSignal);
    return true;
  });
}
