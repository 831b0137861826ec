import { createStorageArea } from '../../../src/redux/localStore/createStorageArea.js';
import { DurableKeySet } from '../../../src/redux/localStore/DurableKeySet.js';
import { OrderedStorage } from '../../../src/redux/localStore/OrderedStorage.js';
import { AREA_KEYS_PREFIX } from '../../../src/redux/localStore/storageKeys.js';
import { throwStorageError } from '../../support/faultyStorage.js';
import { createManualClock } from '../../support/manualClock.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

let store;

async function openArea(namespace) {
  const storage = new OrderedStorage({ store, clock: createManualClock() });
  const areaKeys = await DurableKeySet.load(storage, AREA_KEYS_PREFIX);
  return createStorageArea({ storage, areaKeys }, namespace);
}

beforeEach(async () => {
  store = createMemoryStorage().open('store');
  await (await openArea('first')).write('key', { count: 1 });
});

test('an area holds only its own values', async () => {
  await (await openArea('second')).write('key', { count: 2 });
  expect(await (await openArea('first')).readAll()).toEqual({ key: { count: 1 } });
});

test("reading an area does not list the store's keys", async () => {
  store.getAllKeys = throwStorageError;
  expect(await (await openArea('first')).readAll()).toEqual({ key: { count: 1 } });
});

test('a removed value stays removed after a restart', async () => {
  await (await openArea('first')).remove('key');
  expect(await (await openArea('first')).readAll()).toEqual({});
});
