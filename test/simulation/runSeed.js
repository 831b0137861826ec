import { selectSessionStatus } from '../../src/redux/session/sessionSelectors.js';
import { BUSINESS_FAULTS, restoreBackup, takeBackup } from './businessFaults.js';
import { checkConvergence } from './checkConvergence.js';
import { checkInvoices, checkNumbersAreUnique } from './checkInvoices.js';
import { checkRunningPhone } from './checkPhone.js';
import { checkPhotosAreUploaded } from './checkPhotos.js';
import { checkSavedChanges } from './checkSavedChanges.js';
import { deliverLateRequest, NETWORK_FAULTS } from './networkFaults.js';
import { PHONE_FAULTS } from './phoneFaults.js';
import { Simulation } from './Simulation.js';
import { ACTIONS_BY_ROLE } from './userActions.js';
import { UserSession } from './UserSession.js';

const STEP_COUNT = 30;
const ACTIONS_PER_STEP = 3;
const SEEDS_PER_RESTORE = 4;

function startUserAction(simulation) {
  const { random, phones } = simulation;
  const phone = random.pickItem(phones);
  const user = phone.getUser();
  if (user) {
    const runAction = random.pickWeighted(ACTIONS_BY_ROLE[user.role]);
    const session = new UserSession(simulation, phone);
    simulation.trace.push(`${runAction.name} ${phone.name} as ${user.email}`);
    simulation.startTask(Promise.resolve().then(() => runAction(session, simulation)));
  } else if (selectSessionStatus(phone.getState()) !== 'restoring') {
    simulation.startSignIn(phone, random.pickItem(phone.accounts));
  }
}

async function runFault(simulation, injectFault, target) {
  simulation.countEvent(injectFault.name, (target?.phone ?? target)?.name);
  await (target ? injectFault(target, simulation) : injectFault(simulation));
  await simulation.runPhones();
}

async function injectFaults(simulation) {
  const { network, pendingRecoveries, phones, random } = simulation;
  if (random.drawBoolean(0.45)) {
    await runFault(simulation, random.pickWeighted(PHONE_FAULTS), random.pickItem(phones));
  }
  if (random.drawBoolean(0.25)) random.pickItem(phones).faults.clear();
  if (random.drawBoolean(0.015)) await runFault(simulation, random.pickWeighted(BUSINESS_FAULTS));
  if (random.drawBoolean(0.15) && pendingRecoveries.length > 0) {
    await runFault(simulation, pendingRecoveries.shift());
  }
  if (random.drawBoolean(0.1) && network.delayedRequests.length > 0) {
    await runFault(simulation, deliverLateRequest);
  }
}

/** Most traffic moves on in each step. The rest stays in flight while users go on working. */
async function moveTraffic(simulation) {
  const { network, random } = simulation;
  while (network.exchanges.length > 0 && random.drawBoolean(0.8)) {
    const exchange = random.pickItem(network.exchanges);
    if (!exchange.response && random.drawBoolean(0.25)) {
      await runFault(simulation, random.pickWeighted(NETWORK_FAULTS), exchange);
    } else {
      const direction = exchange.response ? `reply ${exchange.response.status} to` : 'request from';
      simulation.trace.push(`  ${exchange.config.url} ${direction} ${exchange.phone.name}`);
      await network.advanceExchange(exchange);
      await simulation.runPhones();
    }
  }
}

async function runSteps(simulation, { hasRestore }) {
  const { phones, random } = simulation;
  phones.forEach((phone) => phone.launchApp());
  phones.forEach((phone) => simulation.startSignIn(phone, random.pickItem(phone.accounts)));
  await simulation.deliverAllTraffic();

  const backupStep = random.drawInteger(0, STEP_COUNT / 2);
  const restoreStep = random.drawInteger(backupStep + 1, STEP_COUNT - 1);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    if (hasRestore && step === backupStep) await runFault(simulation, takeBackup);
    if (hasRestore && step === restoreStep) await runFault(simulation, restoreBackup);
    await injectFaults(simulation);
    for (let count = 0; count < ACTIONS_PER_STEP; count += 1) {
      startUserAction(simulation);
      await simulation.runPhones();
    }
    await simulation.advanceTime(random.drawInteger(200, 6_000));
    await moveTraffic(simulation);
    phones.forEach((phone) => checkRunningPhone(simulation, phone));
  }
}

/** Runs one seed. Resolves with `{seed, counts}`, plus `failure` and `trace` if a check failed. */
export async function runSeed(backend, seed) {
  await backend.reset();
  const simulation = new Simulation(backend, seed);
  try {
    await runSteps(simulation, { hasRestore: seed % SEEDS_PER_RESTORE === 0 });
    await checkConvergence(simulation);
    const recordRows = await backend.readRecordRows();
    const records = recordRows.map(({ record }) => record);
    checkSavedChanges(simulation, records);
    checkInvoices(simulation, records);
    checkNumbersAreUnique(recordRows);
    await checkPhotosAreUploaded(simulation, recordRows);
    return { seed, counts: simulation.counts };
  } catch (error) {
    return { seed, counts: simulation.counts, failure: error.stack, trace: simulation.trace };
  }
}
