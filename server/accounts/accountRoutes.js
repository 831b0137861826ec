import {
  loginSchema,
  profileSchema,
  registerSchema,
} from '@dentwright/domain/accounts/accountSchemas.js';
import { deleteSession } from '../access/sessions.js';
import { noContentSchema } from '../http/commonSchemas.js';
import { writeMemberRecord } from '../team/writeMemberRecord.js';
import { listPasswordThrottles, listRegistrationThrottles } from '../throttles/throttleRules.js';
import { consumeAttempt, throttleFailures } from '../throttles/throttles.js';
import { createOrganization } from './createOrganization.js';
import { updateMember } from './memberQueries.js';
import { signIn, verifyCredentials } from './signIn.js';
import { loadUser, sessionSchema, userSchema } from './users.js';

export async function registerAccountRoutes(app) {
  app.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create an organization and its owner',
        body: registerSchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body, ip }, reply) => {
      await consumeAttempt(app, listRegistrationThrottles({ ip }));
      const owner = await createOrganization(app, body);
      return reply.code(201).send(await signIn(app, owner));
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: loginSchema, response: { 200: sessionSchema } },
    },
    async ({ body, ip }) => {
      const throttles = listPasswordThrottles({ email: body.email, ip });
      const member = await throttleFailures(app, throttles, () => verifyCredentials(app, body));
      return signIn(app, member);
    },
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session', response: { 204: noContentSchema } },
    },
    async ({ sessionId }, reply) => {
      await deleteSession(app.db, sessionId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'Get the user and the subscription', response: { 200: userSchema } },
    },
    ({ member }) => loadUser(app, member),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the name that the team sees',
        body: profileSchema,
        response: { 200: userSchema },
      },
    },
    async ({ member, body: { name } }) => {
      await app.records.transact(member.orgId, async (transaction) => {
        const renamedMember = await updateMember(transaction.db, member.memberId, { name });
        await writeMemberRecord(transaction, renamedMember);
      });
      return loadUser(app, { ...member, name });
    },
  );
}
