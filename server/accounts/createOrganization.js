import { randomUUID } from 'node:crypto';
import { createFieldError } from '../errors/ApiError.js';
import { seedOrganizationRecords } from '../sync/seedOrganizationRecords.js';
import { writeMemberRecord } from '../team/writeMemberRecord.js';
import { isActiveEmailConflict } from './memberQueries.js';
import { hashPassword } from './passwords.js';

/** Creates an organization without a subscription, and returns its owner's `members` row. */
export async function createOrganization(app, { name, email, password, businessName, timeZone }) {
  const passwordHash = await hashPassword(password);
  const orgId = randomUUID();
  const userId = randomUUID();
  const now = new Date(app.clock.now());

  try {
    return await app.db.transaction().execute(async (trx) => {
      await trx
        .insertInto('organizations')
        .values({ id: orgId, name: businessName, ownerId: userId, createdAt: now })
        .execute();
      const owner = await trx
        .insertInto('members')
        .values({
          orgId,
          userId,
          role: 'owner',
          status: 'active',
          name,
          email,
          passwordHash,
          joinedAt: now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await app.records.transactWithin(trx, orgId, async (transaction) => {
        await seedOrganizationRecords(transaction, { businessName, timeZone });
        await writeMemberRecord(transaction, owner);
      });
      return owner;
    });
  } catch (error) {
    if (!isActiveEmailConflict(error)) throw error;
    throw createFieldError(409, 'email_taken', 'email', 'This e-mail already has an account');
  }
}
