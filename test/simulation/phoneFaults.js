import { signIn, signOut } from '../../src/redux/session/authThunks.js';
import { TEST_PASSWORD } from '../support/testAccounts.js';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, 5 * HOUR_MS, -5 * HOUR_MS, 3 * YEAR_MS, -20 * YEAR_MS];

export async function switchAccount({ store }, { email }) {
  await store.dispatch(signOut());
  await store.dispatch(signIn({ email, password: TEST_PASSWORD }));
}

function killApp(phone) {
  phone.launchApp();
}

function killAppAroundWrite(phone, { random }) {
  const keyCount = random.pickItem([0, 1, 2, Infinity]);
  phone.faults.scheduleKill({ batchCount: random.drawInteger(0, 10), keyCount });
}

function failStorageRead(phone, { random }) {
  if (random.drawBoolean(0.5)) phone.launchApp();
  phone.faults.failRead(random.drawInteger(0, 12));
}

function fillStorage(phone) {
  phone.faults.isFull = true;
}

function stallStorage(phone) {
  phone.faults.stall();
}

function setWrongClock(phone, { random }) {
  phone.setClockSkew(random.pickItem(CLOCK_SKEWS_MS));
}

function toggleConnection(phone, { network, random }) {
  phone.isOnline = !phone.isOnline;
  network.failExchanges((exchange) => exchange.phone === phone);
  // The platform does not always notice.
  if (random.drawBoolean(0.7)) phone.services.network.emit(phone.isOnline);
}

function foregroundApp(phone) {
  phone.services.appState.emit('background');
  phone.services.appState.emit('active');
}

function signInAsAnotherUser(phone, simulation) {
  simulation.startSignIn(phone, simulation.random.pickItem(phone.accounts));
}

/** `[weight, fault(phone, simulation)]` pairs. */
export const PHONE_FAULTS = [
  [1, killApp],
  [6, killAppAroundWrite],
  [2, failStorageRead],
  [1, fillStorage],
  [1, stallStorage],
  [3, setWrongClock],
  [4, toggleConnection],
  [1, foregroundApp],
  [3, signInAsAnotherUser],
];
