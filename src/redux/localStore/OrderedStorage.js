const MAX_KEYS_PER_READ = 500;
const WRITE_RETRY_DELAY_MS = 5_000;

export class LocalReadError extends Error {
  constructor(cause) {
    super('Saved work on this phone could not be read.');
    this.name = 'LocalReadError';
    this.cause = cause;
  }
}

/**
 * JSON values in a key-value store, written strictly in order: after an app kill, storage holds a
 * prefix of the batches and possibly a part of the next one. A failed batch blocks the later ones
 * and is retried until it succeeds. Reads see queued writes.
 */
export class OrderedStorage {
  /** The cause of the last write's failure; null while writes succeed. */
  writeError = null;
  onWriteErrorChanged = () => {};

  #store;
  #clock;
  #batches = [];
  #drain = null;
  #retryTimer = null;

  constructor({ store, clock }) {
    this.#store = store;
    this.#clock = clock;
  }

  async read(key) {
    const [value] = await this.readMany([key]);
    return value;
  }

  /** Resolves with the values in the order of `keys`, with null for a missing key. */
  async readMany(keys) {
    // Copied first, because a batch may complete and leave the queue during the read.
    const newestBatchesFirst = [...this.#batches].reverse();
    const values = [];
    try {
      for (let start = 0; start < keys.length; start += MAX_KEYS_PER_READ) {
        const chunkKeys = keys.slice(start, start + MAX_KEYS_PER_READ);
        const texts = await this.#store.getMany(chunkKeys);
        for (const key of chunkKeys) {
          const batch = newestBatchesFirst.find((candidate) => candidate.values.has(key));
          values.push(batch ? batch.values.get(key) : JSON.parse(texts[key] ?? 'null'));
        }
      }
    } catch (error) {
      throw new LocalReadError(error);
    }
    return values;
  }

  async listKeys(prefix) {
    const batches = [...this.#batches];
    const storedKeys = await this.#store.getAllKeys().catch((error) => {
      throw new LocalReadError(error);
    });
    const keys = new Set(storedKeys);
    for (const batch of batches) {
      batch.values.forEach((value, key) => (value === null ? keys.delete(key) : keys.add(key)));
    }
    return [...keys].filter((key) => key.startsWith(prefix));
  }

  write(key, value) {
    return this.writeMany([[key, value]]);
  }

  /**
   * Queues `[key, value]` pairs as one batch; a null value removes its key. Values are serialized
   * when their turn comes, so they must not be mutated. Resolves once durable and never rejects.
   */
  writeMany(pairs) {
    const values = new Map(pairs);
    if (values.size === 0) return this.waitUntilDurable();

    // Fast taps rewrite one key. Only the first batch is in progress, so a later one can be replaced.
    const lastBatch = this.#batches[this.#batches.length - 1];
    const isRewrite = values.size === 1 && lastBatch?.values.size === 1;
    if (isRewrite && this.#batches.length > 1 && lastBatch.values.has(pairs[0][0])) {
      lastBatch.values = values;
      return lastBatch.durable;
    }

    const batch = { values };
    batch.durable = new Promise((resolve) => {
      batch.markDurable = resolve;
    });
    this.#batches.push(batch);
    this.flush();
    return batch.durable;
  }

  /** Resolves once everything queued so far is durable, however many retries that takes. */
  waitUntilDurable() {
    return this.#batches[this.#batches.length - 1]?.durable ?? Promise.resolve();
  }

  /** Attempts every queued batch now. Resolves with true if all are durable, false on a failure. */
  flush() {
    if (this.#batches.length === 0) return Promise.resolve(true);
    this.#drain ??= this.#drainBatches();
    return this.#drain;
  }

  async #drainBatches() {
    this.#clock.clearTimeout(this.#retryTimer);
    try {
      while (this.#batches.length > 0) {
        await this.#writeBatch(this.#batches[0].values);
        this.#batches.shift().markDurable();
        this.#setWriteError(null);
      }
      return true;
    } catch (error) {
      this.#setWriteError(error);
      this.#retryTimer = this.#clock.setTimeout(() => this.flush(), WRITE_RETRY_DELAY_MS);
      return false;
    } finally {
      this.#drain = null;
    }
  }

  async #writeBatch(values) {
    const texts = Object.create(null);
    const removedKeys = [];
    values.forEach((value, key) => {
      if (value === null) removedKeys.push(key);
      else texts[key] = JSON.stringify(value);
    });
    if (removedKeys.length < values.size) await this.#store.setMany(texts);
    if (removedKeys.length > 0) await this.#store.removeMany(removedKeys);
  }

  #setWriteError(error) {
    if (error === this.writeError) return;
    this.writeError = error;
    this.onWriteErrorChanged(error);
  }
}
