import { z } from 'zod';
import { formatCents } from '../money/formatMoney.js';
import {
  createRequiredNameSchema,
  dateSchema,
  idSchema,
  nameSchema,
  termsDaysSchema,
} from '../validation/fieldSchemas.js';
import {
  paymentCentsSchema,
  recordPaymentCommand,
  writeOffBalanceCommand,
} from './paymentCommands.js';

const PO_REQUIRED_MESSAGE = 'Enter the PO number';

const reasonSchema = writeOffBalanceCommand.payloadSchema.shape.reason;

function createBoundedCentsSchema(maxCents) {
  return paymentCentsSchema.max(maxCents, `Enter ${formatCents(maxCents)} or less`);
}

export function createInvoiceFormSchema({ isPoRequired }) {
  return z.object({
    termsDays: termsDaysSchema,
    poNumber: isPoRequired ? createRequiredNameSchema(PO_REQUIRED_MESSAGE) : nameSchema.trim(),
  });
}

export const voidFormSchema = z.object({ reason: nameSchema.trim() });

export const reversalFormSchema = z.object({ reason: reasonSchema });

export function createPaymentFormSchema(today) {
  return z.object({
    invoiceIds: z.array(idSchema).min(1, 'Choose at least one invoice'),
    cents: paymentCentsSchema,
    centsByInvoiceId: z.record(idSchema, paymentCentsSchema),
    method: recordPaymentCommand.payloadSchema.shape.method,
    reference: nameSchema.trim(),
    date: dateSchema.refine((date) => date <= today, 'Enter today or an earlier date'),
  });
}

export function createWriteOffFormSchema(owedCents) {
  return z.object({ cents: createBoundedCentsSchema(owedCents), reason: reasonSchema });
}

export function createCreditFormSchema(creditCents) {
  return z.object({ toInvoiceId: idSchema, cents: createBoundedCentsSchema(creditCents) });
}
