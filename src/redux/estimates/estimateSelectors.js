import { isLotWork } from '@dentwright/domain/estimates/workTypes.js';
import {
  DUPLICATE_VIN_WINDOW_MS,
  findTeamVinTime,
} from '@dentwright/domain/vinDigests/vinDigests.js';
import { selectEffectivePricing } from '../prices/priceSelectors.js';
import { selectActor, selectIndexRows } from '../records/recordSelectors.js';
import { selectEstimate } from './selectEstimate.js';

const DEFAULT_WORK_TYPE = 'retail';

/** Newest first, deleted estimates included. */
export const selectEstimateRows = (state) => selectIndexRows(state, 'estimate');

export function selectLastWorkType(state) {
  const userId = selectActor(state)?.userId;
  const newestRow = selectEstimateRows(state).find((row) => row.authorId === userId);
  return newestRow?.workType ?? DEFAULT_WORK_TYPE;
}

/**
 * Finds another estimate of `vin` from the last 60 days. Returns `{createdAt, number}` for the user's
 * own, only `{createdAt}` for a colleague's, and null if there is none.
 */
export function selectDuplicateVin(state, { vin, estimateId, now }) {
  const row = selectEstimateRows(state).find(
    (candidate) =>
      candidate.vin === vin &&
      candidate.id !== estimateId &&
      !candidate.deletedAt &&
      now - Date.parse(candidate.createdAt) <= DUPLICATE_VIN_WINDOW_MS,
  );
  if (row && row.authorId === selectActor(state).userId) {
    return { createdAt: row.createdAt, number: row.number };
  }
  const digestRows = selectIndexRows(state, 'vinDigest');
  const createdAt = row?.createdAt ?? findTeamVinTime(digestRows, { vin, estimateId, now });
  return createdAt ? { createdAt } : null;
}

export function selectIsLotWork(state, estimateId) {
  return isLotWork(selectEstimate(state, estimateId)?.workType);
}

/** The only fields that carry over from one car to the next. */
export function selectNextCarFields(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  const { customerId, customerName, customerPhone } = estimate;
  const { workType, priceListId } = selectEffectivePricing(state, estimate);
  return { customerId, customerName, customerPhone, workType, priceListId };
}
