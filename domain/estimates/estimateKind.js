import { findRemainderCents } from '../invoices/billings.js';
import { priceEstimate } from '../pricing/priceEstimate.js';
import { pickFields } from '../sync/pickFields.js';
import { estimateCreateSchema, estimateEditSchema } from './estimateSchemas.js';
import { resolveEstimatePatch } from './resolveEstimatePatch.js';

const INDEX_FIELDS = [
  'id',
  'number',
  'authorId',
  'createdAt',
  'deletedAt',
  'customerId',
  'customerName',
  'year',
  'make',
  'model',
  'color',
  'vin',
  'plate',
  'stockNumber',
  'roNumber',
  'poNumber',
  'claimNumber',
  'odometer',
  'workType',
  'status',
  'declined',
  'total',
  'unpricedCount',
];

function toIndexRow(estimate) {
  const row = pickFields(estimate, INDEX_FIELDS);
  const remainderCents = findRemainderCents(estimate);
  return remainderCents === null ? row : { ...row, remainderCents };
}

function deriveTotal(estimate, getRecord) {
  const version = getRecord('priceListVersion', estimate.priceListVersionId);
  const { totalCents, unpricedCount } = priceEstimate(estimate, version?.prices);
  return { total: totalCents, unpricedCount };
}

export const estimateKind = {
  label: 'estimate',
  getAudience: (estimate) => estimate.authorId,
  toIndexRow,
  createSchema: estimateCreateSchema,
  editSchema: estimateEditSchema,
  resolvePatch: resolveEstimatePatch,
  listDependencies: ({ priceListVersionId }) =>
    priceListVersionId ? [{ kind: 'priceListVersion', id: priceListVersionId }] : [],
  deriveFields: deriveTotal,
};
