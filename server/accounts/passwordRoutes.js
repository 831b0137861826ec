import {
  changePasswordSchema,
  resetConfirmSchema,
  resetRequestSchema,
} from '@dentwright/domain/accounts/accountSchemas.js';
import { generateCode, redeemCode, storeCode, verifyCode } from '../codes/oneTimeCodes.js';
import { createFieldError } from '../errors/ApiError.js';
import { noContentSchema } from '../http/commonSchemas.js';
import { buildResetMail } from '../mail/mailTemplates.js';
import {
  listAccountPasswordThrottles,
  listCodeRequestThrottles,
  listPasswordThrottles,
} from '../throttles/throttleRules.js';
import { consumeAttempt, resetThrottles, throttleFailures } from '../throttles/throttles.js';
import { findMemberByUserId } from './memberQueries.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { replacePassword } from './replacePassword.js';
import { assertNotRemoved, getAccount, signIn } from './signIn.js';
import { sessionSchema } from './users.js';

async function verifyCurrentPassword(db, { userId }, password) {
  const { passwordHash } = await findMemberByUserId(db, userId);
  if (await verifyPassword(passwordHash, password)) return;
  // Not a 401, which would sign the user out.
  throw createFieldError(400, 'wrong_password', 'currentPassword', 'Incorrect password');
}

export async function registerPasswordRoutes(app) {
  app.post(
    '/auth/reset',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a password reset code',
        body: resetRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body: { email }, ip }, reply) => {
      await consumeAttempt(app, listCodeRequestThrottles({ purpose: 'reset', email, ip }));
      const member = await getAccount(app, email);
      assertNotRemoved(member);

      // The code is stored after the send, so that a failed send leaves the previous code valid.
      const code = generateCode();
      await app.mailer.sendMail(buildResetMail({ publicUrl: app.config.publicUrl, email, code }));
      await storeCode(app, app.db, { memberId: member.id, purpose: 'reset', code });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a new password with a reset code, and sign in',
        body: resetConfirmSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, code, password }, ip }) => {
      const verifiedCode = await verifyCode(app, { purpose: 'reset', email, code, ip });
      const passwordHash = await hashPassword(password);
      const member = await app.db.transaction().execute(async (trx) => {
        await redeemCode(trx, verifiedCode);
        return replacePassword(app, trx, { memberId: verifiedCode.memberId, passwordHash });
      });
      await resetThrottles(app, listAccountPasswordThrottles({ email, ip }));
      return signIn(app, member);
    },
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change the password and end the other sessions',
        body: changePasswordSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body, ip, member, sessionId }, reply) => {
      await throttleFailures(app, listPasswordThrottles({ email: member.email, ip }), () =>
        verifyCurrentPassword(app.db, member, body.currentPassword),
      );
      const change = {
        memberId: member.memberId,
        passwordHash: await hashPassword(body.newPassword),
        exceptSessionId: sessionId,
      };
      await app.db.transaction().execute((trx) => replacePassword(app, trx, change));
      return reply.code(204).send();
    },
  );
}
