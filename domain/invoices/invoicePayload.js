import { z } from 'zod';
import { buildApprovalPayload, getLatestApproval } from '../approvals/approvals.js';
import { approvalPayloadSchema } from '../approvals/approveEstimate.js';
import { customerFieldSchemas } from '../customers/customerKind.js';
import { documentNumberSchema, estimateCreateSchema } from '../estimates/estimateSchemas.js';
import { businessFieldSchemas } from '../settings/settingsKind.js';
import { pickFields } from '../sync/pickFields.js';
import {
  createPatchSchema,
  dateSchema,
  idSchema,
  nameSchema,
  termsDaysSchema,
} from '../validation/fieldSchemas.js';
import { MAX_INVOICE_VEHICLES, MAX_PRICE_CENTS } from '../validation/limits.js';
import { listActiveBillings } from './billings.js';

const VEHICLE_FIELDS = [
  'year',
  'make',
  'model',
  'color',
  'bodyStyle',
  'vin',
  'plate',
  'stockNumber',
  'roNumber',
  'poNumber',
  'odometer',
  'insurerName',
  'claimNumber',
  'deductibleCents',
];
const CUSTOMER_FIELDS = ['name', 'contactName', 'phone', 'email', 'billingAddress', 'needsPo'];

// Far above any real total, and low enough that a sum of invoices stays a safe integer.
const totalCentsSchema = z
  .int()
  .min(0)
  .max(1000 * MAX_PRICE_CENTS);

const approvedTotalSchema = z.strictObject({
  totalCents: totalCentsSchema,
  taxCents: totalCentsSchema,
  taxRatePct: estimateCreateSchema.shape.taxRatePct,
});

const invoiceVehicleSchema = z
  .strictObject({
    estimateId: idSchema,
    details: z.strictObject(pickFields(estimateCreateSchema.shape, VEHICLE_FIELDS)),
    /** The invoices that billed this estimate when the person issued this one. */
    billedInvoiceIds: z.array(idSchema).max(100),
    approvalId: idSchema.optional(),
    /** What `approvalId` came to. It is read only if the server refused that approval. */
    approvedTotal: approvedTotalSchema.optional(),
    approval: approvalPayloadSchema.optional(),
  })
  .refine(
    ({ estimateId, approvalId, approval }) =>
      approval ? !approvalId && approval.estimateId === estimateId : approvalId,
    'Give either approvalId or an approval of the same estimate',
  );

export const invoicePayloadSchema = z.strictObject({
  invoiceId: idSchema.max(64),
  number: documentNumberSchema,
  issueDate: dateSchema,
  termsDays: termsDaysSchema,
  poNumber: nameSchema,
  reissueOfId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  customer: createPatchSchema(pickFields(customerFieldSchemas, CUSTOMER_FIELDS)).required({
    name: true,
  }),
  business: createPatchSchema(businessFieldSchemas),
  vehicles: z
    .array(invoiceVehicleSchema)
    .min(1, 'Choose at least one vehicle')
    .max(MAX_INVOICE_VEHICLES, `An invoice holds up to ${MAX_INVOICE_VEHICLES} vehicles`)
    .refine(
      (vehicles) => new Set(vehicles.map(({ estimateId }) => estimateId)).size === vehicles.length,
      'A vehicle can be on an invoice only once',
    ),
});

function buildApprovalReference({ id, inputs: { taxRatePct }, priced: { totalCents, taxCents } }) {
  return { approvalId: id, approvedTotal: { totalCents, taxCents, taxRatePct: taxRatePct ?? 0 } };
}

function buildVehiclePayload(estimate, billsCurrentPrice) {
  const approval = billsCurrentPrice ? undefined : getLatestApproval(estimate);
  return {
    estimateId: estimate.id,
    details: pickFields(estimate, VEHICLE_FIELDS),
    billedInvoiceIds: listActiveBillings(estimate).map(({ id }) => id),
    ...(approval ? buildApprovalReference(approval) : { approval: buildApprovalPayload(estimate) }),
  };
}

/**
 * Builds the payload of `issueInvoice`. Each estimate is billed at its latest approval, less what
 * other invoices already bill. Drafts are approved with the invoice.
 *
 * @param {string[]} [parameters.currentPriceEstimateIds] Estimates whose unapproved supplement is
 *   approved and billed too.
 * @param {object} [parameters.customer] The saved customer. Without one, the first estimate's
 *   customer name and phone are printed.
 * @param {string} [parameters.reissueOfId] The void invoice that this one replaces.
 */
export function buildInvoicePayload({
  invoiceId,
  number,
  issueDate,
  estimates,
  settings,
  customer,
  termsDays = customer?.termsDays ?? 0,
  poNumber = '',
  reissueOfId = null,
  currentPriceEstimateIds = [],
}) {
  const [{ customerId, customerName, customerPhone }] = estimates;
  return {
    invoiceId,
    number,
    issueDate,
    termsDays,
    poNumber,
    reissueOfId,
    customerId: customer?.id ?? customerId ?? null,
    customer: pickFields(customer ?? { name: customerName, phone: customerPhone }, CUSTOMER_FIELDS),
    business: pickFields(settings, Object.keys(businessFieldSchemas)),
    vehicles: estimates.map((estimate) =>
      buildVehiclePayload(estimate, currentPriceEstimateIds.includes(estimate.id)),
    ),
  };
}
