import { z } from 'zod';
import { panelKeySchema } from '../estimates/collectionSchemas.js';
import { PANEL_KEYS } from '../panels/panels.js';
import { createOwnerPatchResolver, TEAM_AUDIENCE } from '../sync/audience.js';
import {
  centsSchema,
  createPatchSchema,
  createRequiredNameSchema,
  hoursSchema,
} from '../validation/fieldSchemas.js';

export const riCatalogItemFieldSchemas = {
  name: createRequiredNameSchema('Enter what is removed and installed'),
  panelKeys: z.array(panelKeySchema).max(PANEL_KEYS.length),
  hours: hoursSchema.nullable(),
  flatCents: centsSchema.nullable(),
  shared: z.boolean(),
  removed: z.boolean(),
};

const editSchema = createPatchSchema(riCatalogItemFieldSchemas);
const { name, panelKeys } = riCatalogItemFieldSchemas;

export const riCatalogItemKind = {
  label: 'R&I item',
  resident: true,
  getAudience: () => TEAM_AUDIENCE,
  createSchema: editSchema.extend({ name, panelKeys }),
  editSchema,
  resolvePatch: createOwnerPatchResolver('change the R&I catalog'),
};
