import { invitationSchema, joinSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { signIn } from '../accounts/signIn.js';
import { sessionSchema } from '../accounts/users.js';
import { ApiError } from '../errors/ApiError.js';
import { createListSchema, idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { acceptInvitation, assertNotInvited, sendInvitation } from './invitations.js';
import { removeMember } from './removeMember.js';
import { getTeamMember, listTeamMembers, teamMemberSchema } from './teamQueries.js';

export async function registerTeamRoutes(app) {
  app.get(
    '/members',
    {
      config: { access: 'owner' },
      schema: { summary: 'List the team', response: { 200: createListSchema(teamMemberSchema) } },
    },
    async ({ member }) => ({ items: await listTeamMembers(app.db, member.orgId), next: null }),
  );

  app.post(
    '/members',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Invite a technician by e-mail',
        body: invitationSchema,
        response: { 201: teamMemberSchema },
      },
    },
    async ({ member: owner, body, ip }, reply) => {
      await assertNotInvited(app.db, { orgId: owner.orgId, email: body.email });
      const memberId = await sendInvitation(app, { ...body, owner, ip });
      return reply.code(201).send(await getTeamMember(app.db, owner.orgId, memberId));
    },
  );

  app.post(
    '/members/:id/resend',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Mail a new invitation code',
        params: idParamsSchema,
        response: { 200: teamMemberSchema },
      },
    },
    async ({ member: owner, params, ip }) => {
      const { email, name, status } = await getTeamMember(app.db, owner.orgId, params.id);
      if (status !== 'invited') {
        throw new ApiError(409, 'not_invited', 'This person has no open invitation');
      }
      const memberId = await sendInvitation(app, { owner, email, name, ip });
      return getTeamMember(app.db, owner.orgId, memberId);
    },
  );

  app.delete(
    '/members/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Remove a member or revoke an invitation',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ member: { orgId }, params }, reply) => {
      const { userId, role } = await getTeamMember(app.db, orgId, params.id);
      if (role === 'owner') {
        throw new ApiError(409, 'cannot_remove_owner', "The account owner can't be removed");
      }
      await app.records.transact(orgId, async (transaction) => {
        await removeMember(transaction, { userId });
        await app.ledger.appendEntry(transaction.db, { type: 'memberRemoved', orgId, userId });
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/join',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Accept an invitation and sign in',
        body: joinSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body, ip }) => signIn(app, await acceptInvitation(app, { ...body, ip })),
  );
}
