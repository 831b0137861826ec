import { Mutex } from 'async-mutex';
import { ApiRequestError } from '../../services/api/ApiRequestError.js';
import { LocalReadError } from '../localStore/OrderedStorage.js';
import { createSyncScheduler } from '../sync/createSyncScheduler.js';
import { localReadFailed } from '../sync/syncSlice.js';
import { getServerPhoto } from '../sync/syncThunks.js';
import { openPhotoAreas } from './photoAreas.js';
import { removeExpiredPhotoFiles } from './removePhotoFiles.js';
import { requeueLostPhotos } from './requeueLostPhotos.js';
import { UploadEntries } from './UploadEntries.js';
import { uploadQueuedPhotos } from './uploadQueuedPhotos.js';

const RESTORE_FLAG_KEY = 'serverWasRestored';

const isPresent = (item) => Boolean(item) && !item.removed;

/** Uploads the photos of one open local store, apart from sync and with a backoff of its own. */
export class PhotoQueue {
  /** Held while an original has no entry yet, so that the cleanup cannot take it for an orphan. */
  originalsMutex = new Mutex();

  #abortController = new AbortController();
  #dispatch;
  #scheduler;
  #isServerReachable = false;
  #isBackingOff = false;
  #hasRemovedExpiredFiles = false;
  #restoreCount = 0;
  #handledRestoreCount = null;

  constructor({ localStore, files, clock, dispatch }) {
    this.localStore = localStore;
    this.files = files;
    this.signal = this.#abortController.signal;
    this.areas = openPhotoAreas(localStore);
    this.entries = new UploadEntries(localStore, this.areas);
    this.#dispatch = dispatch;
    this.#scheduler = createSyncScheduler({ clock, runSync: () => this.#run() });
  }

  loadEntries() {
    return this.entries.load().catch(this.#reportError);
  }

  /** A photo can upload only after its estimate, so each completed sync may release some. */
  handleSyncCompleted() {
    this.#isServerReachable = true;
    if (!this.#isBackingOff) this.runNow();
  }

  handleSyncFailed() {
    this.#isServerReachable = false;
    this.cancelBackoff();
  }

  /** The flag is durable, so that the check for lost images survives an app kill. */
  handleServerRestored() {
    this.#restoreCount += 1;
    this.areas.flags.write(RESTORE_FLAG_KEY, true);
  }

  cancelBackoff() {
    this.#isBackingOff = false;
  }

  /** Resolves with whether a run that started after this call had no failure. */
  runNow() {
    return this.#scheduler.runNow();
  }

  stop() {
    this.#abortController.abort();
    this.#scheduler.stop();
  }

  /** Moves the photo's entry into or out of `unused`, according to its estimate's current state. */
  async refreshEntry(photo) {
    if (this.signal.aborted) return {};
    const { localPhoto, serverPhoto, isPending, isRefused } = await this.#dispatch(
      getServerPhoto(photo),
    );
    const entry = this.entries.find(photo);
    if (!entry || this.signal.aborted) return {};

    const isShown = isPresent(localPhoto);
    // An estimate that was handed to a colleague has left this phone, but still needs the image.
    const mayBeHandedOver = !localPhoto && !isRefused;
    if (entry.state === 'unused' && isShown) this.entries.save(photo, { state: 'pending' });
    if (entry.state !== 'unused' && !isShown && !mayBeHandedOver)
      this.entries.save(photo, { state: 'unused' });
    return { isShown, isRefused, canUpload: isShown ? isPresent(serverPhoto) : !isPending };
  }

  async #requeueAfterRestore() {
    const restoreCount = this.#restoreCount;
    if (restoreCount === this.#handledRestoreCount) return;
    if (await this.areas.flags.read(RESTORE_FLAG_KEY)) {
      await requeueLostPhotos(this);
      if (this.signal.aborted || restoreCount !== this.#restoreCount) return;
      this.areas.flags.remove(RESTORE_FLAG_KEY);
    }
    this.#handledRestoreCount = restoreCount;
  }

  async #run() {
    // Sync already probes the connection, and being offline must not count against a photo.
    if (!this.#isServerReachable) return true;
    let hasSucceeded = false;
    try {
      await this.entries.load();
      await this.#requeueAfterRestore();
      hasSucceeded = await uploadQueuedPhotos(this);
      if (!this.#hasRemovedExpiredFiles) await removeExpiredPhotoFiles(this);
      this.#hasRemovedExpiredFiles = true;
    } catch (error) {
      this.#reportError(error);
    }
    this.#isBackingOff = !hasSucceeded && this.#isServerReachable;
    return hasSucceeded;
  }

  #reportError = (error) => {
    if (error instanceof LocalReadError) this.localStore.dispatch(localReadFailed());
    else if (!(error instanceof ApiRequestError))
      console.error('The photo queue failed with an unexpected error', error);
  };
}
