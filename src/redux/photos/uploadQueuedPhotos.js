import { uploadPhoto } from '../../services/api/photoApi.js';
import { getOriginalPath } from './photoPaths.js';

export const FAILURES_UNTIL_FAILED = 3;
const MAX_CONSECUTIVE_FAILURES = 3;
/** A typical photo takes about this long on a slow mobile uplink. */
const BASE_TIMEOUT_MS = 60_000;
const MAX_TIMEOUT_FACTOR = 4;
const REJECTION_STATUSES = [413, 415];

function recordFailure({ entries }, entry, error) {
  const failureCount = entry.failureCount + 1;
  if (REJECTION_STATUSES.includes(error.status)) {
    entries.save(entry, { state: 'rejected', errorMessage: error.message });
  } else if (failureCount >= FAILURES_UNTIL_FAILED) {
    entries.save(entry, { state: 'failed', failureCount, errorMessage: error.message });
  } else {
    entries.save(entry, { state: 'pending', failureCount });
  }
}

/** Resolves with `uploaded`, `skipped`, or `failed` when another attempt is due. */
async function uploadEntry(queue, photo) {
  const { entries, files, localStore, signal } = queue;
  const { isShown, canUpload } = await queue.refreshEntry(photo);
  const entry = entries.find(photo);
  if (!canUpload || entry.state === 'unused' || entry.state === 'rejected') return 'skipped';

  const filePart = await files.findUploadPart(getOriginalPath(localStore.name, photo));
  if (signal.aborted) return 'skipped';
  if (!filePart) {
    entries.save(photo, {
      state: 'rejected',
      errorMessage: 'The image is no longer on this phone',
    });
    return 'skipped';
  }

  const timeoutMs = BASE_TIMEOUT_MS * Math.min(entry.failureCount + 1, MAX_TIMEOUT_FACTOR);
  try {
    await uploadPhoto(localStore.api, { ...photo, filePart, timeoutMs, signal });
    entries.markUploaded(photo);
    return 'uploaded';
  } catch (error) {
    if (signal.aborted) return 'skipped';
    if (error.code === 'not_found' && !isShown) {
      entries.save(photo, { state: 'unused' });
      return 'skipped';
    }
    recordFailure(queue, entry, error);
    return 'failed';
  }
}

/**
 * Tries each queued photo once, one at a time so that sync keeps its share of the uplink. Resolves
 * with false if any attempt failed.
 */
export async function uploadQueuedPhotos(queue) {
  // Fewest failures first, so that photos which keep failing cannot block the others.
  const orderedEntries = queue.entries
    .list()
    .sort(
      (left, right) =>
        left.failureCount - right.failureCount || left.changedAtMs - right.changedAtMs,
    );
  let hasFailed = false;
  let consecutiveFailureCount = 0;

  for (const entry of orderedEntries) {
    if (queue.signal.aborted || consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES) break;
    const outcome = await uploadEntry(queue, entry);
    if (outcome === 'uploaded') consecutiveFailureCount = 0;
    if (outcome === 'failed') {
      hasFailed = true;
      consecutiveFailureCount += 1;
    }
  }
  return !hasFailed;
}
