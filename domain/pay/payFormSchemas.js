import { z } from 'zod';
import { percentSchema } from '../validation/fieldSchemas.js';
import { correctPayCommand } from './correctPay.js';
import { paySharesSchema } from './payKinds.js';

export const payRateFormSchema = z.object({ pct: percentSchema });

export const paySplitFormSchema = z.object({
  shares: paySharesSchema,
  hostCutPct: percentSchema.nullable(),
});

export const payCorrectionFormSchema = correctPayCommand.payloadSchema.pick({
  shareCents: true,
  reason: true,
});
