import { z } from 'zod';
import { riCatalogItemFieldSchemas } from '../settings/riCatalogItemKind.js';
import { centsSchema, createDecimalSchema, hoursSchema } from '../validation/fieldSchemas.js';
import { findOverlappingBracket, formatBracket } from './countBrackets.js';
import { LIST_TYPE_LABELS } from './priceLists.js';
import { countBracketSchema, inchBracketSchema, priceNameSchema } from './pricesSchema.js';

export const listNameFormSchema = z.object({ name: priceNameSchema });

export const newListFormSchema = listNameFormSchema.extend({
  listType: z.enum(Object.keys(LIST_TYPE_LABELS), 'Choose a kind'),
});

export const raiseFormSchema = z.object({
  pct: createDecimalSchema(0.01, 100, 'Enter a percent above 0 and up to 100'),
  roundToDollar: z.boolean(),
});

export function createBracketFormSchema(otherBrackets) {
  return countBracketSchema.superRefine((bracket, context) => {
    const addIssue = (field, message) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const overlapping = findOverlappingBracket(otherBrackets, bracket);
    if (bracket.max !== null && bracket.max < bracket.min) {
      addIssue('max', `Enter ${bracket.min} or more`);
    } else if (overlapping) {
      const field = overlapping.min <= bracket.min ? 'min' : 'max';
      addIssue(field, `This overlaps the ${formatBracket(overlapping)} bracket`);
    }
  });
}

export function createLengthFormSchema(otherBrackets) {
  const isUnused = (inches) => otherBrackets.every(({ maxInches }) => maxInches !== inches);
  return z.object({
    maxInches: inchBracketSchema.shape.maxInches.refine(isUnused, 'This length is already listed'),
  });
}

/** `ruleSchema` is markupSchema or chargeSchema. */
export function createRuleFormSchema(ruleSchema, otherRules) {
  const isUnused = (name) =>
    otherRules.every((rule) => rule.name.toLowerCase() !== name.toLowerCase());
  return ruleSchema
    .omit({ key: true })
    .extend({ name: priceNameSchema.refine(isUnused, 'This name is already listed') });
}

const riItemFields = {
  name: riCatalogItemFieldSchemas.name,
  panelKeys: riCatalogItemFieldSchemas.panelKeys.min(1, 'Choose at least one panel'),
  shared: riCatalogItemFieldSchemas.shared,
};

export const riItemFormSchema = z.discriminatedUnion('basis', [
  z.object({ basis: z.literal('hours'), hours: hoursSchema, ...riItemFields }),
  z.object({ basis: z.literal('flat'), flatCents: centsSchema, ...riItemFields }),
]);
