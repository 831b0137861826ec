import { z } from 'zod';
import { formatCents } from '../money/formatMoney.js';
import { MAX_PRICE_CENTS } from '../money/moneyLimits.js';
import { DENT_SIZES } from '../panels/panels.js';
import { MAX_BRACKET_COUNT } from './countBrackets.js';
import { MATRIX_BRACKETS, MATRIX_SIZES } from './matrixBrackets.js';
import { PANEL_GROUP_KEYS } from './panelGroups.js';
import { ALUMINUM_MARKUP_KEY } from './standardMarkups.js';

export const STACKING_MODES = ['highest', 'added', 'compounded'];
export const MAX_MARKUP_PCT = 200;
export const MAX_MARKUP_CAP_PCT = 1000;
export const MAX_RULES = 20;
export const MAX_BRACKETS = 40;
export const MAX_BRACKET_INCHES = 120;

const createDecimalSchema = (min, max) => {
  const message = `Enter a number from ${min} to ${max}`;
  return z
    .number(message)
    .min(min, message)
    .max(max, message)
    .multipleOf(0.01, 'Use at most 2 decimals');
};

const AMOUNT_MESSAGE = `Enter an amount from $0.00 to ${formatCents(MAX_PRICE_CENTS)}`;
const COUNT_MESSAGE = `Enter a count from 1 to ${MAX_BRACKET_COUNT}`;

export const priceCentsSchema = z
  .int(AMOUNT_MESSAGE)
  .min(0, AMOUNT_MESSAGE)
  .max(MAX_PRICE_CENTS, AMOUNT_MESSAGE);
export const markupPctSchema = createDecimalSchema(0, MAX_MARKUP_PCT);
export const priceNameSchema = z
  .string('Enter a name')
  .trim()
  .min(1, 'Enter a name')
  .max(200, 'Use 200 characters or fewer')
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use letters, numbers and punctuation only');

/** Null is an off-matrix cell: damage in it needs a price. */
const cellSchema = priceCentsSchema.nullable();
const countSchema = z
  .int(COUNT_MESSAGE)
  .min(1, COUNT_MESSAGE)
  .max(MAX_BRACKET_COUNT, COUNT_MESSAGE);
const ruleKeySchema = z.string().regex(/^[a-z0-9][a-z0-9_]{0,39}$/);

export const markupSchema = z.object({
  key: ruleKeySchema,
  name: priceNameSchema,
  pct: markupPctSchema,
});

export const chargeSchema = z.object({
  key: ruleKeySchema,
  name: priceNameSchema,
  cents: priceCentsSchema,
  vehicleCapCents: priceCentsSchema.nullable(),
  automatic: z.boolean(),
});

const createRuleListSchema = (ruleSchema) =>
  z
    .array(ruleSchema)
    .max(MAX_RULES, `A list holds ${MAX_RULES} at most`)
    .refine((rules) => new Set(rules.map((rule) => rule.key)).size === rules.length, {
      message: 'Each key must be unique',
    });

export const inchBracketSchema = z.object({
  maxInches: createDecimalSchema(0.25, MAX_BRACKET_INCHES),
  dentCents: cellSchema,
  creaseCents: cellSchema,
});

const inchRatesSchema = z.object({
  brackets: z
    .array(inchBracketSchema)
    .max(MAX_BRACKETS, `A list holds ${MAX_BRACKETS} lengths at most`)
    .refine((rows) => rows.slice(1).every((row, index) => row.maxInches > rows[index].maxInches), {
      message: 'Each length must be longer than the one before it',
    }),
  additionalDent: z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('percent'), pct: createDecimalSchema(0, 100) }),
    z.object({ mode: z.literal('amount'), cents: priceCentsSchema }),
  ]),
});

export const countBracketSchema = z.object({ min: countSchema, max: countSchema.nullable() });

export const hailTableSchema = z
  .array(
    countBracketSchema.extend(Object.fromEntries(DENT_SIZES.map((size) => [size, cellSchema]))),
  )
  .max(MAX_BRACKETS, `A panel holds ${MAX_BRACKETS} brackets at most`)
  .refine((rows) => rows.every(({ min, max }) => max === null || min <= max), {
    message: 'A bracket cannot end before it starts',
  })
  .refine((rows) => rows.slice(1).every((row, index) => row.min > (rows[index].max ?? Infinity)), {
    message: 'Brackets cannot overlap',
  });

const commonFields = {
  oversizeCents: priceCentsSchema,
  markUpOversize: z.boolean(),
  markups: createRuleListSchema(markupSchema).refine(
    (markups) => markups.some((markup) => markup.key === ALUMINUM_MARKUP_KEY),
    { message: 'The aluminum markup is required' },
  ),
  stacking: z.enum(STACKING_MODES),
  markupCapPct: createDecimalSchema(0, MAX_MARKUP_CAP_PCT).nullable(),
  charges: createRuleListSchema(chargeSchema),
};

/** The `prices` of a priceListVersion: everything that priceEstimate reads besides the estimate. */
export const pricesSchema = z.discriminatedUnion('listType', [
  z.object({
    listType: z.literal('matrix'),
    cells: z.record(z.enum(MATRIX_SIZES), z.array(cellSchema).length(MATRIX_BRACKETS.length)),
    inchRates: inchRatesSchema,
    ...commonFields,
  }),
  z.object({
    listType: z.literal('hailByPanel'),
    hailTables: z.partialRecord(z.enum(PANEL_GROUP_KEYS), hailTableSchema),
    ...commonFields,
  }),
  z.object({ listType: z.literal('byInch'), inchRates: inchRatesSchema, ...commonFields }),
  z.object({
    listType: z.literal('flat'),
    flatRate: z.object({ per: z.enum(['car', 'panel']), cents: priceCentsSchema }),
    ...commonFields,
  }),
]);
