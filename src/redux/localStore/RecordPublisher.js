import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { buildIndexRow } from './indexPages.js';
import { localDataChanged } from './localStoreActions.js';
import { isResidentKey } from './RecordCache.js';
import { parseEntryKey } from './storageKeys.js';

/** A new or just closed record stays in Redux, so that the next screen opens it without a spinner. */
const RECENT_RECORD_COUNT = 20;

const LISTED_KINDS = Object.keys(RECORD_KINDS).filter((kind) => !RECORD_KINDS[kind].resident);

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
  /** The keys that have stopped being recent since the last publication. */
  #expiredKeys = [];
  #publishedIndexes = {};
  #publishedPendingKeys = null;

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
    this.#expiredKeys.push(oldestKey);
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

  /**
   * Publishes the views of `keys`, and the list rows and pending keys if they have changed. It takes
   * one action, because every action runs the selectors of all mounted screens.
   */
  publishChanges({ keys = [], includesIndexes = true } = {}) {
    const records = this.#takeRecordChanges(keys);
    const indexes = includesIndexes ? this.#takeIndexChanges() : null;
    const pendingKeys = this.#cache.listPendingKeys();
    if (records.length === 0 && !indexes && pendingKeys === this.#publishedPendingKeys) return;
    this.#publishedPendingKeys = pendingKeys;
    this.#dispatch(localDataChanged({ records, indexes, pendingKeys }));
  }

  #takeRecordChanges(keys) {
    const removedKeys = this.#expiredKeys.splice(0).filter((key) => !this.isPublished(key));
    const views = keys.filter(this.isPublished).map((key) => {
      const { kind, id } = parseEntryKey(key);
      return { kind, id, record: this.#cache.getView(key) };
    });
    return [...removedKeys.map(parseEntryKey), ...views];
  }

  #takeIndexChanges() {
    let changedIndexes = null;
    for (const kind of LISTED_KINDS) {
      const index = this.#indexes[kind];
      const rows = index.listRows();
      const published = this.#publishedIndexes[kind];
      if (published?.rows === rows && published.isLoaded === index.isLoaded) continue;
      this.#publishedIndexes[kind] = { rows, isLoaded: index.isLoaded };
      changedIndexes = { ...changedIndexes, [kind]: this.#publishedIndexes[kind] };
    }
    return changedIndexes;
  }
}
