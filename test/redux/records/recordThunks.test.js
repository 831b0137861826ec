import { openLocalStore } from '../../../src/redux/localStore/localStoreThunks.js';
import { selectIsIndexLoaded, selectRecord } from '../../../src/redux/records/recordSelectors.js';
import { closeRecord, openRecord } from '../../../src/redux/records/recordThunks.js';
import { selectSyncStatus } from '../../../src/redux/sync/syncSelectors.js';
import { createFaultyStorage } from '../../support/faultyStorage.js';
import {
  approveEstimate,
  buildDownloadedEstimates,
  editEstimate,
  listEstimateRows,
} from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const REFERENCE = { kind: 'estimate', id: 'estimate-0' };
const ESTIMATES = buildDownloadedEstimates(300);

let storage;
let phone;

const editHood = (fields) => editEstimate(phone, REFERENCE.id, { panels: { hood: fields } });
const getEstimate = () => selectRecord(phone.getState(), REFERENCE.kind, REFERENCE.id);

function listStoredHoodEdits() {
  const [storedValues] = storage.databases.values();
  const { edits } = JSON.parse(storedValues.get('record/estimate/estimate-0'));
  return edits.map(({ change }) => change.patch.panels.hood);
}

beforeEach(async () => {
  storage = createFaultyStorage();
  phone = await startOfflineTestPhone({ storage, records: ESTIMATES });
  await phone.dispatch(openRecord(REFERENCE));
});

describe('an edit of an open record', () => {
  test('is in Redux synchronously', () => {
    editHood({ riCents: 5_000 });
    expect(getEstimate().total).toBe(5_000);
  });

  test('keeps the identity of the other panels', () => {
    editEstimate(phone, REFERENCE.id, { panels: { roof: { dime: 1 } } });
    const { roof } = getEstimate().panels;
    editHood({ dime: 1 });
    expect(getEstimate().panels.roof).toBe(roof);
  });

  test('writes only the journal and that record', async () => {
    const writtenKeys = [];
    storage.hooks.beforeWrite = (key) => writtenKeys.push(key);
    await editHood({ dime: 1 });
    expect(writtenKeys).toEqual(['journal/0', 'record/estimate/estimate-0']);
  });

  test('notifies subscribers once', () => {
    let notificationCount = 0;
    phone.store.subscribe(() => (notificationCount += 1));
    editHood({ dime: 1 });
    expect(notificationCount).toBe(1);
  });

  test('leaves the list rows alone', async () => {
    const rows = listEstimateRows(phone);
    await editHood({ riCents: 5_000 });
    expect(listEstimateRows(phone)).toBe(rows);
  });

  test('reaches the list when the record closes', async () => {
    await editHood({ riCents: 5_000 });
    phone.dispatch(closeRecord(REFERENCE));
    expect(listEstimateRows(phone)[0].total).toBe(5_000);
  });

  test('that the rules refuse is rejected and not queued', async () => {
    await expect(editHood({ dime: 1_000 })).rejects.toMatchObject({ code: 'invalid_input' });
    expect(selectSyncStatus(phone.getState()).pendingCount).toBe(0);
  });
});

test('a closed record leaves Redux once 20 others have been closed', async () => {
  phone.dispatch(closeRecord(REFERENCE));
  for (const { kind, id } of ESTIMATES.slice(1, 21)) {
    await phone.dispatch(openRecord({ kind, id }));
    phone.dispatch(closeRecord({ kind, id }));
  }
  expect(getEstimate()).toBeUndefined();
});

describe('a superseded edit', () => {
  test('is dropped', async () => {
    await Promise.all([1, 2, 3].map((dime) => editHood({ dime })));
    expect(listStoredHoodEdits()).toEqual([{ dime: 3 }]);
  });

  test('stays if it also sets another field', async () => {
    await editHood({ dime: 1, nickel: 1 });
    await editHood({ dime: 2 });
    expect(listStoredHoodEdits()).toEqual([{ dime: 1, nickel: 1 }, { dime: 2 }]);
  });

  test('stays if a command lies between', async () => {
    await editHood({ riCents: 100 });
    await approveEstimate(phone, REFERENCE.id);
    await editHood({ riCents: 200 });
    expect(listStoredHoodEdits()).toEqual([{ riCents: 100 }, { riCents: 200 }]);
  });

  test('stays if a request may have carried it', async () => {
    await editHood({ dime: 1 });
    await phone.sync();
    await editHood({ dime: 2 });
    expect(listStoredHoodEdits()).toEqual([{ dime: 1 }, { dime: 2 }]);
  });
});

describe('opening a large store', () => {
  const listIds = (records) => records.map(({ id }) => id);

  test('shows the newest rows before older pages are read', async () => {
    await phone.close();
    storage.hooks.beforeRead = (keys) =>
      keys.includes('index/estimate/-2') && new Promise(() => {});
    await phone.dispatch(openLocalStore({ user: phone.user }));
    expect(listIds(listEstimateRows(phone))).toEqual(listIds(ESTIMATES.slice(0, 256)));
    expect(selectIsIndexLoaded(phone.getState(), 'estimate')).toBe(false);
  });

  test('loads the remaining rows by itself, offline', async () => {
    await phone.restart();
    expect(listIds(listEstimateRows(phone))).toEqual(listIds(ESTIMATES));
  });

  test('reads no details of synced estimates', async () => {
    const readKeys = [];
    storage.hooks.beforeRead = (keys) => readKeys.push(...keys);
    await phone.restart();
    expect(readKeys.filter((key) => key.startsWith('record/'))).toEqual([]);
  });
});
