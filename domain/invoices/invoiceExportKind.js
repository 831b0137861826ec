import { z } from 'zod';
import { createOwnerPatchResolver, OWNER_AUDIENCE } from '../sync/audience.js';
import { pickFields } from '../sync/pickFields.js';
import { idSchema } from '../validation/fieldSchemas.js';

export const MAX_EXPORT_RECORD_KEYS = 1_000;

/** Remembers what an accounting export held, so that the next one can leave it out. */
export const invoiceExportKind = {
  label: 'export',
  getAudience: () => OWNER_AUDIENCE,
  toIndexRow: (record) => pickFields(record, ['id', 'createdAt', 'format', 'exportedKeys']),
  createSchema: z.strictObject({
    format: z.enum(['quickbooks', 'xero', 'payments']),
    exportedKeys: z.array(idSchema).max(MAX_EXPORT_RECORD_KEYS),
  }),
  editSchema: z.never(),
  resolvePatch: createOwnerPatchResolver('export invoices'),
};
