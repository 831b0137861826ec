import assert from 'node:assert/strict';

export const listSentChanges = ({ config }) =>
  config.url === '/sync' ? JSON.parse(config.data).changes : [];

/** Watches all traffic, checks what can be checked on the wire, and remembers each change's result. */
export class WireLog {
  /** `{change, status, effectiveTimeMs, epoch}` for the first delivery of a change in each epoch. */
  deliveries = [];
  /** The number of restores so far. */
  epoch = 0;
  /** For every id that a phone has made, who was signed in then. */
  creatorIdsById = new Map();

  #clock;
  #userIdsByAuthorization = new Map();

  constructor(clock) {
    this.#clock = clock;
  }

  /** A restored server has forgotten the changes of earlier epochs. */
  findCurrentDelivery(changeId) {
    return this.deliveries.find(
      (other) => other.change.id === changeId && other.epoch === this.epoch,
    );
  }

  findLastDelivery(changeId) {
    return this.deliveries.findLast(({ change }) => change.id === changeId);
  }

  findLastAppliedDelivery(changeId) {
    return this.deliveries.findLast(
      ({ change, status }) => change.id === changeId && status === 'applied',
    );
  }

  recordExchange(exchange) {
    const { config, response } = exchange;
    assert(
      response.status < 500 || exchange.isCrashing,
      `${config.url} answered ${response.status}: ${response.data}`,
    );
    if (response.status !== 200) return;
    if (config.url === '/auth/login') {
      const { token, user } = JSON.parse(response.data);
      this.#userIdsByAuthorization.set(`Bearer ${token}`, user.id);
    }

    const changes = listSentChanges(exchange);
    if (changes.length === 0) return;
    const senderId = this.#userIdsByAuthorization.get(config.headers.get('Authorization'));
    for (const [index, result] of JSON.parse(response.data).results.entries()) {
      this.#recordResult(changes[index], result, senderId);
    }
  }

  #recordResult(change, { status, message }, senderId) {
    if (change.type === 'restore') {
      assert.equal(status, 'applied', `A restored copy was refused: ${message}`);
      return;
    }
    assert.equal(
      senderId,
      this.creatorIdsById.get(change.id),
      `${change.id} was sent as another user`,
    );
    const firstDelivery = this.findCurrentDelivery(change.id);
    if (firstDelivery) {
      assert.deepEqual(change, firstDelivery.change, `${change.id} was altered under its id`);
      assert.equal(status, firstDelivery.status, `The repeat of ${change.id} got another result`);
      return;
    }
    const effectiveTimeMs = Math.min(Date.parse(change.updatedAt), this.#clock.now());
    this.deliveries.push({ change, status, message, effectiveTimeMs, epoch: this.epoch });
  }
}
