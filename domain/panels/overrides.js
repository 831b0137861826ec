import { z } from 'zod';
import { createInvalidInputError } from '../sync/ChangeRefusedError.js';
import { centsSchema, createRequiredNameSchema } from '../validation/fieldSchemas.js';

const REASON_REQUIRED_MESSAGE = 'Enter a reason for this price';

export const overrideFormSchema = z.object({
  overrideCents: centsSchema,
  overrideReason: createRequiredNameSchema(REASON_REQUIRED_MESSAGE),
});

export const OVERRIDE_FIELDS = Object.keys(overrideFormSchema.shape);

/**
 * A patch that names an override field must give a reason or remove the override. The stored panel
 * plays no part, so another phone's edit cannot get this one refused.
 */
export function assertOverridesHaveReasons(panelsPatch) {
  for (const [panelKey, { overrideCents, overrideReason }] of Object.entries(panelsPatch)) {
    if (overrideCents === undefined && overrideReason === undefined) continue;
    if (overrideCents === null || overrideReason?.trim()) continue;
    throw createInvalidInputError({
      [`panels.${panelKey}.overrideReason`]: REASON_REQUIRED_MESSAGE,
    });
  }
}
