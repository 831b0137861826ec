import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { ChangeClock } from '../../../src/redux/localStore/ChangeClock.js';
import { createManualClock } from '../../support/manualClock.js';

const SERVER_TIME = '2027-01-08T12:00:00.000Z';
const YEAR_MS = 365 * DAY_MS;

let clock;
let changeClock;

beforeEach(() => {
  clock = createManualClock(() => Date.parse(SERVER_TIME));
  changeClock = new ChangeClock({ clock, offsetMs: 0, pendingTimestamps: [] });
});

test.each([-3 * YEAR_MS, 3 * YEAR_MS])('corrects a clock that is off by %i ms', (skewMs) => {
  clock.setSkew(skewMs);
  changeClock.observeServerTime(SERVER_TIME);
  clock.advance(5_000);
  expect(changeClock.issueTimestamp()).toBe('2027-01-08T12:00:05.000Z');
});

test('never goes backwards when the clock is set back', () => {
  changeClock.issueTimestamp();
  clock.setSkew(-YEAR_MS);
  expect(changeClock.issueTimestamp()).toBe('2027-01-08T12:00:00.001Z');
});

test('continues after the timestamps of an earlier run', () => {
  const pendingTimestamps = ['2027-02-01T00:00:00.000Z'];
  changeClock = new ChangeClock({ clock, offsetMs: 0, pendingTimestamps });
  expect(changeClock.issueTimestamp()).toBe('2027-02-01T00:00:00.001Z');
});

test('beats the record that the user saw', () => {
  expect(changeClock.issueTimestamp('2027-01-08T13:00:00.000Z')).toBe('2027-01-08T13:00:00.001Z');
});

test('a record with a future timestamp does not affect other records', () => {
  changeClock.issueTimestamp('2030-01-01T00:00:00.000Z');
  expect(changeClock.issueTimestamp()).toBe('2027-01-08T12:00:00.001Z');
});

test('recovers at the next sync from a clock that was years ahead', () => {
  clock.setSkew(3 * YEAR_MS);
  changeClock.issueTimestamp();
  changeClock.observeServerTime(SERVER_TIME);
  expect(changeClock.issueTimestamp()).toBe('2027-01-08T12:00:00.001Z');
});
