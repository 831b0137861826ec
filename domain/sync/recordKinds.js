import { customerKind } from '../customers/customerKind.js';
import { estimateKind } from '../estimates/estimateKind.js';
import { invoiceExportKind } from '../invoices/invoiceExportKind.js';
import { invoiceKind } from '../invoices/invoiceKind.js';
import { payEntryKind, payPlanKind, paySplitKind } from '../pay/payKinds.js';
import { riCatalogItemKind } from '../settings/riCatalogItemKind.js';
import { settingsKind } from '../settings/settingsKind.js';
import { vinDigestKind } from '../vinDigests/vinDigests.js';
import { isInAudience, TEAM_AUDIENCE } from './audience.js';
import { ChangeRefusedError } from './ChangeRefusedError.js';
import { applyPatch } from './patch.js';

const serverWrittenKind = { resident: true, getAudience: () => TEAM_AUDIENCE };

/**
 * Every kind of record that sync carries. A kind declares:
 * - `label`: its name in messages.
 * - `getAudience(record)`: who receives it.
 * - `resident` (phones keep all of them in memory), or else `toIndexRow(record)`.
 * - `editSchema` and `resolvePatch({actor, record, patch, change, now})`, if edits may write it.
 *   `resolvePatch` throws ChangeRefusedError or returns the patch to apply.
 * - `createSchema`, if creation has required fields. Without it, the first edit creates the record.
 * - `listDependencies(record)` and `deriveFields(record, getRecord)`, if it has derived fields.
 *   A dependency must be immutable, since the server caches it.
 * - `isRestorable: false`, if a phone's copy must not replace the server's after a restore.
 */
export const RECORD_KINDS = {
  settings: settingsKind,
  member: { ...serverWrittenKind, label: 'member', isRestorable: false },
  priceList: { ...serverWrittenKind, label: 'price list' },
  priceListVersion: { ...serverWrittenKind, label: 'price list' },
  riCatalogItem: riCatalogItemKind,
  customer: customerKind,
  payPlan: payPlanKind,
  estimate: estimateKind,
  invoice: invoiceKind,
  payEntry: payEntryKind,
  paySplit: paySplitKind,
  vinDigest: vinDigestKind,
  invoiceExport: invoiceExportKind,
};

export function getRecordKey(kind, id) {
  return `${kind}/${id}`;
}

export function canSeeRecord(actor, record) {
  return isInAudience(actor, RECORD_KINDS[record.kind].getAudience(record));
}

/** A record outside the actor's audience gets the same error as one that does not exist. */
export function createNotFoundError(kind) {
  return new ChangeRefusedError(
    'not_found',
    `This ${RECORD_KINDS[kind].label} was not found, or now belongs to someone else`,
  );
}

/** @param {(kind: string, id: string) => object | undefined} getRecord Reads resident records. */
export function deriveFields(record, getRecord) {
  const derivedFields = RECORD_KINDS[record.kind].deriveFields?.(record, getRecord);
  return derivedFields ? applyPatch(record, derivedFields) : record;
}
