import { setImmediate as flushPromises } from 'node:timers/promises';
import { createSyncScheduler } from '../../../src/redux/sync/createSyncScheduler.js';
import { createManualClock } from '../../support/manualClock.js';

let clock;
let scheduler;
let runTimesMs;
let runOutcome;

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    clock.advance(1_000);
    await flushPromises();
  }
}

beforeEach(() => {
  clock = createManualClock(() => 0);
  runTimesMs = [];
  runOutcome = true;
  async function runSync() {
    runTimesMs.push(clock.now());
    return runOutcome;
  }
  scheduler = createSyncScheduler({ clock, runSync });
});

test('a burst of changes causes one run, a second after the first', async () => {
  scheduler.scheduleAfterChange();
  scheduler.scheduleAfterChange();
  await advanceSeconds(10);
  expect(runTimesMs).toEqual([1_000]);
});

test('polls while idle', async () => {
  await scheduler.runNow();
  await advanceSeconds(60);
  expect(runTimesMs).toEqual([0, 30_000, 60_000]);
});

test('backs off after failures', async () => {
  runOutcome = false;
  await scheduler.runNow();
  await advanceSeconds(12);
  expect(runTimesMs).toEqual([0, 2_000, 6_000, 12_000]);
});

test('keeps retrying at least once a minute', async () => {
  runOutcome = false;
  await scheduler.runNow();
  await advanceSeconds(1_000);
  expect(runTimesMs.at(-1)).toBeGreaterThan(940_000);
});

test('requests during a run share one further run', async () => {
  await Promise.all([scheduler.runNow(), scheduler.runNow(), scheduler.runNow()]);
  expect(runTimesMs).toHaveLength(2);
});

test('a change during a run is sent a second after it', async () => {
  const run = scheduler.runNow();
  scheduler.scheduleAfterChange();
  await run;
  await advanceSeconds(5);
  expect(runTimesMs).toEqual([0, 1_000]);
});

test('runs no more once stopped', async () => {
  scheduler.runNow();
  scheduler.stop();
  await advanceSeconds(60);
  expect(runTimesMs).toEqual([0]);
});
