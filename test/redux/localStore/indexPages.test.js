import { createFaultyStorage } from '../../support/faultyStorage.js';
import {
  buildDownloadedEstimates,
  editEstimate,
  listEstimateRows,
} from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const ESTIMATES = buildDownloadedEstimates(300);

let phone;
let storedValues;

beforeEach(async () => {
  const storage = createFaultyStorage();
  phone = await startOfflineTestPhone({ storage, records: ESTIMATES });
  [storedValues] = storage.databases.values();
});

const listIds = (records) => records.map(({ id }) => id);

test.each([
  ['newest', 'index/estimate/0'],
  ['oldest', 'index/estimate/-2'],
])('an index whose %s page does not parse is rebuilt', async (_, pageKey) => {
  storedValues.set(pageKey, storedValues.get(pageKey).slice(0, 100));
  await phone.restart();
  expect(listIds(listEstimateRows(phone))).toEqual(listIds(ESTIMATES));
});

test('a rebuilt index shows unsynced edits', async () => {
  await editEstimate(phone, 'estimate-0', { customerName: 'Unsynced name' });
  storedValues.set('index/estimate/-2', '[');
  await phone.restart();
  expect(listEstimateRows(phone)[0].customerName).toBe('Unsynced name');
});

test('a rebuild that an app kill interrupted runs again', async () => {
  storedValues.set('index/estimate', JSON.stringify({ first: 0, last: 2, isRebuilding: true }));
  await phone.restart();
  expect(listIds(listEstimateRows(phone))).toEqual(listIds(ESTIMATES));
});
