import { endAllSessions } from '../access/sessions.js';
import { deleteAllCodes } from '../codes/oneTimeCodes.js';
import { revokeAllCustomerLinks } from '../customerLinks/customerLinkStore.js';
import { beginNewSyncEpoch } from '../sync/syncEpoch.js';
import { listOrganizationsWithoutOwner, recreateOrganization } from './lostOrganizations.js';
import { filterUnappliedEntries, replayEntry } from './replayLedger.js';

const isCreation = ({ type }) => type === 'organizationCreated';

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
 * Returns the entries that it replayed, and the ids of the organizations that it recreated.
 */
export async function finishRestore(app, { allowsIncompleteLedger = false } = {}) {
  const entries = await app.ledger.readEntries();
  const unappliedEntries = await filterUnappliedEntries(app.db, entries);
  if (!allowsIncompleteLedger) {
    await assertLedgerIsComplete(app.db, entries.length - unappliedEntries.length);
  }

  for (const entry of unappliedEntries.filter(isCreation)) await recreateOrganization(app, entry);
  await app.db.transaction().execute(async (trx) => {
    await endAllSessions(trx);
    await deleteAllCodes(trx);
    await revokeAllCustomerLinks(trx);
    await beginNewSyncEpoch(trx);
  });
  for (const entry of unappliedEntries) {
    if (!isCreation(entry)) await replayEntry(app, entry);
  }

  // All entries are used here, because the media backup can be older than the database backup.
  for (const { orgId } of entries.filter(({ type }) => type === 'organizationErased')) {
    await app.media.removeOrganization(orgId);
  }
  const recreatedOrgIds = (await listOrganizationsWithoutOwner(app.db)).map(({ id }) => id);
  return { replayedEntries: unappliedEntries, recreatedOrgIds };
}
