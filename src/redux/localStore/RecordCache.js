import { applyEffect } from '@dentwright/domain/sync/patch.js';
import { deriveFields, RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { getEntryKey, parseEntryKey } from './storageKeys.js';

const EMPTY_ENTRY = Object.freeze({ serverCopy: null, edits: [] });

const compareSequence = (first, second) => first.sequence - second.sequence;

export const isResidentKey = (key) => Boolean(RECORD_KINDS[parseEntryKey(key).kind].resident);

export const listEffectKeys = ({ effects }) => effects.map(({ kind, id }) => getEntryKey(kind, id));

/**
 * The stored entries that are in memory, and the pending commands.
 *
 * An entry is `{serverCopy, edits, revokedView?}`. A pending edit or command is `{sequence, change,
 * effects}`. Resident records and everything with a pending change are always in memory.
 */
export class RecordCache {
  #storage;
  #entries = new Map();
  #views = new Map();
  #editedKeys = new Set();
  #commandsByKey = new Map();
  /** Null when it must be listed again. */
  #pendingKeys = null;
  #lastSequence = 0;

  constructor(storage) {
    this.#storage = storage;
  }

  isLoaded(key) {
    return this.#entries.has(key) || isResidentKey(key);
  }

  async loadEntries(keys) {
    const missingKeys = [...new Set(keys)].filter((key) => !this.#entries.has(key));
    const entries = await this.#storage.readMany(missingKeys);
    missingKeys.forEach((key, index) => {
      if (!this.#entries.has(key)) this.setEntry(key, entries[index] ?? EMPTY_ENTRY);
    });
  }

  getEntry(key) {
    return this.#entries.get(key) ?? EMPTY_ENTRY;
  }

  setEntry(key, entry) {
    this.#entries.set(key, entry);
    this.#views.delete(key);
    const isEdited = entry.edits.length > 0;
    if (isEdited !== this.#editedKeys.has(key)) this.#pendingKeys = null;
    if (isEdited) this.#editedKeys.add(key);
    else this.#editedKeys.delete(key);
    entry.edits.forEach(this.#observeSequence);
  }

  addCommand(command) {
    this.#observeSequence(command);
    this.#pendingKeys = null;
    for (const key of listEffectKeys(command)) {
      this.#commandsByKey.set(key, [...this.listCommands(key), command]);
      this.#views.delete(key);
    }
  }

  removeCommand(command) {
    this.#pendingKeys = null;
    for (const key of listEffectKeys(command)) {
      const remaining = this.listCommands(key).filter((other) => other !== command);
      if (remaining.length > 0) this.#commandsByKey.set(key, remaining);
      else this.#commandsByKey.delete(key);
      this.#views.delete(key);
    }
  }

  listCommands(key) {
    return this.#commandsByKey.get(key) ?? [];
  }

  getLastSequence() {
    return this.#lastSequence;
  }

  isPending(key) {
    return this.#editedKeys.has(key) || this.#commandsByKey.has(key);
  }

  /** The array keeps its identity until a key becomes pending or stops being so. */
  listPendingKeys() {
    this.#pendingKeys ??= [...this.#editedKeys].concat(
      [...this.#commandsByKey.keys()].filter((key) => !this.#editedKeys.has(key)),
    );
    // Immer does not traverse a frozen array.
    return Object.freeze(this.#pendingKeys);
  }

  /** Lists all pending edits and commands in the order in which they were made. */
  listPendingChanges() {
    const edits = [...this.#editedKeys].flatMap((key) => this.getEntry(key).edits);
    const commands = new Set([...this.#commandsByKey.values()].flat());
    return [...edits, ...commands].sort(compareSequence);
  }

  /** Returns the record as the user sees it: the server copy plus pending effects, in order. */
  getView(key) {
    return this.getEntry(key).revokedView ? undefined : this.getLastKnownView(key);
  }

  /** Like `getView`, but also for a record that was revoked while changes to it were pending. */
  getLastKnownView(key) {
    if (!this.isPending(key)) return this.getEntry(key).serverCopy ?? undefined;
    if (!this.#views.has(key)) this.#views.set(key, this.#computeView(key));
    return this.#views.get(key);
  }

  /** Frees the entries that have no pending change and fail `isInUse`. */
  evictEntries(isInUse) {
    for (const key of this.#entries.keys()) {
      if (!this.isPending(key) && !isInUse(key)) this.#entries.delete(key);
    }
  }

  /** Applies the last edit of `entry` to the existing view, so untouched items keep their identity. */
  setEditedEntry(key, entry) {
    const { effects, change } = entry.edits[entry.edits.length - 1];
    const patched = applyEffect(this.getView(key), effects[0], change.updatedAt);
    this.setEntry(key, entry);
    this.#views.set(key, deriveFields(patched, this.#getResidentRecord));
  }

  #observeSequence = ({ sequence }) => {
    this.#lastSequence = Math.max(this.#lastSequence, sequence);
  };

  #getResidentRecord = (kind, id) => this.getView(getEntryKey(kind, id));

  #computeView(key) {
    const { serverCopy, edits, revokedView } = this.getEntry(key);
    let record = revokedView ?? serverCopy ?? undefined;
    for (const pending of [...edits, ...this.listCommands(key)].sort(compareSequence)) {
      const effect = pending.effects.find(({ kind, id }) => getEntryKey(kind, id) === key);
      // Once a record's creation is refused, the changes behind it have nothing to apply to.
      if (record || effect.isCreation)
        record = applyEffect(record, effect, pending.change.updatedAt);
    }
    return record && deriveFields(record, this.#getResidentRecord);
  }
}
