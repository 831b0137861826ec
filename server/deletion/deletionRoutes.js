import { ApiError } from '../errors/ApiError.js';
import { createListSchema, idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import {
  deletionRequestSchema,
  findPendingDeletionRequest,
  requestDeletion,
  withdrawDeletion,
} from './deletionRequests.js';

const config = { access: 'session' };

export async function registerDeletionRoutes(app) {
  app.post(
    '/deletion-requests',
    {
      config,
      schema: {
        summary: "Request deletion of the user's data, or of an owner's whole organization",
        response: { 201: deletionRequestSchema },
      },
    },
    async ({ member }, reply) => reply.code(201).send(await requestDeletion(app, member)),
  );

  app.get(
    '/deletion-requests',
    {
      config,
      schema: {
        summary: "List the user's pending deletion request",
        response: { 200: createListSchema(deletionRequestSchema) },
      },
    },
    async ({ member }) => {
      const pendingRequest = await findPendingDeletionRequest(app.db, member.userId);
      return { items: pendingRequest ? [pendingRequest] : [], next: null };
    },
  );

  app.delete(
    '/deletion-requests/:id',
    {
      config,
      schema: {
        summary: 'Withdraw a deletion request',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ member, params }, reply) => {
      const pendingRequest = await findPendingDeletionRequest(app.db, member.userId);
      const isWithdrawn = pendingRequest?.id === params.id && (await withdrawDeletion(app, member));
      if (!isWithdrawn) throw new ApiError(404, 'not_found', 'This request is no longer open');
      return reply.code(204).send();
    },
  );
}
