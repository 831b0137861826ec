import { createStorageArea } from '../../../src/redux/localStore/createStorageArea.js';
import { OrderedStorage } from '../../../src/redux/localStore/OrderedStorage.js';
import { createManualClock } from '../../support/manualClock.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

test('an area holds only its own values', async () => {
  const store = createMemoryStorage().open('store');
  const openArea = (namespace) =>
    createStorageArea(new OrderedStorage({ store, clock: createManualClock() }), namespace);
  await openArea('first').write('key', { count: 1 });
  await openArea('second').write('key', { count: 2 });
  expect(await openArea('first').readAll()).toEqual({ key: { count: 1 } });
});
