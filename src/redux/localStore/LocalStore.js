import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { Mutex } from 'async-mutex';
import { localReadFailed } from '../sync/syncSlice.js';
import { ChangeClock } from './ChangeClock.js';
import { LocalReadError } from './OrderedStorage.js';
import { RecordPublisher } from './RecordPublisher.js';

/** Bounds the unparsed text in memory, and how long another read waits behind the index. */
const BACKGROUND_ROW_COUNT = 10_000;

/** The open local store of one user. Thunks reach it through the `localStores` extra argument. */
export class LocalStore {
  isClosed = false;
  /** The keys that are still to be offered to a restored server; null until they are listed. */
  restoreKeys = null;
  /** The edits that wait for their record to be read from storage. */
  loadingEdits = new Set();
  /** How many commands and issued numbers are not durable yet. */
  unrepeatableSaveCount = 0;

  #dispatch;
  #recordMutex = new Mutex();
  #indexMutex = new Mutex();

  /** @param {object} parameters.contents The result of `readStoreContents`. */
  constructor({ name, actor, token, storage, series, contents, api, clock, dispatch }) {
    const { cache, indexes, journal, areaKeys, cursor, counters } = contents;
    Object.assign(this, {
      name,
      actor,
      storage,
      series,
      cache,
      indexes,
      journal,
      areaKeys,
      cursor,
      counters,
    });
    this.#dispatch = dispatch;
    this.token = token;
    // Bound to the store's user, so that nothing is sent as whoever signs in next.
    this.api = {
      request: (options) => api.request({ ...options, token: this.token }),
      describeRequest: (options) => api.describeRequest({ ...options, token: this.token }),
    };
    this.publisher = new RecordPublisher({ cache, indexes, dispatch: this.dispatch });
    this.changeClock = new ChangeClock({
      clock,
      offsetMs: cursor.clockOffsetMs,
      lastSyncAt: cursor.lastSyncAt,
      pendingTimestamps: cache.listPendingChanges().map(({ change }) => change.updatedAt),
    });
    // An earlier run of the app may have sent any of the stored changes.
    this.lastSentSequence = cache.getLastSequence();
  }

  /** Call between the steps of a thunk, so that its rest cannot go into the next user's store. */
  assertOpen() {
    if (this.isClosed) {
      throw new ChangeRefusedError('signed_out', 'You were signed out before this was saved');
    }
  }

  /** Work that finishes after sign-out must not reach the next user's state. */
  dispatch = (action) => {
    if (!this.isClosed) this.#dispatch(action);
  };

  /**
   * Runs a task that loads entries or replaces them. No other such task runs meanwhile, and the
   * entries that it loads stay in memory until it ends.
   */
  runExclusive(task) {
    return this.#recordMutex
      .runExclusive(async () => {
        try {
          return await task();
        } finally {
          this.cache.evictEntries(this.publisher.isPublished);
        }
      })
      .catch(this.#reportReadError);
  }

  /** Loads the index pages that opening left out, estimates first. Continues after a failed read. */
  loadIndexes() {
    return this.#indexMutex
      .runExclusive(async () => {
        for (const index of Object.values(this.indexes)) {
          if (index.isLoaded) continue;
          const pageCount = Math.ceil(BACKGROUND_ROW_COUNT / index.rowsPerPage);
          while (!index.isLoaded && !this.isClosed) await index.loadPages(pageCount);
          this.publisher.publishChanges();
        }
      })
      .catch(this.#reportReadError);
  }

  #reportReadError = (error) => {
    if (error instanceof LocalReadError) this.dispatch(localReadFailed());
    throw error;
  };
}
