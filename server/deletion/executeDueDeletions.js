import { findMemberByUserId, listMembersByEmail } from '../accounts/memberQueries.js';
import { DAY_MS } from '../durations.js';
import { buildDeletionDoneMail } from '../mail/mailTemplates.js';
import { DELETION_GRACE_MS, FINISHED_REQUEST_VALUES } from './deletionRequests.js';
import { eraseMembership } from './erasure.js';

// After this long, an address that takes no mail is deleted without the confirmation.
const CONFIRMATION_TIMEOUT_MS = 3 * DAY_MS;

/** Returns the time of the erasure, or undefined if the request was withdrawn meanwhile. */
function eraseRequester(app, { id, userId }) {
  return app.db.transaction().execute(async (trx) => {
    const claimedRequest = await trx
      .updateTable('deletionRequests')
      .set({ erasedAt: new Date(app.clock.now()) })
      .where('id', '=', id)
      .returning('erasedAt')
      .executeTakeFirst();
    const member = claimedRequest && (await findMemberByUserId(trx, userId));
    if (member) await eraseMembership(app, trx, member);
    return claimedRequest?.erasedAt;
  });
}

/** Erases the address's invitations and former memberships in other organizations. */
async function eraseInactiveMemberships(app, email) {
  const members = await listMembersByEmail(app.db, email);
  for (const member of members.filter(({ status }) => status !== 'active')) {
    await app.db.transaction().execute((trx) => eraseMembership(app, trx, member));
  }
}

async function sendConfirmation(app, deletionRequest, erasedAt) {
  try {
    await app.mailer.sendMail(buildDeletionDoneMail(deletionRequest));
  } catch (error) {
    if (app.clock.now() - erasedAt.getTime() < CONFIRMATION_TIMEOUT_MS) throw error;
    app.log.warn({ err: error }, 'deletion finished without a confirmation mail');
  }
}

/** Each step is idempotent, so the next run resumes a request that failed part way. */
async function executeDeletion(app, deletionRequest) {
  const { id, orgId, role, email } = deletionRequest;
  const erasedAt = deletionRequest.erasedAt ?? (await eraseRequester(app, deletionRequest));
  if (!erasedAt) return;
  if (role === 'owner') await app.media.removeOrganization(orgId);
  await eraseInactiveMemberships(app, email);
  await sendConfirmation(app, deletionRequest, erasedAt);
  await app.db
    .updateTable('deletionRequests')
    .set(FINISHED_REQUEST_VALUES)
    .where('id', '=', id)
    .execute();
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
