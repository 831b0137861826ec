import { sql } from 'kysely';

/** Invalidates every sync position, so that each phone offers its copies to the restored server. */
export async function beginNewSyncEpoch(db) {
  await sql`UPDATE organizations SET sync_epoch = DEFAULT`.execute(db);
}
