import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { DAY_MS } from '../dates/durations.js';
import { TEAM_AUDIENCE } from '../sync/audience.js';

export const DUPLICATE_VIN_WINDOW_MS = 60 * DAY_MS;
const HASH_BYTE_COUNT = 6;

export function hashText(text) {
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, HASH_BYTE_COUNT));
}

/**
 * A VIN digest lets every phone of a team warn, offline, that a VIN was written up already, without
 * receiving the colleague's estimate. The server keeps one for each number series and day, so that a
 * new VIN resends only a small record. `vinHashes` maps a hashed estimate id to its hashed VIN.
 */
export const vinDigestKind = {
  label: 'VIN digest',
  getAudience: () => TEAM_AUDIENCE,
  toIndexRow: ({ id, createdAt, vinHashes }) => ({ id, createdAt, vinHashes }),
  // Restoring an estimate writes its digest again.
  isRestorable: false,
};

/**
 * Returns the `createdAt` of the newest digest of the last 60 days that lists `vin` for an estimate
 * other than `estimateId`, or undefined.
 *
 * @param {object[]} digestRows Index rows, newest first.
 */
export function findTeamVinTime(digestRows, { vin, estimateId, now }) {
  const vinHash = hashText(vin);
  const ownKey = estimateId && hashText(estimateId);
  return digestRows.find(
    ({ createdAt, vinHashes }) =>
      now - Date.parse(createdAt) <= DUPLICATE_VIN_WINDOW_MS &&
      Object.keys(vinHashes).some((key) => vinHashes[key] === vinHash && key !== ownKey),
  )?.createdAt;
}
