import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { LIST_TYPE_LABELS } from '@dentwright/domain/priceLists/priceLists.js';
import { priceNameSchema, pricesSchema } from '@dentwright/domain/priceLists/pricesSchema.js';
import { z } from 'zod';
import { createListSchema, idParamsSchema } from '../http/commonSchemas.js';
import { createPriceList, duplicatePriceList, updatePriceList } from './managePriceLists.js';
import { loadPriceList } from './priceListStore.js';
import { savePriceVersions } from './savePriceVersions.js';

const MAX_LISTS_PER_SAVE = 10;

const priceListSummarySchema = z.object({
  id: z.guid(),
  name: z.string(),
  listType: z.enum(Object.keys(LIST_TYPE_LABELS)),
  matrixWorkType: z.enum(WORK_TYPES).nullable(),
  builtIn: z.boolean(),
  archived: z.boolean(),
  currentVersionId: z.guid(),
});
const priceListSchema = priceListSummarySchema.extend({ prices: pricesSchema });

const saveItemsSchema = z
  .array(z.object({ priceListId: z.guid(), baseVersionId: z.guid(), prices: pricesSchema }))
  .min(1)
  .max(MAX_LISTS_PER_SAVE)
  .refine((items) => new Set(items.map((item) => item.priceListId)).size === items.length, {
    message: 'Each priceListId may appear once',
  });

export async function registerPriceListRoutes(app) {
  const runTransaction = (request, operation) =>
    app.records.transact(request.member.orgId, operation);

  app.get(
    '/price-lists',
    {
      schema: {
        summary: 'List the price lists',
        response: { 200: createListSchema(priceListSummarySchema) },
      },
    },
    async ({ member }) => {
      const items = await app.records.createReader(member.orgId).listRecords('priceList');
      return { items, next: null };
    },
  );

  app.get(
    '/price-lists/:id',
    {
      schema: {
        summary: 'Get a price list with its current prices',
        params: idParamsSchema,
        response: { 200: priceListSchema },
      },
    },
    ({ member, params }) => loadPriceList(app.records.createReader(member.orgId), params.id),
  );

  app.post(
    '/price-lists',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Create a price list',
        body: z.object({
          name: priceNameSchema,
          prices: pricesSchema,
          matrixWorkType: z.enum(WORK_TYPES).nullish(),
        }),
        response: { 201: priceListSchema },
      },
    },
    async (request, reply) => {
      const priceList = await runTransaction(request, (transaction) =>
        createPriceList(transaction, request.body),
      );
      return reply.code(201).send(priceList);
    },
  );

  app.patch(
    '/price-lists/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Rename, archive or restore a price list',
        params: idParamsSchema,
        body: z.strictObject({ name: priceNameSchema, archived: z.boolean() }).partial(),
        response: { 200: priceListSchema },
      },
    },
    (request) =>
      runTransaction(request, (transaction) =>
        updatePriceList(transaction, request.params.id, request.body),
      ),
  );

  app.post(
    '/price-lists/:id/duplicate',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Copy a price list under a new name',
        params: idParamsSchema,
        body: z.object({ name: priceNameSchema }),
        response: { 201: priceListSchema },
      },
    },
    async (request, reply) => {
      const priceList = await runTransaction(request, (transaction) =>
        duplicatePriceList(transaction, request.params.id, request.body.name),
      );
      return reply.code(201).send(priceList);
    },
  );

  app.post(
    '/price-list-versions',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Save new prices for one or more lists, all or nothing',
        description: 'Answers 409 stale_prices when a baseVersionId is no longer current.',
        body: z.object({ items: saveItemsSchema }),
        response: { 200: createListSchema(priceListSchema) },
      },
    },
    async (request) => {
      const items = await runTransaction(request, (transaction) =>
        savePriceVersions(transaction, request.body.items),
      );
      return { items, next: null };
    },
  );
}
