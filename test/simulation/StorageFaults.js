import { throwStorageError } from '../support/faultyStorage.js';

/** The hooks of `createFaultyStorage` for one run of the app. */
export class StorageFaults {
  isKilled = false;
  isFull = false;

  #readsUntilFailure = Infinity;
  #killPoint = null;
  #stall = null;

  failRead(skippedReadCount) {
    this.#readsUntilFailure = skippedReadCount;
  }

  /** Kills the app after `batchCount` whole batches and `keyCount` keys of the next one. */
  scheduleKill({ batchCount, keyCount }) {
    this.#killPoint = { batchCount, keyCount };
  }

  /** Holds all reads and writes until `clear`, while the user and the network go on. */
  stall() {
    if (this.#stall) return;
    this.#stall = {};
    this.#stall.ended = new Promise((resolve) => {
      this.#stall.end = resolve;
    });
  }

  clear() {
    this.isFull = false;
    this.#readsUntilFailure = Infinity;
    this.#killPoint = null;
    this.#stall?.end();
    this.#stall = null;
  }

  async beforeRead() {
    await this.#waitUntilRunning();
    this.#readsUntilFailure -= 1;
    if (this.#readsUntilFailure === -1) throwStorageError();
  }

  async beforeWrite() {
    if (this.#killPoint?.batchCount === 0) {
      this.isKilled ||= this.#killPoint.keyCount === 0;
      this.#killPoint.keyCount -= 1;
    }
    await this.#waitUntilRunning();
    if (this.isFull) throwStorageError();
  }

  async afterWrite() {
    if (this.#killPoint) {
      this.isKilled ||= this.#killPoint.batchCount === 0;
      this.#killPoint.batchCount -= 1;
    }
    await this.#waitUntilRunning();
  }

  async #waitUntilRunning() {
    await this.#stall?.ended;
    if (this.isKilled) await new Promise(() => {});
  }
}
