import { z } from 'zod';
import { formatCents } from '../money/formatMoney.js';
import { centsSchema, percentSchema } from '../validation/fieldSchemas.js';

// A decimal keypad has no minus key, so the form takes a direction and an unsigned value.
const directionSchema = z.enum(['discount', 'addOn']);

export function createAdjustmentFormSchema(subtotalCents) {
  const limitMessage = `Enter an amount up to the subtotal, ${formatCents(subtotalCents)}`;
  return z.discriminatedUnion('unit', [
    z.object({
      unit: z.literal('percent'),
      direction: directionSchema,
      pct: percentSchema.nullable(),
    }),
    z.object({
      unit: z.literal('amount'),
      direction: directionSchema,
      cents: centsSchema.max(subtotalCents, limitMessage).nullable(),
    }),
  ]);
}

export function getAdjustmentFormValues({ adjustmentPct = 0, adjustmentCents = 0 }) {
  return {
    direction: adjustmentPct > 0 || adjustmentCents > 0 ? 'addOn' : 'discount',
    unit: adjustmentCents === 0 ? 'percent' : 'amount',
    pct: Math.abs(adjustmentPct) || null,
    cents: Math.abs(adjustmentCents) || null,
  };
}

/** Takes the schema's output, which holds only the value of the chosen unit. */
export function buildAdjustmentPatch({ direction, pct, cents }) {
  const sign = direction === 'discount' ? -1 : 1;
  return { adjustmentPct: pct ? sign * pct : 0, adjustmentCents: cents ? sign * cents : 0 };
}
