import { mapCooperatively } from '../../../server/sync/mapCooperatively.js';

const blockThread = (durationMs) =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);

test('the event loop runs other work between two slow items', async () => {
  const events = [];
  await mapCooperatively(['first', 'second'], (item) => {
    if (item === 'first') setImmediate(() => events.push('other work'));
    blockThread(2);
    events.push(item);
  });
  expect(events).toEqual(['first', 'other work', 'second']);
});
