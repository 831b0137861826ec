import { Mutex } from 'async-mutex';
import { photoQueueChanged } from '../sync/syncSlice.js';
import { getPhotoKey } from './photoPaths.js';
import { uploadEntriesChanged } from './photosSlice.js';

/**
 * The photos whose image the server lacks, kept alike in memory, storage and Redux. An entry is
 * `{estimateId, photoId, state, failureCount, errorMessage, changedAtMs}`, where `state` is one of:
 * - `pending`: waiting for its turn, or for its estimate to sync
 * - `failed`: has failed repeatedly, and is still retried
 * - `rejected`: cannot succeed as it is, so only the user retries it
 * - `unused`: no estimate on this phone shows it, but Undo or a new draft can bring it back
 */
export class UploadEntries {
  #localStore;
  #areas;
  #entriesByKey = new Map();
  #loadMutex = new Mutex();
  #isLoaded = false;

  constructor(localStore, areas) {
    this.#localStore = localStore;
    this.#areas = areas;
  }

  /** Reads the stored entries once. After a LocalReadError, the next call reads again. */
  load() {
    return this.#loadMutex.runExclusive(async () => {
      if (this.#isLoaded) return;
      const storedEntries = await this.#areas.queued.readAll();
      this.#entriesByKey = new Map([...Object.entries(storedEntries), ...this.#entriesByKey]);
      this.#isLoaded = true;
      this.#publish(this.list());
    });
  }

  list() {
    return [...this.#entriesByKey.values()];
  }

  find(photo) {
    return this.#entriesByKey.get(getPhotoKey(photo));
  }

  /** Replaces the photo's entry. The write is ordered before every later write of the store. */
  save(photo, fields) {
    const entry = this.#createEntry(photo, fields);
    this.#entriesByKey.set(getPhotoKey(photo), entry);
    this.#areas.queued.write(getPhotoKey(photo), entry);
    this.#publish([entry]);
  }

  markUploaded(photo) {
    const entry = this.#createEntry(photo, { state: 'uploaded' });
    this.#areas.uploaded.write(getPhotoKey(photo), entry);
    this.remove(photo);
    this.#publish([entry]);
  }

  remove(photo) {
    this.#entriesByKey.delete(getPhotoKey(photo));
    this.#areas.queued.remove(getPhotoKey(photo));
  }

  #createEntry({ estimateId, photoId }, fields) {
    const changedAtMs = this.#localStore.changeClock.getCorrectedTimeMs();
    return { estimateId, photoId, failureCount: 0, changedAtMs, ...fields };
  }

  #publish(changedEntries) {
    const counts = { pending: 0, failed: 0, rejected: 0, unused: 0 };
    for (const { state } of this.#entriesByKey.values()) counts[state] += 1;
    this.#localStore.dispatch(uploadEntriesChanged(changedEntries));
    this.#localStore.dispatch(
      photoQueueChanged({
        pendingCount: counts.pending,
        failedCount: counts.failed + counts.rejected,
      }),
    );
  }
}
