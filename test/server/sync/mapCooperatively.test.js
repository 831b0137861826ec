import { mapCooperatively } from '../../../server/sync/mapCooperatively.js';

const blockThread = (durationMs) =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);

test('the event loop runs other work between two slow items', async () => {
  const events = [];
  setImmediate(() => events.push('other work'));
  await mapCooperatively(['first', 'second'], (item) => {
    blockThread(2);
    events.push(item);
  });
  expect(events).toEqual(['first', 'other work', 'second']);
});
