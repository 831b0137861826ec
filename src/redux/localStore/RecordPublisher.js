import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { indexesChanged, recordsChanged } from '../records/recordsSlice.js';
import { pendingKeysChanged } from '../sync/syncSlice.js';
import { buildIndexRow } from './indexPages.js';
import { isResidentKey } from './RecordCache.js';
import { parseEntryKey } from './storageKeys.js';

/** A new or just closed record stays in Redux, so that the next screen opens it without a spinner. */
const RECENT_RECORD_COUNT = 20;

/**
 * Copies views into Redux. Only resident, open and recent records go there, so the cost of an edit
 * does not depend on how many records the phone holds.
 */
export class RecordPublisher {
  #cache;
  #indexes;
  #dispatch;
  #openCounts = new Map();
  #recentKeys = new Set();
  #publishedIndexes = {};

  constructor({ cache, indexes, dispatch }) {
    this.#cache = cache;
    this.#indexes = indexes;
    this.#dispatch = dispatch;
  }

  isOpen(key) {
    return this.#openCounts.has(key);
  }

  isPublished = (key) => this.isOpen(key) || this.#recentKeys.has(key) || isResidentKey(key);

  markOpen(key) {
    this.#openCounts.set(key, (this.#openCounts.get(key) ?? 0) + 1);
  }

  markClosed(key) {
    const openCount = this.#openCounts.get(key) ?? 0;
    if (openCount > 1) this.#openCounts.set(key, openCount - 1);
    else this.#openCounts.delete(key);
    this.markRecent(key);
  }

  markRecent(key) {
    this.#recentKeys.delete(key);
    this.#recentKeys.add(key);
    if (this.#recentKeys.size <= RECENT_RECORD_COUNT) return;
    const [oldestKey] = this.#recentKeys;
    this.#recentKeys.delete(oldestKey);
    if (!this.isPublished(oldestKey)) this.#dispatch(recordsChanged([parseEntryKey(oldestKey)]));
  }

  publishRecords(keys) {
    const records = keys
      .filter(this.isPublished)
      .map((key) => ({ ...parseEntryKey(key), record: this.#cache.getView(key) }));
    if (records.length > 0) this.#dispatch(recordsChanged(records));
  }

  /** Brings the index rows of `keys` up to date in memory. Returns whether any row changed. */
  updateIndexRows(keys) {
    let hasChanged = false;
    for (const key of keys) {
      const { kind, id } = parseEntryKey(key);
      const record = this.#cache.getView(key);
      const row = record ? buildIndexRow(record) : null;
      hasChanged = this.#indexes[kind].setRow(id, row) || hasChanged;
    }
    return hasChanged;
  }

  publishIndexes() {
    const changedIndexes = {};
    for (const [kind, index] of Object.entries(this.#indexes)) {
      if (RECORD_KINDS[kind].resident) continue;
      const rows = index.listRows();
      const published = this.#publishedIndexes[kind];
      if (published?.rows === rows && published.isLoaded === index.isLoaded) continue;
      changedIndexes[kind] = { rows, isLoaded: index.isLoaded };
    }
    if (Object.keys(changedIndexes).length === 0) return;
    Object.assign(this.#publishedIndexes, changedIndexes);
    this.#dispatch(indexesChanged(changedIndexes));
  }

  publishPendingKeys() {
    this.#dispatch(pendingKeysChanged(this.#cache.listPendingKeys()));
  }
}
