import { selectSessionStatus } from '../../src/redux/session/sessionSelectors.js';
import { BUSINESS_FAULTS, restoreBackup, takeBackup } from './businessFaults.js';
import { checkInvoices, checkNumbersAreUnique } from './checkInvoices.js';
import { checkRunningPhone } from './checkPhone.js';
import { checkPhotosAreUploaded } from './checkPhotos.js';
import { checkSavedChanges } from './checkSavedChanges.js';
import { healWorld } from './healWorld.js';
import { deliverLateRequest, NETWORK_FAULTS } from './networkFaults.js';
import { PHONE_FAULTS } from './phoneFaults.js';
import { ACTIONS_BY_ROLE } from './userActions.js';
import { UserSession } from './UserSession.js';
import { World } from './World.js';

const STEP_COUNT = 30;
const ACTIONS_PER_STEP = 3;
const SEEDS_PER_RESTORE = 4;

function startUserAction(world) {
  const { random, phones } = world;
  const phone = random.pickItem(phones);
  const user = phone.getUser();
  if (user) {
    const runAction = random.pickWeighted(ACTIONS_BY_ROLE[user.role]);
    const session = new UserSession(world, phone);
    world.trace.push(`${runAction.name} ${phone.name} as ${user.email}`);
    world.startTask(Promise.resolve().then(() => runAction(session, world)));
  } else if (selectSessionStatus(phone.getState()) !== 'restoring') {
    world.startSignIn(phone, random.pickItem(phone.accounts));
  }
}

async function runFault(world, injectFault, target) {
  world.countEvent(injectFault.name, (target?.phone ?? target)?.name);
  await (target ? injectFault(target, world) : injectFault(world));
  await world.runPhones();
}

async function injectFaults(world) {
  const { network, pendingRecoveries, phones, random } = world;
  if (random.drawBoolean(0.45)) {
    await runFault(world, random.pickWeighted(PHONE_FAULTS), random.pickItem(phones));
  }
  if (random.drawBoolean(0.25)) random.pickItem(phones).faults.clear();
  if (random.drawBoolean(0.015)) await runFault(world, random.pickWeighted(BUSINESS_FAULTS));
  if (random.drawBoolean(0.15) && pendingRecoveries.length > 0) {
    await runFault(world, pendingRecoveries.shift());
  }
  if (random.drawBoolean(0.1) && network.delayedRequests.length > 0) {
    await runFault(world, deliverLateRequest);
  }
}

/** Most traffic moves on in each step. The rest stays in flight while users go on working. */
async function moveTraffic(world) {
  const { network, random } = world;
  while (network.exchanges.length > 0 && random.drawBoolean(0.8)) {
    const exchange = random.pickItem(network.exchanges);
    if (!exchange.response && random.drawBoolean(0.25)) {
      await runFault(world, random.pickWeighted(NETWORK_FAULTS), exchange);
    } else {
      const direction = exchange.response ? `reply ${exchange.response.status} to` : 'request from';
      world.trace.push(`  ${exchange.config.url} ${direction} ${exchange.phone.name}`);
      await network.advanceExchange(exchange);
      await world.runPhones();
    }
  }
}

async function runSteps(world, { hasRestore }) {
  const { phones, random } = world;
  phones.forEach((phone) => phone.launchApp());
  phones.forEach((phone) => world.startSignIn(phone, random.pickItem(phone.accounts)));
  await world.deliverAllTraffic();

  const backupStep = random.drawInteger(0, STEP_COUNT / 2);
  const restoreStep = random.drawInteger(backupStep + 1, STEP_COUNT - 1);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    if (hasRestore && step === backupStep) await runFault(world, takeBackup);
    if (hasRestore && step === restoreStep) await runFault(world, restoreBackup);
    await injectFaults(world);
    for (let count = 0; count < ACTIONS_PER_STEP; count += 1) {
      startUserAction(world);
      await world.runPhones();
    }
    await world.advanceTime(random.drawInteger(200, 6_000));
    await moveTraffic(world);
    phones.forEach((phone) => checkRunningPhone(world, phone));
  }
}

/** Runs one seed. Resolves with `{seed, counts}`, plus `failure` and `trace` if a check failed. */
export async function runSeed(backend, seed) {
  await backend.reset();
  const world = new World(backend, seed);
  try {
    await runSteps(world, { hasRestore: seed % SEEDS_PER_RESTORE === 0 });
    await healWorld(world);
    const recordRows = await backend.readRecordRows();
    const records = recordRows.map(({ record }) => record);
    checkSavedChanges(world, records);
    checkInvoices(world, records);
    checkNumbersAreUnique(recordRows);
    await checkPhotosAreUploaded(world, recordRows);
    return { seed, counts: world.counts };
  } catch (error) {
    return { seed, counts: world.counts, failure: error.stack, trace: world.trace };
  }
}
