import { z } from 'zod';
import { createRequiredNameSchema } from '../validation/fieldSchemas.js';

export const PARTY_OPTIONS = [
  { value: 'customer', label: 'Customer' },
  { value: 'insurer', label: 'Insurer' },
];

export const partySchema = z.enum(
  PARTY_OPTIONS.map(({ value }) => value),
  'Choose customer or insurer',
);

/** The person who signs, or who answers through a link. */
export const approverSchema = z.object({
  party: partySchema,
  approverName: createRequiredNameSchema('Enter your name'),
});
