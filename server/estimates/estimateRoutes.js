import { panelKeySchema } from '@dentwright/domain/estimates/collectionSchemas.js';
import { STATUSES } from '@dentwright/domain/estimates/status.js';
import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { idSchema, nameSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { createListSchema, noContentSchema } from '../http/commonSchemas.js';
import { createCursorSchema } from '../http/cursor.js';
import {
  EMPTY_ESTIMATE_FIELDS,
  estimateDetailSchema,
  estimatePatchBodySchema,
  estimatePutBodySchema,
  estimateResourceSchema,
  panelBodySchema,
  panelResourceSchema,
  toEstimateDetail,
} from './estimateResource.js';
import { listEstimates } from './listEstimates.js';
import { saveEstimate } from './saveEstimate.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const params = z.object({ id: idSchema });
const detailResponse = { 200: estimateDetailSchema };

const listQuerySchema = z.object({
  scope: z.enum(['mine', 'team']).default('team'),
  status: z.enum(STATUSES).optional(),
  workType: z.enum(WORK_TYPES).optional(),
  search: nameSchema.trim().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: createCursorSchema(z.tuple([z.int(), idSchema]))
    .optional()
    .describe("The previous page's next"),
});

async function readEstimateDetail(
  { records },
  member,
  estimateId,
  { includeDeleted = false } = {},
) {
  const estimate = await records.findVisible(member, 'estimate', estimateId);
  if (!estimate || (estimate.deletedAt && !includeDeleted)) throw createNotFoundError('estimate');
  const version = await records.find(member.orgId, 'priceListVersion', estimate.priceListVersionId);
  return toEstimateDetail(member.orgId, estimate, version?.prices);
}

export async function registerEstimateRoutes(app) {
  async function saveAndRead({ member, params: { id } }, body, options) {
    await saveEstimate(app, member, { estimateId: id, body, ...options });
    return readEstimateDetail(app, member, id, { includeDeleted: true });
  }

  app.get(
    '/estimates',
    {
      schema: {
        summary: 'List estimates, newest first',
        querystring: listQuerySchema,
        response: { 200: createListSchema(estimateResourceSchema) },
      },
    },
    (request) => listEstimates(app.db, request.member, request.query),
  );

  app.get(
    '/estimates/:id',
    { schema: { summary: 'Read an estimate with its panels', params, response: detailResponse } },
    (request) => readEstimateDetail(app, request.member, request.params.id),
  );

  app.put(
    '/estimates/:id',
    {
      schema: {
        summary: 'Create an estimate, or replace its fields',
        params,
        body: estimatePutBodySchema,
        response: detailResponse,
      },
    },
    (request) =>
      saveAndRead(request, { ...EMPTY_ESTIMATE_FIELDS, ...request.body }, { canCreate: true }),
  );

  app.patch(
    '/estimates/:id',
    {
      schema: {
        summary: "Change an estimate's fields or status",
        params,
        body: estimatePatchBodySchema,
        response: detailResponse,
      },
    },
    (request) => saveAndRead(request, request.body),
  );

  app.delete(
    '/estimates/:id',
    { schema: { summary: 'Delete a draft', params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      const body = { deletedAt: new Date(app.clock.now()).toISOString() };
      await saveEstimate(app, request.member, { estimateId: request.params.id, body });
      return reply.code(204).send();
    },
  );

  app.put(
    '/estimates/:id/panels/:panelKey',
    {
      schema: {
        summary: 'Replace a panel entry',
        params: params.extend({ panelKey: panelKeySchema }),
        body: panelBodySchema,
        response: { 200: panelResourceSchema },
      },
    },
    async (request) => {
      const { panelKey } = request.params;
      const { updatedAt, ...panel } = request.body;
      const { panels } = await saveAndRead(request, {
        updatedAt,
        panels: [{ ...panel, panelKey }],
      });
      return panels.find((saved) => saved.panelKey === panelKey);
    },
  );
}
