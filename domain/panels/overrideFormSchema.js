import { z } from 'zod';
import { centsSchema, createRequiredNameSchema } from '../validation/fieldSchemas.js';

export const overrideFormSchema = z.object({
  overrideCents: centsSchema,
  overrideReason: createRequiredNameSchema('Enter a reason for this price'),
});
