import { randomUUID } from 'node:crypto';
import { createFieldError } from '../errors/ApiError.js';
import { recoverOwnerAccount } from '../restore/lostOrganizations.js';
import { deriveUserId } from '../team/deriveUserId.js';
import { insertOwner } from './insertOwner.js';
import { isActiveEmailConflict } from './memberQueries.js';
import { hashPassword } from './passwords.js';
import { seedOrganizationRecords } from './seedOrganizationRecords.js';

/** Creates an organization without a subscription, and returns its owner's `members` row. */
export async function createOrganization(app, { name, email, password, businessName, timeZone }) {
  await recoverOwnerAccount(app, email);
  const passwordHash = await hashPassword(password);
  const orgId = randomUUID();
  const userId = deriveUserId(app.config, { orgId, email });
  const joinedAt = new Date(app.clock.now());

  try {
    return await app.db.transaction().execute(async (trx) => {
      await trx
        .insertInto('organizations')
        .values({ id: orgId, name: businessName, ownerId: userId, createdAt: joinedAt })
        .execute();
      const owner = await app.records.transactWithin(trx, orgId, async (transaction) => {
        await seedOrganizationRecords(transaction, { orgId, businessName, timeZone });
        return insertOwner(transaction, { orgId, userId, name, email, passwordHash, joinedAt });
      });
      await app.ledger.appendEntry(trx, { type: 'organizationCreated', orgId, userId });
      return owner;
    });
  } catch (error) {
    if (!isActiveEmailConflict(error)) throw error;
    throw createFieldError(409, 'email_taken', 'email', 'This e-mail already has an account');
  }
}
