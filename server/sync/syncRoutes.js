import { idSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { MAX_SYNC_CHANGES, MAX_SYNC_REQUEST_BYTES } from '@dentwright/domain/validation/limits.js';
import { z } from 'zod';
import { createCursorSchema } from '../http/cursor.js';
import { issueNumberSeries } from './numberSeries.js';
import { handleSyncRequest } from './handleSyncRequest.js';

const positionSchema = createCursorSchema(
  z.object({
    epoch: z.string(),
    sequence: z.int().min(0),
    downloadedThrough: z.tuple([z.int(), idSchema, idSchema]).optional(),
  }),
);

const syncRequestSchema = z.object({
  position: positionSchema
    .nullish()
    .describe('From the last response. Without it, everything is sent.'),
  lastSyncAt: z
    .string()
    .nullish()
    .describe('The last serverTime. Only position decides what is sent.'),
  // Each change is validated by itself later, so that one invalid change does not block the rest.
  changes: z
    .array(z.looseObject({ id: idSchema }))
    .max(MAX_SYNC_CHANGES, `Send ${MAX_SYNC_CHANGES} changes at most`)
    .default([]),
});

const referenceSchema = z.object({ kind: z.string(), id: z.string() });

const syncResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['applied', 'refused']),
      code: z.string().optional(),
      message: z.string().optional(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  ),
  records: z.array(referenceSchema.loose()),
  removed: z.array(referenceSchema),
  position: z.string().nullable(),
  hasMore: z.boolean(),
  downloadTotal: z.int().optional(),
  reset: z.boolean().optional(),
  serverTime: z.iso.datetime(),
});

export async function registerSyncRoutes(app) {
  app.post(
    '/sync',
    {
      bodyLimit: MAX_SYNC_REQUEST_BYTES,
      config: { validatesBodyItems: true },
      schema: {
        summary: "Apply a phone's changes and return the server's",
        body: z.compile(syncRequestSchema),
        response: { 200: syncResponseSchema },
      },
    },
    async (request, reply) => {
      const responseJson = await handleSyncRequest(app, request.member, request.body);
      return reply.type('application/json').send(responseJson);
    },
  );

  app.post(
    '/number-series',
    {
      schema: {
        summary: 'Issue the letters that a new local store puts before its numbers',
        response: { 200: z.object({ series: z.string() }) },
      },
    },
    async (request) => ({ series: await issueNumberSeries(app, request.member.orgId) }),
  );
}
