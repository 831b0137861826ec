import { codeSchema, emailSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { z } from 'zod';
import { findMemberByUserId, listMembersByEmail } from '../accounts/memberQueries.js';
import { createNoAccountError } from '../accounts/signIn.js';
import { generateCode, redeemCode, storeCode, verifyCode } from '../codes/oneTimeCodes.js';
import { convertToApiError } from '../errors/convertToApiError.js';
import { buildDeletionCodeMail } from '../mail/mailTemplates.js';
import { sendErrorPage, sendPage } from '../pages/sendPage.js';
import { recoverOwnerAccount } from '../restore/lostOrganizations.js';
import { listCodeRequestThrottles } from '../throttles/throttleRules.js';
import { consumeAttempt } from '../throttles/throttles.js';
import {
  renderCodeForm,
  renderEmailForm,
  renderReceivedPage,
  renderWithdrawnPage,
} from './deletionPages.js';
import { requestDeletion, withdrawDeletion } from './deletionRequests.js';

const config = { access: 'public' };

const confirmationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  intent: z.enum(['delete', 'withdraw']),
});

/** An error in `fieldName` shows the form again with what was typed. */
function createFormErrorHandler(fieldName, renderForm) {
  return (error, request, reply) => {
    const { status, fields } = convertToApiError(error, request);
    if (!fields?.[fieldName]) return sendErrorPage(error, request, reply);
    const { publicUrl } = request.server.config;
    return sendPage(reply.code(status), renderForm({ ...request.body, publicUrl, fields }));
  };
}

/** Deletion without signing in, which removed members and invited people cannot do. */
export async function registerDeletionPageRoutes(app) {
  app.removeContentTypeParser('application/json');

  app.get('/delete-account', { config, schema: { hide: true } }, (request, reply) =>
    sendPage(reply, renderEmailForm({ publicUrl: app.config.publicUrl })),
  );

  app.post(
    '/delete-account',
    {
      config,
      schema: { hide: true, body: z.object({ email: emailSchema }) },
      errorHandler: createFormErrorHandler('email', renderEmailForm),
    },
    async ({ body: { email }, ip }, reply) => {
      await consumeAttempt(app, listCodeRequestThrottles({ purpose: 'deletion', email, ip }));
      await recoverOwnerAccount(app, email);
      const [member] = await listMembersByEmail(app.db, email);
      if (!member) throw createNoAccountError();

      const code = generateCode();
      await app.mailer.sendMail(buildDeletionCodeMail({ email, code, role: member.role }));
      await storeCode(app, app.db, { memberId: member.id, purpose: 'deletion', code });
      return sendPage(reply, renderCodeForm({ publicUrl: app.config.publicUrl, email }));
    },
  );

  app.post(
    '/delete-account/confirm',
    {
      config,
      schema: { hide: true, body: confirmationSchema },
      errorHandler: createFormErrorHandler('code', renderCodeForm),
    },
    async ({ body: { email, code, intent }, ip }, reply) => {
      const verifiedCode = await verifyCode(app, { purpose: 'deletion', email, code, ip });
      await redeemCode(app.db, verifiedCode);

      if (intent === 'delete') {
        await requestDeletion(app, await findMemberByUserId(app.db, verifiedCode.userId));
        return sendPage(reply, renderReceivedPage({ publicUrl: app.config.publicUrl }));
      }
      for (const member of await listMembersByEmail(app.db, email)) {
        await withdrawDeletion(app, member);
      }
      return sendPage(reply, renderWithdrawnPage());
    },
  );
}
