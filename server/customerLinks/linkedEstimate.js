import { createHash } from 'node:crypto';
import {
  getCurrentVersion,
  getVersionTerms,
} from '@dentwright/domain/approvals/estimateVersion.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import stringify from 'safe-stable-stringify';
import { ApiError } from '../errors/ApiError.js';

export const LINK_UNAVAILABLE_CODE = 'link_unavailable';

/** One answer for every cause, so that it reveals nothing about the estimate or the business. */
export function createLinkUnavailableError() {
  return new ApiError(404, LINK_UNAVAILABLE_CODE, 'This link is no longer available');
}

/**
 * Loads what a link shows. `versionHash` changes whenever what the reader would agree to does.
 *
 * @param {(kind: string, id: string) => Promise<object | undefined>} getRecord
 */
export async function loadLinkedEstimate(getRecord, estimateId) {
  const estimate = await getRecord('estimate', estimateId);
  if (!estimate || estimate.deletedAt) throw createLinkUnavailableError();

  const settings = await getRecord('settings', SETTINGS_ID);
  const priceListVersion =
    estimate.priceListVersionId &&
    (await getRecord('priceListVersion', estimate.priceListVersionId));
  const version = getCurrentVersion(estimate, priceEstimate(estimate, priceListVersion?.prices));
  const terms = getVersionTerms(version, settings);
  const versionHash = createHash('sha256')
    .update(stringify([version.inputs, version.supplementNumber, terms]))
    .digest('base64url');
  return { estimate, settings, version, terms, versionHash };
}
