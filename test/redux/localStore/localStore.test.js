import { selectLocalFlag, setLocalFlag } from '../../../src/redux/flags/flagsSlice.js';
import { dropLocalCopy, openLocalStore } from '../../../src/redux/localStore/localStoreThunks.js';
import { issueNumber } from '../../../src/redux/records/recordThunks.js';
import { selectSyncStatus } from '../../../src/redux/sync/syncSelectors.js';
import { createFaultyStorage, throwStorageError } from '../../support/faultyStorage.js';
import {
  buildDownloadedEstimates,
  createEstimate,
  editEstimate,
  listEstimateRows,
} from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

let storage;
let phone;
let storedValues;

const listEstimateIds = () => listEstimateRows(phone).map(({ id }) => id);

beforeEach(async () => {
  storage = createFaultyStorage();
  phone = await startOfflineTestPhone({ storage, records: buildDownloadedEstimates(3) });
  [storedValues] = storage.databases.values();
});

describe('after a restart', () => {
  test('an estimate made offline is listed first', async () => {
    const id = await createEstimate(phone);
    await phone.restart();
    expect(listEstimateIds()).toEqual([id, 'estimate-0', 'estimate-1', 'estimate-2']);
  });

  test('numbers continue', async () => {
    expect(await phone.dispatch(issueNumber('estimate'))).toBe('A-1001');
    await phone.restart();
    expect(await phone.dispatch(issueNumber('estimate'))).toBe('A-1002');
  });

  test('flags are kept', async () => {
    await phone.dispatch(setLocalFlag({ name: 'diagramGuideSeen', value: true }));
    await phone.restart();
    expect(selectLocalFlag(phone.getState(), 'diagramGuideSeen')).toBe(true);
  });
});

describe('a failed write', () => {
  beforeEach(() => {
    storage.hooks.beforeWrite = throwStorageError;
  });

  test('shows in the sync status', async () => {
    editEstimate(phone, 'estimate-0', { color: 'Red' });
    await phone.sync();
    expect(selectSyncStatus(phone.getState()).hasWriteFailure).toBe(true);
  });

  test('is retried on a timer', async () => {
    const saving = editEstimate(phone, 'estimate-0', { color: 'Red' });
    await phone.sync();
    storage.hooks.beforeWrite = null;
    phone.services.clock.advance(5_000);
    await saving;
    expect(storedValues.get('record/estimate/estimate-0')).toContain('Red');
  });

  test('holds back a number until its count is saved', async () => {
    const shownNumbers = [];
    const issuing = phone
      .dispatch(issueNumber('estimate'))
      .then((number) => shownNumbers.push(number));
    await phone.sync();
    expect(shownNumbers).toEqual([]);

    storage.hooks.beforeWrite = null;
    phone.services.clock.advance(5_000);
    await issuing;
    expect(shownNumbers).toEqual(['A-1001']);
  });

  test('refuses a number whose count is saved only after sign-out', async () => {
    const issuing = phone.dispatch(issueNumber('estimate'));
    await phone.close();

    storage.hooks.beforeWrite = null;
    phone.services.clock.advance(5_000);

    await expect(issuing).rejects.toMatchObject({ code: 'signed_out' });
  });

  test('loses nothing across a sign-out and sign-in', async () => {
    editEstimate(phone, 'estimate-0', { color: 'Red' });
    await phone.close();
    await phone.dispatch(openLocalStore({ user: phone.user }));
    expect(await phone.loadRecord('estimate', 'estimate-0')).toMatchObject({ color: 'Red' });
  });
});

describe('a failed read', () => {
  test.each(['meta', 'cursor', 'journal/0', 'index/estimate/0'])(
    'of %s fails the opening and changes nothing',
    async (failingKey) => {
      const expectedValues = new Map(storedValues);
      storage.hooks.beforeRead = (keys) => keys.includes(failingKey) && throwStorageError();
      await expect(phone.restart()).rejects.toMatchObject({ name: 'LocalReadError' });
      expect(storedValues).toEqual(expectedValues);
    },
  );

  function editUnreadableEstimate() {
    storage.hooks.beforeRead = throwStorageError;
    return editEstimate(phone, 'estimate-0', { color: 'Red' });
  }

  test('of a record rejects its edit', async () => {
    await expect(editUnreadableEstimate()).rejects.toMatchObject({ name: 'LocalReadError' });
  });

  test('of a record shows in the sync status', async () => {
    await editUnreadableEstimate().catch(() => {});
    expect(selectSyncStatus(phone.getState()).hasReadFailure).toBe(true);
  });
});

test('a store from a newer app is refused and left intact', async () => {
  storedValues.set('meta', JSON.stringify({ version: 2, series: 'A' }));
  const expectedValues = new Map(storedValues);
  await expect(phone.restart()).rejects.toMatchObject({ name: 'StoreVersionError' });
  expect(storedValues).toEqual(expectedValues);
});

test('a new store does not open without a number series', async () => {
  const opening = phone.dispatch(openLocalStore({ user: { ...phone.user, id: 'another-user' } }));
  await expect(opening).rejects.toMatchObject({ kind: 'network' });
});

describe('dropping the local copy', () => {
  test('keeps only records with unsynced work when asked to', async () => {
    await editEstimate(phone, 'estimate-1', { color: 'Red' });
    await phone.dispatch(dropLocalCopy({ user: phone.user, keepUnsynced: true }));
    expect([...storedValues.values()].join()).not.toContain('estimate-0');
    await phone.restart();
    expect(listEstimateRows(phone)).toMatchObject([{ id: 'estimate-1', color: 'Red' }]);
  });

  test('otherwise leaves nothing', async () => {
    await editEstimate(phone, 'estimate-1', { color: 'Red' });
    await phone.dispatch(dropLocalCopy({ user: phone.user, keepUnsynced: false }));
    expect([...storedValues.keys()]).toEqual([]);
  });
});
