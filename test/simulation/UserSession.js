import { selectIndexRows, selectResidentRecords } from '../../src/redux/records/recordSelectors.js';
import { editRecord, loadRecords, runCommand } from '../../src/redux/records/recordThunks.js';
import { selectSyncStatus } from '../../src/redux/sync/syncSelectors.js';

/** Ends a user action that has nothing to act on, or whose screen is gone. */
export class ActionAbortedError extends Error {
  name = 'ActionAbortedError';
}

/** What one signed-in user does on one run of the app. It logs each change for the final checks. */
export class UserSession {
  #simulation;
  #phone;
  #store;
  #actor;

  constructor(simulation, phone) {
    this.#simulation = simulation;
    this.#phone = phone;
    this.#store = phone.store;
    this.#actor = phone.getState().records.actor;
    this.random = simulation.random;
    this.services = phone.services;
    this.getState = phone.store.getState;
  }

  dispatch(action) {
    const isRunning = this.#phone.store === this.#store && !this.#phone.faults.isKilled;
    if (!isRunning || this.getState().records.actor !== this.#actor) throw new ActionAbortedError();
    return this.#store.dispatch(action);
  }

  /** No two edits set the same value, so a value on the server names the edit that won. */
  createUniqueNumber() {
    this.#simulation.valueCount += 1;
    return this.#simulation.valueCount;
  }

  pickItem(items) {
    if (items.length === 0) throw new ActionAbortedError();
    return this.random.pickItem(items);
  }

  pickResidentRecord(kind) {
    return this.pickItem(selectResidentRecords(this.getState(), kind));
  }

  async pickRecord(kind, isSuitable = () => true) {
    const { id } = this.pickItem(selectIndexRows(this.getState(), kind).filter(isSuitable));
    return this.pickItem(await this.dispatch(loadRecords({ kind, ids: [id] })));
  }

  createRecord(kind, patch) {
    const edit = { kind, id: this.services.ids.createId(), patch, create: true };
    return this.saveChange({ type: 'create', ...edit }, editRecord(edit));
  }

  editRecord(seenRecord, patch) {
    const edit = { kind: seenRecord.kind, id: seenRecord.id, patch };
    return this.saveChange({ type: 'edit', ...edit, seenRecord }, editRecord(edit));
  }

  runCommand(type, payload) {
    return this.saveChange({ type, payload }, runCommand({ type, payload }));
  }

  /** A change counts as saved once the app says so, which is when `thunk` resolves. */
  async saveChange(details, thunk) {
    const { lastSyncAt, pendingCount } = selectSyncStatus(this.getState());
    const change = {
      ...details,
      changeId: this.#phone.getNextId(),
      storeId: `${this.#phone.name}/${this.#actor.userId}`,
      timeMs: this.#simulation.backend.clock.now(),
      isClockCorrected: pendingCount === 0 && Date.parse(lastSyncAt) > this.#phone.skewChangedAtMs,
      isSaved: false,
    };
    const saving = this.dispatch(thunk);
    this.#simulation.changes.push(change);
    this.#simulation.trace.push(`  ${change.changeId}: ${change.type} ${change.id ?? ''}`);
    change.result = await saving;
    change.isSaved = true;
  }
}
