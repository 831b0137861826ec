import { z } from 'zod';
import { DENT_SIZES, PANEL_KEYS } from '../panels/panels.js';
import {
  centsSchema,
  createDecimalSchema,
  createIntegerSchema,
  createPatchSchema,
  hoursSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';
import { MAX_DENT_COUNT, MAX_DENT_LENGTH_INCHES } from '../validation/limits.js';

export const panelKeySchema = z.enum(PANEL_KEYS, 'Not a known panel');

const dentCountSchema = createIntegerSchema(
  0,
  MAX_DENT_COUNT,
  `Enter a count from 0 to ${MAX_DENT_COUNT}`,
);

const dentLengthSchema = createDecimalSchema(
  0.01,
  MAX_DENT_LENGTH_INCHES,
  `Enter a length above 0 and up to ${MAX_DENT_LENGTH_INCHES} inches`,
);

export const panelFieldSchemas = {
  dime: dentCountSchema,
  nickel: dentCountSchema,
  quarter: dentCountSchema,
  half: dentCountSchema,
  hailCount: dentCountSchema,
  hailSize: z.enum(DENT_SIZES).nullable(),
  aluminum: z.boolean(),
  oversize: dentCountSchema,
  riCents: centsSchema,
  notRepairable: z.boolean(),
  chargeRemoved: z.boolean(),
  overrideCents: centsSchema.nullable(),
  overrideReason: nameSchema,
  leftOut: z.boolean(),
  note: noteSchema,
};

/** The value that each panel field has while it is absent. */
export const EMPTY_PANEL = {
  dime: 0,
  nickel: 0,
  quarter: 0,
  half: 0,
  hailCount: 0,
  hailSize: null,
  aluminum: false,
  oversize: 0,
  riCents: 0,
  notRepairable: false,
  chargeRemoved: false,
  overrideCents: null,
  overrideReason: '',
  leftOut: false,
  note: '',
};

function createCollectionSchema(itemShape) {
  return z.record(idSchema, createPatchSchema({ ...itemShape, removed: z.boolean() }));
}

// Every tap parses this one, and a whole estimate would take too long to compile on a phone.
const panelPatchSchema = z.lazy(() => z.compile(createPatchSchema(panelFieldSchemas)));

/** The schema of each collection that an edit may write. */
export const collectionSchemas = {
  panels: z.partialRecord(panelKeySchema, panelPatchSchema),
  markups: createCollectionSchema({ panelKey: panelKeySchema, markupKey: idSchema }),
  charges: createCollectionSchema({ panelKey: panelKeySchema, chargeKey: idSchema }),
  dents: createCollectionSchema({
    panelKey: panelKeySchema,
    lengthInches: dentLengthSchema,
    crease: z.boolean(),
    addedAt: timestampSchema,
  }),
  riItems: createCollectionSchema({
    panelKey: panelKeySchema.nullable(),
    catalogItemId: idSchema,
    name: nameSchema,
    hours: hoursSchema.nullable(),
    rateCents: centsSchema.nullable(),
    flatCents: centsSchema.nullable(),
    shared: z.boolean(),
  }),
  lines: createCollectionSchema({
    description: nameSchema,
    cents: centsSchema,
    addedAt: timestampSchema,
  }),
  photos: createCollectionSchema({
    panelKey: panelKeySchema.nullable(),
    subject: idSchema.nullable(),
    takenAt: timestampSchema,
  }),
  dismissedHints: createCollectionSchema({}),
};
