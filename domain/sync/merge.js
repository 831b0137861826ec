import { applyEffect, filterPatch, isCollectionName, listPatchPaths } from './patch.js';

// The server's merge rules. Each function takes and returns an entry, `{record, mergeState}`:
// - `mergeState.stamps`: for each field path, the time of the edit that set it, in epoch milliseconds.
// - `mergeState.restoredThrough`: the `updatedAt` of the newest copy from before the last restore,
//   which is the backup's or a phone's.

function getUpdatedTime(record) {
  return record ? Date.parse(record.updatedAt) : 0;
}

/** Limits a phone's timestamp to `now`, but keeps it level with the record that the phone saw. */
export function clampTimestamp(updatedAt, now, record) {
  const latestTime = Math.max(now, getUpdatedTime(record));
  return new Date(Math.min(Date.parse(updatedAt), latestTime)).toISOString();
}

/** `updatedAt` grows with every write, so that it also orders the copies of one record. */
function writeEffect({ record, mergeState }, effect, updatedAt, stampedPaths) {
  const time = Date.parse(updatedAt);
  const stamps = { ...mergeState.stamps };
  for (const path of stampedPaths) stamps[path] = Math.max(time, stamps[path] ?? time);
  const recordTime = record ? Math.max(time, getUpdatedTime(record) + 1) : time;
  return {
    record: applyEffect(record, effect, new Date(recordTime).toISOString()),
    mergeState: { ...mergeState, stamps },
  };
}

/** Field by field, the later `updatedAt` wins. On a tie, the edit that arrives last wins. */
export function mergeEdit(entry, effect, { updatedAt, create }) {
  // Every other edit of a record was made after seeing its creation, so a creation needs no stamps.
  if (create && !entry.record) return writeEffect(entry, effect, updatedAt, []);
  const time = Date.parse(updatedAt);
  const { stamps } = entry.mergeState;
  const patch = filterPatch(effect.patch, (path) => (stamps[path] ?? time) <= time);
  if (Object.keys(patch).length === 0) return entry;
  return writeEffect(entry, { ...effect, patch }, updatedAt, listPatchPaths(patch));
}

/** What a command or the server writes is applied whole, whatever the stamps say. */
export function mergeAuthoritativeEffect(entry, effect, updatedAt) {
  const fieldNames = Object.keys(effect.patch).filter((name) => !isCollectionName(name));
  return writeEffect(entry, effect, updatedAt, entry.record ? fieldNames : []);
}

/** Marks an entry as read from a restored backup. */
export function markAsRestored({ record, mergeState: { stamps } }) {
  return { record, mergeState: { stamps, restoredThrough: record.updatedAt } };
}

/**
 * Merges a phone's copy from before a restore. Field by field, the later stamp wins. On a tie, as
 * between fields without stamps, the copy wins unless the backup or another copy was newer.
 */
export function mergeRestoredCopy(entry, copy, copyStamps) {
  const { stamps, restoredThrough = '' } = entry.mergeState;
  const isNewestCopy = copy.updatedAt > restoredThrough;
  const existingPaths = new Set(listPatchPaths(entry.record ?? {}));

  function isTakenFromCopy(path) {
    if (!existingPaths.has(path)) return true;
    const leadMs = (copyStamps[path] ?? 0) - (stamps[path] ?? 0);
    return leadMs === 0 ? isNewestCopy : leadMs > 0;
  }

  const patch = entry.record ? filterPatch(copy, isTakenFromCopy) : copy;
  if (Object.keys(patch).length === 0) return entry;
  const takenStamps = Object.entries(copyStamps).filter(([path]) => isTakenFromCopy(path));
  const mergeState = {
    stamps: { ...stamps, ...Object.fromEntries(takenStamps) },
    restoredThrough: isNewestCopy ? copy.updatedAt : restoredThrough,
  };
  const effect = { kind: copy.kind, id: copy.id, patch };
  return writeEffect({ record: entry.record, mergeState }, effect, copy.updatedAt, []);
}
