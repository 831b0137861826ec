import { partySchema } from '@dentwright/domain/approvals/approver.js';
import { createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { idSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { createListSchema, noContentSchema } from '../http/commonSchemas.js';
import {
  createCustomerLink,
  getCustomerLinkUrl,
  listCustomerLinks,
  revokeCustomerLink,
} from './customerLinkStore.js';

const estimateParamsSchema = z.object({ id: idSchema });
const linkSchema = z.object({
  id: z.guid(),
  party: partySchema,
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});

function serializeLink({ id, party, createdAt, expiresAt }) {
  return { id, party, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

/** The routes with which a member manages an estimate's links. */
export async function registerCustomerLinkRoutes(app) {
  async function authorizeEstimate({ member, params }) {
    const estimate = await app.records.findVisible(member, 'estimate', params.id);
    if (!estimate || estimate.deletedAt) throw createNotFoundError('estimate');
    return { orgId: member.orgId, estimateId: estimate.id };
  }

  app.get(
    '/estimates/:id/links',
    {
      schema: {
        summary: "List an estimate's active customer links",
        params: estimateParamsSchema,
        response: { 200: createListSchema(linkSchema) },
      },
    },
    async (request) => {
      const links = await listCustomerLinks(app, await authorizeEstimate(request));
      return { items: links.map(serializeLink), next: null };
    },
  );

  app.post(
    '/estimates/:id/links',
    {
      schema: {
        summary: 'Create a customer link. Its URL is given only in this response.',
        params: estimateParamsSchema,
        body: z.object({ party: partySchema.default('customer') }),
        response: { 201: linkSchema.extend({ url: z.string() }) },
      },
    },
    async (request, reply) => {
      const scope = await authorizeEstimate(request);
      const link = await createCustomerLink(app, {
        ...scope,
        senderId: request.member.memberId,
        party: request.body.party,
      });
      reply.code(201);
      return { ...serializeLink(link), url: getCustomerLinkUrl(app.config, link.token) };
    },
  );

  app.delete(
    '/estimates/:id/links/:linkId',
    {
      schema: {
        summary: 'Revoke a customer link',
        params: estimateParamsSchema.extend({ linkId: z.guid() }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const scope = await authorizeEstimate(request);
      await revokeCustomerLink(app.db, { ...scope, linkId: request.params.linkId });
      return reply.code(204).send();
    },
  );
}
