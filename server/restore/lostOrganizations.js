import { insertOwner } from '../accounts/insertOwner.js';
import { findActiveMember } from '../accounts/memberQueries.js';
import { seedOrganizationRecords } from '../accounts/seedOrganizationRecords.js';
import { createRecordStore } from '../sync/recordStore.js';
import { deriveUserId } from '../team/deriveUserId.js';
import { markEntryApplied } from './createLedger.js';

// The ledger holds no names. A phone's copy of the settings brings the business's back.
const DEFAULT_BUSINESS_NAME = 'My business';
const DEFAULT_OWNER_NAME = 'Account owner';

// The later value of a field wins, so the seeded records must predate every phone's copy.
const UNIX_EPOCH_CLOCK = { now: () => 0 };

/**
 * Repeats an `organizationCreated` entry, except for the owner's account, whose address the ledger
 * lacks. Call it before the new sync epoch begins, so that the records count as the backup's.
 */
export function recreateOrganization({ db, config }, entry) {
  const { orgId, userId, recordedAtMs } = entry;
  const records = createRecordStore({ db, config, clock: UNIX_EPOCH_CLOCK });
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('organizations')
      .values({
        id: orgId,
        name: DEFAULT_BUSINESS_NAME,
        ownerId: userId,
        isOwnerMissing: true,
        createdAt: new Date(recordedAtMs),
      })
      .execute();
    await records.transactWithin(trx, orgId, (transaction) =>
      seedOrganizationRecords(transaction, { orgId, businessName: DEFAULT_BUSINESS_NAME }),
    );
    await markEntryApplied(trx, entry);
  });
}

export function listOrganizationsWithoutOwner(db) {
  return db
    .selectFrom('organizations')
    .select(['id', 'ownerId', 'createdAt'])
    .where((expression) => expression.ref('isOwnerMissing'))
    .orderBy('createdAt', 'desc')
    .execute();
}

/**
 * If a recreated organization's owner id derives from `email`, adds that owner's account. It has no
 * password, so only someone who receives a reset code at `email` can sign in.
 */
export async function recoverOwnerAccount({ db, config, records }, email) {
  const organization = (await listOrganizationsWithoutOwner(db)).find(
    ({ id, ownerId }) => ownerId === deriveUserId(config, { orgId: id, email }),
  );
  if (!organization) return;

  const { id: orgId, ownerId: userId, createdAt: joinedAt } = organization;
  await records.transact(orgId, async (transaction) => {
    if (await findActiveMember(transaction.db, email)) return;
    await insertOwner(transaction, { orgId, userId, email, name: DEFAULT_OWNER_NAME, joinedAt });
    await transaction.db
      .updateTable('organizations')
      .set({ isOwnerMissing: false })
      .where('id', '=', orgId)
      .execute();
  });
}
