import { z } from 'zod';
import { DENT_SIZES } from '../panels/panels.js';
import {
  centsSchema,
  createDecimalSchema,
  createIntegerSchema,
  createRequiredNameSchema,
  percentSchema,
} from '../validation/fieldSchemas.js';
import { MAX_DENT_COUNT, MAX_DENT_LENGTH_INCHES } from '../validation/limits.js';
import { MATRIX_BRACKETS, MATRIX_SIZES } from './matrixBrackets.js';
import { PANEL_GROUP_KEYS } from './panelGroups.js';
import { ALUMINUM_MARKUP_KEY } from './standardMarkups.js';

export const STACKING_MODES = ['highest', 'added', 'compounded'];
export const MAX_MARKUP_PCT = 200;
export const MAX_MARKUP_CAP_PCT = 1000;
export const MAX_RULES = 20;
export const MAX_BRACKETS = 40;

export const markupPctSchema = createDecimalSchema(
  0,
  MAX_MARKUP_PCT,
  `Enter a percent from 0 to ${MAX_MARKUP_PCT}`,
);
export const priceNameSchema = createRequiredNameSchema('Enter a name');

/** Null is an off-matrix cell: damage in it needs a price. */
const cellSchema = centsSchema.nullable();
const countSchema = createIntegerSchema(
  1,
  MAX_DENT_COUNT,
  `Enter a count from 1 to ${MAX_DENT_COUNT}`,
);
const ruleKeySchema = z.string().regex(/^[a-z0-9][a-z0-9_]{0,39}$/);

export const markupSchema = z.object({
  key: ruleKeySchema,
  name: priceNameSchema,
  pct: markupPctSchema,
});

export const chargeSchema = z.object({
  key: ruleKeySchema,
  name: priceNameSchema,
  cents: centsSchema,
  vehicleCapCents: centsSchema.nullable(),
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
  maxInches: createDecimalSchema(
    0.25,
    MAX_DENT_LENGTH_INCHES,
    `Enter a length from 0.25 to ${MAX_DENT_LENGTH_INCHES} inches`,
  ),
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
    z.object({ mode: z.literal('percent'), pct: percentSchema }),
    z.object({ mode: z.literal('amount'), cents: centsSchema }),
  ]),
});

export const countBracketSchema = z.object({ min: countSchema, max: countSchema.nullable() });

const hailTableSchema = z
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
  oversizeCents: centsSchema,
  markUpOversize: z.boolean(),
  markups: createRuleListSchema(markupSchema).refine(
    (markups) => markups.some((markup) => markup.key === ALUMINUM_MARKUP_KEY),
    { message: 'The aluminum markup is required' },
  ),
  stacking: z.enum(STACKING_MODES),
  markupCapPct: createDecimalSchema(
    0,
    MAX_MARKUP_CAP_PCT,
    `Enter a percent from 0 to ${MAX_MARKUP_CAP_PCT}`,
  ).nullable(),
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
    hailTables: z.object(
      Object.fromEntries(PANEL_GROUP_KEYS.map((key) => [key, hailTableSchema.default([])])),
    ),
    ...commonFields,
  }),
  z.object({ listType: z.literal('byInch'), inchRates: inchRatesSchema, ...commonFields }),
  z.object({
    listType: z.literal('flat'),
    flatRate: z.object({ per: z.enum(['car', 'panel']), cents: centsSchema }),
    ...commonFields,
  }),
]);
