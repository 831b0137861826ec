import {
  findActiveMember,
  isActiveEmailConflict,
  listMembersByEmail,
  updateMember,
} from '../accounts/memberQueries.js';
import { hashPassword } from '../accounts/passwords.js';
import { loadUser } from '../accounts/users.js';
import { generateCode, redeemCode, storeCode, verifyCode } from '../codes/oneTimeCodes.js';
import { eraseMembership } from '../deletion/erasure.js';
import { createFieldError } from '../errors/ApiError.js';
import { buildInvitationMail } from '../mail/mailTemplates.js';
import { listInvitationThrottles } from '../throttles/throttleRules.js';
import { consumeAttempt } from '../throttles/throttles.js';
import { deriveUserId } from './deriveUserId.js';
import { writeMemberRecord } from './writeMemberRecord.js';

const createConflictError = (code, message) => createFieldError(409, code, 'email', message);

const createAlreadyMemberError = () =>
  createConflictError('already_member', 'This person is already on your team');

export async function assertNotInvited(db, { orgId, email }) {
  const members = await listMembersByEmail(db, email);
  if (members.some((member) => member.orgId === orgId && member.status === 'invited')) {
    throw createConflictError('already_invited', 'Already invited. Resend it from the team list.');
  }
}

async function assertNoActiveAccount(db, { orgId, email }) {
  const activeMember = await findActiveMember(db, email);
  if (activeMember?.orgId === orgId) throw createAlreadyMemberError();
  if (activeMember) {
    throw createConflictError(
      'other_team',
      'This e-mail already belongs to another team. They need to leave that team or use another address.',
    );
  }
}

/** A removed member keeps their row, so their estimates and unsynced work are theirs again. */
function upsertInvitedMember(db, { orgId, userId, email, name }) {
  return db
    .insertInto('members')
    .values({ orgId, userId, email, name, role: 'tech', status: 'invited' })
    .onConflict((conflict) =>
      conflict
        .columns(['email', 'orgId'])
        .doUpdateSet({ status: 'invited' })
        .where('members.status', '!=', 'active'),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createAlreadyMemberError);
}

/** Mails a new code and returns the member's id. If the send fails, nothing is stored. */
export async function sendInvitation(app, { owner, email, name = '', ip }) {
  const { orgId } = owner;
  await consumeAttempt(app, listInvitationThrottles({ orgId, email, ip }));
  await assertNoActiveAccount(app.db, { orgId, email });

  const code = generateCode();
  const { publicUrl } = app.config;
  const { businessName } = await loadUser(app, owner);
  await app.mailer.sendMail(
    buildInvitationMail({ publicUrl, email, code, businessName, ownerName: owner.name }),
  );

  return app.records.transact(orgId, async ({ db }) => {
    const userId = deriveUserId(app.config, { orgId, email });
    const { id: memberId } = await upsertInvitedMember(db, { orgId, userId, email, name });
    await storeCode(app, db, { memberId, purpose: 'invitation', code });
    return memberId;
  });
}

/**
 * An invited person who chose Create account by mistake owns an organization that would block the
 * join. One that never had a subscription cannot hold any work, so nothing is lost with it.
 */
async function eraseUnusedOrganization(app, trx, email) {
  const owner = await trx
    .selectFrom('members')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .select(['orgId', 'userId', 'role'])
    .where('role', '=', 'owner')
    .where('email', '=', email)
    .where('hasSubscribed', '=', false)
    .forNoKeyUpdate('organizations')
    .executeTakeFirst();
  if (owner) await eraseMembership(app, trx, owner);
}

/** Activates the membership that `code` was mailed for, and returns its `members` row. */
export async function acceptInvitation(app, { email, code, name, password, ip }) {
  const verifiedCode = await verifyCode(app, { purpose: 'invitation', email, code, ip });
  const passwordHash = await hashPassword(password);
  try {
    return await app.records.transact(verifiedCode.orgId, async (transaction) => {
      await redeemCode(transaction.db, verifiedCode);
      await eraseUnusedOrganization(app, transaction.db, email);
      const member = await updateMember(transaction.db, verifiedCode.memberId, {
        name,
        passwordHash,
        status: 'active',
        joinedAt: new Date(app.clock.now()),
      });
      await writeMemberRecord(transaction, member);
      const { orgId, userId } = member;
      await app.ledger.appendEntry(transaction.db, { type: 'memberJoined', orgId, userId });
      return member;
    });
  } catch (error) {
    if (!isActiveEmailConflict(error)) throw error;
    throw createConflictError(
      'other_team',
      'This e-mail already belongs to another team. Ask for an invitation to another address.',
    );
  }
}
