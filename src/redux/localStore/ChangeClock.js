/** A last timestamp further ahead of the server than this came from a wrong phone clock. */
const MAX_LEAD_MS = 60_000;

/** Issues the timestamps of changes: corrected by the server's offset, and never going backwards. */
export class ChangeClock {
  #clock;
  #lastTimeMs;
  #serverTimeMs;

  constructor({ clock, offsetMs, lastSyncAt, pendingTimestamps }) {
    this.#clock = clock;
    this.offsetMs = offsetMs;
    this.#serverTimeMs = lastSyncAt ? Date.parse(lastSyncAt) : 0;
    this.#lastTimeMs = this.#serverTimeMs;
    for (const timestamp of pendingTimestamps) {
      this.#lastTimeMs = Math.max(this.#lastTimeMs, Date.parse(timestamp));
    }
  }

  /** Never earlier than the last sync, even if the phone's clock has been set back since. */
  getCorrectedTimeMs() {
    return Math.max(this.#clock.now() + this.offsetMs, this.#serverTimeMs);
  }

  /** @param {string} [seenTimestamp] The `updatedAt` of the record that the change must beat. */
  issueTimestamp(seenTimestamp) {
    this.#lastTimeMs = Math.max(this.getCorrectedTimeMs(), this.#lastTimeMs + 1);
    // Not remembered, so that one record stamped by a wrong clock does not affect the others.
    const minimumMs = seenTimestamp ? Date.parse(seenTimestamp) + 1 : 0;
    return new Date(Math.max(this.#lastTimeMs, minimumMs)).toISOString();
  }

  /** Call on receiving a response. Its latency makes the corrected time slightly late, never early. */
  observeServerTime(serverTime) {
    const serverTimeMs = Date.parse(serverTime);
    this.#serverTimeMs = serverTimeMs;
    this.offsetMs = serverTimeMs - this.#clock.now();
    const leadMs = this.#lastTimeMs - serverTimeMs;
    if (leadMs < 0 || leadMs > MAX_LEAD_MS) this.#lastTimeMs = serverTimeMs;
  }
}
