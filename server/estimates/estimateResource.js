import {
  EMPTY_PANEL,
  panelFieldSchemas,
  panelKeySchema,
} from '@dentwright/domain/estimates/collectionSchemas.js';
import {
  estimateFieldSchemas,
  REQUIRED_ESTIMATE_FIELDS,
} from '@dentwright/domain/estimates/estimateSchemas.js';
import { STATUSES } from '@dentwright/domain/estimates/status.js';
import { PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { timestampSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { formatPanelEntryId } from './panelEntryId.js';

/** The value of each optional field while it is absent, and after a PUT that leaves it out. */
export const EMPTY_ESTIMATE_FIELDS = {
  customerId: null,
  customerPhone: null,
  color: '',
  vin: null,
  plate: null,
  notes: '',
  stockNumber: null,
  roNumber: null,
  poNumber: null,
  odometer: null,
  declined: false,
  adjustmentPct: 0,
  adjustmentCents: 0,
  insurerName: null,
  claimNumber: null,
  lossDate: null,
  adjusterName: null,
  adjusterContact: null,
  deductibleCents: null,
  insurerEstimateCents: null,
};

const computedEstimateShape = {
  id: z.string(),
  orgId: z.string(),
  authorId: z.string(),
  number: z.string(),
  total: z.int().describe('Cents, before tax'),
  unpricedCount: z.int().describe('Panels that need a price and are missing from the total'),
  createdAt: z.string(),
};

const computedPanelShape = {
  id: z.string(),
  estimateId: z.string(),
  panelKey: panelKeySchema,
  subtotal: z.int(),
};

export const panelResourceSchema = z.object({ ...computedPanelShape, ...panelFieldSchemas });

const detailShape = {
  panels: z.array(panelResourceSchema),
  lines: z.array(
    z.object({
      key: z.string(),
      panelKey: z.string().nullable(),
      label: z.string(),
      cents: z.int().nullable(),
    }),
  ),
  taxCents: z.int(),
};

const statusSchema = z.enum(STATUSES);

export const estimateResourceSchema = z.object({
  ...computedEstimateShape,
  ...estimateFieldSchemas,
  status: statusSchema,
  updatedAt: z.string(),
});

export const estimateDetailSchema = estimateResourceSchema.extend(detailShape);

/** A client may send back what it read, so computed fields are accepted and ignored. */
function createBodySchema(writableShape, computedShape) {
  const ignoredShape = Object.fromEntries(
    Object.keys(computedShape).map((name) => [name, z.unknown().describe('Ignored')]),
  );
  const updatedAt = timestampSchema.describe('When the edit was made. The default is now.');
  return z.strictObject({ ...ignoredShape, ...writableShape, updatedAt }).partial();
}

export const panelBodySchema = createBodySchema(panelFieldSchemas, computedPanelShape);

const panelListSchema = z
  .array(panelBodySchema.extend({ panelKey: panelKeySchema }))
  .max(PANEL_KEYS.length);

export const estimatePatchBodySchema = createBodySchema(
  { ...estimateFieldSchemas, status: statusSchema, panels: panelListSchema },
  { ...computedEstimateShape, ...detailShape },
);

export const estimatePutBodySchema = estimatePatchBodySchema.extend(
  z.object(estimateFieldSchemas).pick(REQUIRED_ESTIMATE_FIELDS).shape,
);

export function toEstimateResource(orgId, estimate) {
  return { ...EMPTY_ESTIMATE_FIELDS, taxRatePct: 0, deletedAt: null, ...estimate, orgId };
}

export function toEstimateDetail(orgId, estimate, prices) {
  const priced = priceEstimate(estimate, prices);
  const panels = PANEL_KEYS.filter((panelKey) => estimate.panels?.[panelKey]).map((panelKey) => ({
    ...EMPTY_PANEL,
    ...estimate.panels[panelKey],
    id: formatPanelEntryId(estimate.id, panelKey),
    estimateId: estimate.id,
    panelKey,
    subtotal: priced.panels[panelKey].subtotalCents,
  }));
  return {
    ...toEstimateResource(orgId, estimate),
    panels,
    lines: priced.lines,
    taxCents: priced.taxCents,
  };
}
