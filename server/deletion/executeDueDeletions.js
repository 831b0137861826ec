import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { hasOrganization } from '../accounts/hasOrganization.js';
import { findMemberByUserId, listMembersByEmail } from '../accounts/memberQueries.js';
import { buildDeletionDoneMail } from '../mail/mailTemplates.js';
import { DELETION_GRACE_MS, FINISHED_REQUEST_VALUES } from './deletionRequests.js';
import { eraseMembership } from './erasure.js';

// After this long, an address that takes no mail is deleted without the confirmation.
const CONFIRMATION_TIMEOUT_MS = 3 * DAY_MS;

/** Returns the updated request, or undefined if it was withdrawn meanwhile. */
function eraseRequester(app, { id, orgId, userId }) {
  return app.db.transaction().execute(async (trx) => {
    // A request replayed from the ledger has no address until its requester has an account again.
    const email = (await findMemberByUserId(trx, userId))?.email;
    const claimedRequest = await trx
      .updateTable('deletionRequests')
      .set({ erasedAt: new Date(app.clock.now()), email })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (claimedRequest && (await hasOrganization(trx, orgId))) {
      await eraseMembership(app, trx, claimedRequest);
    }
    return claimedRequest;
  });
}

/** Erases the address's invitations and former memberships in other organizations. */
async function eraseInactiveMemberships(app, email) {
  const members = await listMembersByEmail(app.db, email);
  for (const member of members.filter(({ status }) => status !== 'active')) {
    await app.db.transaction().execute((trx) => eraseMembership(app, trx, member));
  }
}

async function sendConfirmation(app, { email, role, erasedAt }) {
  try {
    await app.mailer.sendMail(buildDeletionDoneMail({ email, role }));
  } catch (error) {
    if (app.clock.now() - erasedAt.getTime() < CONFIRMATION_TIMEOUT_MS) throw error;
    app.log.warn({ err: error }, 'deletion finished without a confirmation mail');
  }
}

/** Each step is idempotent, so the next run resumes a request that failed part way. */
async function executeDeletion(app, dueRequest) {
  const deletionRequest = dueRequest.erasedAt ? dueRequest : await eraseRequester(app, dueRequest);
  if (!deletionRequest) return;
  const { id, orgId, role, email } = deletionRequest;
  if (role === 'owner') await app.media.removeOrganization(orgId);
  if (email) await eraseInactiveMemberships(app, email);
  // Only the commit follows the mail, so only a crash in that instant can send it again.
  await app.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('deletionRequests')
      .set(FINISHED_REQUEST_VALUES)
      .where('id', '=', id)
      .execute();
    if (email) await sendConfirmation(app, deletionRequest);
  });
}

/** Job: executes the deletion requests whose grace period has ended. */
export async function executeDueDeletions(app, abortSignal) {
  const dueRequests = await app.db
    .selectFrom('deletionRequests')
    .selectAll()
    .where('state', '=', 'received')
    .where('requestedAt', '<=', new Date(app.clock.now() - DELETION_GRACE_MS))
    .orderBy('requestedAt')
    .execute();

  for (const deletionRequest of dueRequests) {
    if (abortSignal?.aborted) return;
    try {
      await executeDeletion(app, deletionRequest);
    } catch (error) {
      app.log.error({ err: error, deletionRequestId: deletionRequest.id }, 'deletion failed');
    }
  }
}
