import { z } from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_LABOR_HOURS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE_CENTS,
  MAX_TERMS_DAYS,
} from './limits.js';

// Date formatting and arithmetic assume that a year has four digits without a leading zero.
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';

const DATE_MESSAGE = 'Enter a valid date';
const TIMESTAMP_MESSAGE = 'Enter a UTC time such as 2027-01-08T09:30:00Z';
export const UNSTORABLE_TEXT_MESSAGE = 'Remove the unreadable character';

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
export function isStorableText(text) {
  return !/[\0\uD800-\uDFFF]/u.test(text);
}

export function describeMaxLength(maxLength) {
  return `Use ${maxLength.toLocaleString('en-US')} characters or fewer`;
}

export function createTextSchema(maxLength, typeMessage = 'Enter text') {
  return z
    .string(typeMessage)
    .max(maxLength, describeMaxLength(maxLength))
    .refine(isStorableText, UNSTORABLE_TEXT_MESSAGE);
}

export function createRequiredNameSchema(message) {
  return createTextSchema(MAX_NAME_LENGTH, message).trim().min(1, message);
}

export function createIntegerSchema(min, max, message) {
  return z.int(message).min(min, message).max(max, message);
}

/** A number with at most two decimals, which integer arithmetic can scale by 100 exactly. */
export function createDecimalSchema(min, max, message) {
  return z
    .number(message)
    .min(min, message)
    .max(max, message)
    .refine((value) => Math.round(value * 100) / 100 === value, 'Use two decimals at most');
}

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w:.-]{0,119}$/, 'Not a valid id');
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const dateSchema = z.iso
  .date(DATE_MESSAGE)
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, DATE_MESSAGE);
export const timestampSchema = z.iso
  .datetime(TIMESTAMP_MESSAGE)
  .refine((timestamp) => timestamp >= MIN_DATE, TIMESTAMP_MESSAGE);
export const percentSchema = createDecimalSchema(0, 100, 'Enter a percent from 0 to 100');

export const centsSchema = createIntegerSchema(
  0,
  MAX_PRICE_CENTS,
  'Enter an amount from $0.00 to $1,000,000.00',
);

export const hoursSchema = createDecimalSchema(
  0,
  MAX_LABOR_HOURS,
  `Enter hours from 0 to ${MAX_LABOR_HOURS}`,
);

export const termsDaysSchema = createIntegerSchema(
  0,
  MAX_TERMS_DAYS,
  `Enter days from 0 to ${MAX_TERMS_DAYS}`,
);

export const optionalEmailSchema = nameSchema.refine(
  (text) => text === '' || z.email().safeParse(text).success,
  'Enter a valid e-mail address',
);

/** A patch may leave out any field, but an unknown field is an error rather than a silent loss. */
export function createPatchSchema(shape) {
  return z.strictObject(shape).partial();
}
