import { z } from 'zod';
import { BODY_STYLES } from '../panels/panels.js';
import {
  centsSchema,
  createDecimalSchema,
  createIntegerSchema,
  createPatchSchema,
  createRequiredNameSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';
import { MAX_PRICE_CENTS, MIN_VEHICLE_YEAR } from '../validation/limits.js';
import { isWellFormedVin, normalizeVin } from '../vin/vin.js';
import { collectionSchemas } from './collectionSchemas.js';
import { WORK_TYPES } from './workTypes.js';

export const documentNumberSchema = z.string().regex(/^[A-Z]{1,8}-\d{1,9}$/, 'Not a valid number');

const vinSchema = z
  .string('Enter the VIN as text')
  .overwrite(normalizeVin)
  .refine((vin) => vin === '' || isWellFormedVin(vin), 'A VIN is 17 characters with no I, O or Q');

// Building a schema costs far more than using it, and every new estimate needs this one.
const yearSchemasByMaxYear = {};

/** @param {number} now Epoch milliseconds. */
export function createYearSchema(now) {
  const maxYear = new Date(now).getUTCFullYear() + 1;
  const message = `Enter a year from ${MIN_VEHICLE_YEAR} to ${maxYear}`;
  yearSchemasByMaxYear[maxYear] ??= createIntegerSchema(MIN_VEHICLE_YEAR, maxYear, message);
  return yearSchemasByMaxYear[maxYear];
}

/** The schema of each field that an edit may set, for forms and the server alike. */
export const estimateFieldSchemas = {
  workType: z.enum(WORK_TYPES, 'Choose route, wholesale, retail or hail'),
  priceListId: idSchema.nullable(),
  priceListVersionId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  customerName: createRequiredNameSchema("Enter the customer's name"),
  customerPhone: nameSchema.nullable(),
  // The upper limit depends on the date, so resolveEstimatePatch checks it with createYearSchema.
  year: z.int('Enter the year in four digits'),
  make: createRequiredNameSchema('Enter the make'),
  model: createRequiredNameSchema('Enter the model'),
  color: nameSchema,
  vin: vinSchema.nullable(),
  plate: nameSchema.nullable(),
  bodyStyle: z.enum(BODY_STYLES, 'Choose sedan, SUV, pickup or van'),
  notes: noteSchema,
  stockNumber: nameSchema.nullable(),
  roNumber: nameSchema.nullable(),
  poNumber: nameSchema.nullable(),
  odometer: nameSchema.nullable(),
  declined: z.boolean(),
  adjustmentPct: createDecimalSchema(-100, 100, 'Enter a percent from -100 to 100'),
  adjustmentCents: createIntegerSchema(
    -MAX_PRICE_CENTS,
    MAX_PRICE_CENTS,
    'Enter an amount up to $1,000,000.00',
  ),
  taxRatePct: z
    .number('Enter a tax rate from 0 to 100')
    .min(0, 'Enter a tax rate from 0 to 100')
    .max(100, 'Enter a tax rate from 0 to 100')
    // Rates such as 8.875 are in use.
    .refine((rate) => Math.round(rate * 10_000) / 10_000 === rate, 'Use four decimals at most'),
  insurerName: nameSchema.nullable(),
  claimNumber: nameSchema.nullable(),
  lossDate: dateSchema.nullable(),
  adjusterName: nameSchema.nullable(),
  adjusterContact: nameSchema.nullable(),
  deductibleCents: centsSchema.nullable(),
  insurerEstimateCents: centsSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
};

export const estimateEditSchema = createPatchSchema({
  ...estimateFieldSchemas,
  ...collectionSchemas,
});

export const REQUIRED_ESTIMATE_FIELDS = {
  workType: true,
  customerName: true,
  year: true,
  make: true,
  model: true,
  bodyStyle: true,
};

export const estimateCreateSchema = estimateEditSchema.extend({
  ...z.object(estimateFieldSchemas).pick(REQUIRED_ESTIMATE_FIELDS).shape,
  number: documentNumberSchema,
});
