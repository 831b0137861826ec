import { mapCooperatively } from '../../../server/sync/mapCooperatively.js';

test('the event loop runs other work between two items', async () => {
  const events = [];
  setImmediate(() => events.push('other work'));
  await mapCooperatively(['first', 'second'], (item) => events.push(item));
  expect(events).toEqual(['first', 'other work', 'second']);
});
