import { z } from 'zod';
import { isTimeZone } from '../dates/businessDate.js';
import { estimateFieldSchemas } from '../estimates/estimateSchemas.js';
import { createOwnerPatchResolver, TEAM_AUDIENCE } from '../sync/audience.js';
import {
  addressSchema,
  centsSchema,
  createPatchSchema,
  createRequiredNameSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  optionalEmailSchema,
  percentSchema,
} from '../validation/fieldSchemas.js';
import { MAX_LOGO_DATA_URI_LENGTH, MAX_TERMS_LENGTH } from '../validation/limits.js';

/** Each organization has exactly one settings record, under this id. */
export const SETTINGS_ID = 'organization';
export const DEFAULT_TIME_ZONE = 'America/Chicago';

/** The business details that documents print, apart from the logo. */
export const businessFieldSchemas = {
  businessName: createRequiredNameSchema('Enter your business name'),
  address: addressSchema,
  phone: nameSchema,
  email: optionalEmailSchema,
  registrationNumber: nameSchema,
  terms: createTextSchema(MAX_TERMS_LENGTH),
};

export const settingsFieldSchemas = {
  ...businessFieldSchemas,
  logoDataUri: z
    .string()
    .max(MAX_LOGO_DATA_URI_LENGTH, 'Choose a logo under 300 KB')
    .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/]+=*$/, 'Choose a PNG or JPEG image')
    .nullable(),
  timeZone: nameSchema.refine(isTimeZone, 'Choose a time zone such as America/Chicago'),
  taxRatePct: estimateFieldSchemas.taxRatePct,
  hostCutPct: percentSchema,
  routePriceListId: idSchema.nullable(),
  wholesalePriceListId: idSchema.nullable(),
  retailPriceListId: idSchema.nullable(),
  hailPriceListId: idSchema.nullable(),
  riRateCents: centsSchema,
  xeroAccountCode: nameSchema,
  xeroTaxType: nameSchema,
};

export const settingsKind = {
  label: 'setting',
  resident: true,
  getAudience: () => TEAM_AUDIENCE,
  // The server creates the one record at registration.
  createSchema: z.never(),
  editSchema: createPatchSchema(settingsFieldSchemas),
  resolvePatch: createOwnerPatchResolver('change business settings'),
};
