import { endAllSessions } from '../access/sessions.js';
import { deleteAllCodes } from '../codes/oneTimeCodes.js';
import { revokeAllCustomerLinks } from '../customerLinks/customerLinkStore.js';
import { beginNewSyncEpoch } from '../sync/syncEpoch.js';
import { filterUnappliedEntries, replayEntry } from './replayLedger.js';

/** A ledger that lacks entries which the backup reflects is the wrong one, or an older copy. */
async function assertLedgerIsComplete(db, appliedEntryCount) {
  const { count } = await db
    .selectFrom('appliedLedgerEntries')
    .select(db.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  if (Number(count) > appliedEntryCount) {
    throw new Error(
      `LEDGER_DIRECTORY holds ${appliedEntryCount} of the ${count} entries that the backup reflects. ` +
        'Point it at the current ledger, or pass --incomplete-ledger if that is lost.',
    );
  }
}

/**
 * Makes a database restored from a backup safe to serve. It can be run again if interrupted.
 * Returns the entries that it replayed, and the organizations created after the backup.
 */
export async function finishRestore(app, { allowsIncompleteLedger = false } = {}) {
  const entries = await app.ledger.readEntries();
  const unappliedEntries = await filterUnappliedEntries(app.db, entries);
  if (!allowsIncompleteLedger) {
    await assertLedgerIsComplete(app.db, entries.length - unappliedEntries.length);
  }

  await app.db.transaction().execute(async (trx) => {
    await endAllSessions(trx);
    await deleteAllCodes(trx);
    await revokeAllCustomerLinks(trx);
    await beginNewSyncEpoch(trx);
  });

  const replayedEntries = [];
  const missingOrgIds = new Set();
  for (const entry of unappliedEntries) {
    if (await replayEntry(app, entry)) replayedEntries.push(entry);
    else missingOrgIds.add(entry.orgId);
  }

  // All entries are used here, because the media backup can be older than the database backup.
  for (const { orgId } of entries.filter(({ type }) => type === 'organizationErased')) {
    await app.media.removeOrganization(orgId);
    missingOrgIds.delete(orgId);
  }
  return { replayedEntries, missingOrgIds: [...missingOrgIds] };
}
