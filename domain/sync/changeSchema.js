import { z } from 'zod';
import { idSchema, timestampSchema } from '../validation/fieldSchemas.js';
import { COMMANDS } from './commands.js';
import { RECORD_KINDS } from './recordKinds.js';

const kindSchema = z.enum(Object.keys(RECORD_KINDS));

/** The envelope of a change. Its kind or command validates the patch or payload. */
export const changeSchema = z.discriminatedUnion('type', [
  z.object({
    id: idSchema,
    type: z.literal('edit'),
    kind: kindSchema,
    recordId: idSchema,
    updatedAt: timestampSchema,
    create: z.boolean().optional(),
    patch: z.unknown(),
  }),
  z.object({
    id: idSchema,
    type: z.enum(Object.keys(COMMANDS)),
    updatedAt: timestampSchema,
    payload: z.unknown(),
  }),
  z.object({
    id: idSchema,
    type: z.literal('restore'),
    // Parsing moves these keys to the front. The seal covers their order, which is a record's own.
    record: z.looseObject({ kind: kindSchema, id: idSchema, seal: z.string() }),
  }),
]);
