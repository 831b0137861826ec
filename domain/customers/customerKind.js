import { z } from 'zod';
import { assertOwner, isOwner, TEAM_AUDIENCE } from '../sync/audience.js';
import {
  addressSchema,
  createPatchSchema,
  createRequiredNameSchema,
  idSchema,
  nameSchema,
  optionalEmailSchema,
  termsDaysSchema,
} from '../validation/fieldSchemas.js';

export const customerFieldSchemas = {
  name: createRequiredNameSchema("Enter the customer's name"),
  contactName: nameSchema,
  phone: nameSchema,
  email: optionalEmailSchema,
  billingAddress: addressSchema,
  termsDays: termsDaysSchema,
  priceListId: idSchema.nullable(),
  taxExempt: z.boolean(),
  needsPo: z.boolean(),
  shared: z.boolean(),
  archived: z.boolean(),
};

const editSchema = createPatchSchema(customerFieldSchemas);

function resolveCustomerPatch({ actor, record, patch }) {
  if (record?.shared || patch.shared) assertOwner(actor, 'change a customer that the team shares');
  return record ? patch : { shared: isOwner(actor), ...patch };
}

export const customerKind = {
  label: 'customer',
  resident: true,
  getAudience: (customer) => (customer.shared ? TEAM_AUDIENCE : customer.authorId),
  createSchema: editSchema.extend({ name: customerFieldSchemas.name }),
  editSchema,
  resolvePatch: resolveCustomerPatch,
};
