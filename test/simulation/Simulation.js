import { setImmediate as flushPromises } from 'node:timers/promises';
import { switchAccount } from './phoneFaults.js';
import { createRandom } from './random.js';
import { SimulatedNetwork } from './SimulatedNetwork.js';
import { SimulatedPhone } from './SimulatedPhone.js';
import { WireLog } from './WireLog.js';

/** Errors that a screen shows to the user. Any other error of a task fails the seed. */
const EXPECTED_ERROR_NAMES = [
  'ActionAbortedError',
  'ApiRequestError',
  'ChangeRefusedError',
  'InjectedStorageError',
  'LocalReadError',
];

/** The state of one seed. Phones run only on promises and virtual timers, so steps never overlap. */
export class Simulation {
  trace = [];
  /** How often each action and fault happened, by name. */
  counts = {};
  /** Every change that a user made, as logged by UserSession. */
  changes = [];
  /** Refusals that a user has dealt with, and those that phones show at the end. */
  handledRefusals = [];
  finalRefusals = [];
  /** The drafts made from refusals. */
  savedDrafts = [];
  pendingRecoveries = [];
  removedAccounts = new Set();
  survivingCopies = [];
  valueCount = 0;

  #taskErrors = [];
  #signingInStores = new Set();

  constructor(backend, seed) {
    const { owner, technicians } = backend;
    this.backend = backend;
    this.random = createRandom(seed);
    this.wireLog = new WireLog(backend.clock);
    this.network = new SimulatedNetwork({ backend, wireLog: this.wireLog });
    this.phones = [
      { name: 'owner', accounts: [owner] },
      { name: 'first', accounts: [technicians[0]] },
      { name: 'second', accounts: [technicians[1]] },
      { name: 'shared', accounts: backend.accounts },
    ].map((options) => new SimulatedPhone({ ...options, simulation: this }));
  }

  countEvent(name, detail = '') {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
    this.trace.push(`${name} ${detail}`);
  }

  /** A task is not awaited, because it may wait for a reply, or for ever after an app kill. */
  startTask(promise) {
    promise.catch((error) => {
      if (!EXPECTED_ERROR_NAMES.includes(error.name)) this.#taskErrors.push(error);
    });
  }

  /** Does nothing while the sign-in form is busy. */
  startSignIn(phone, account) {
    const { store } = phone;
    if (this.#signingInStores.has(store)) return;
    this.#signingInStores.add(store);
    this.trace.push(`  ${phone.name}: sign in as ${account.email}`);
    this.startTask(
      switchAccount(phone, account).finally(() => this.#signingInStores.delete(store)),
    );
  }

  /** Lets every phone run until it waits for the network or a timer, and relaunches killed apps. */
  async runPhones() {
    await flushPromises();
    if (this.#taskErrors.length > 0) throw this.#taskErrors[0];
    const killedPhones = this.phones.filter((phone) => phone.faults.isKilled);
    for (const phone of killedPhones) {
      this.countEvent('appKilledAroundWrite', phone.name);
      phone.launchApp();
    }
    if (killedPhones.length > 0) await this.runPhones();
  }

  async advanceTime(durationMs) {
    this.backend.clock.timeMs += durationMs;
    this.phones.forEach((phone) => phone.services.clock.advance(durationMs));
    await this.runPhones();
  }

  async deliverAllTraffic() {
    await this.runPhones();
    while (this.network.exchanges.length > 0) {
      await this.network.advanceExchange(this.network.exchanges[0]);
      await this.runPhones();
    }
  }
}
