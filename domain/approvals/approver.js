import { z } from 'zod';
import { createRequiredNameSchema } from '../validation/fieldSchemas.js';

export const PARTY_OPTIONS = [
  { value: 'customer', label: 'Customer' },
  { value: 'insurer', label: 'Insurer' },
];

/** The person who signs, or who answers through a link. */
export const approverSchema = z.object({
  party: z.enum(
    PARTY_OPTIONS.map(({ value }) => value),
    'Choose customer or insurer',
  ),
  approverName: createRequiredNameSchema('Enter your name'),
});
