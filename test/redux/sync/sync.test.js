import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { selectIndexRows, selectRecord } from '../../../src/redux/records/recordSelectors.js';
import { openRecord } from '../../../src/redux/records/recordThunks.js';
import { selectSyncStatus } from '../../../src/redux/sync/syncSelectors.js';
import { rejectAsOffline } from '../../support/createTestServices.js';
import {
  approveEstimate,
  createEstimate,
  editEstimate,
  invoiceEstimate,
  listEstimateRows,
} from '../../support/phoneActions.js';
import { startTestServer } from '../../support/testServer.js';
import { startSyncedPhones } from './syncFixture.js';

let server;
let ownerPhone;
let phone;
let id;
let findOnServer;

const getStatus = () => selectSyncStatus(phone.getState());

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  server.clock.set(Date.now());
  ({ id, phone, ownerPhone, findOnServer } = await startSyncedPhones(server));
});

test('an idle sync is one small request', async () => {
  const bodies = [];
  phone.interceptRequest = (config, send) => bodies.push(config.data) && send();
  await phone.sync();
  expect(bodies).toHaveLength(1);
  expect(bodies[0].length).toBeLessThan(200);
});

describe('a synced edit of an open estimate', () => {
  const editHood = (riCents) => editEstimate(phone, id, { panels: { hood: { riCents } } });

  beforeEach(async () => {
    await phone.dispatch(openRecord({ kind: 'estimate', id }));
    await editHood(7_000);
    await phone.sync();
  });

  test('is in its list row after a restart', async () => {
    phone.setOnline(false);
    await phone.restart();
    expect(listEstimateRows(phone).find((row) => row.id === id).total).toBe(7_000);
  });

  test('lets the next edit and sync rewrite only the record and the cursor', async () => {
    const [storedValues] = phone.services.storage.databases.values();
    const previousValues = new Map(storedValues);
    await editHood(9_000);
    await phone.sync();
    const changedEntries = [...storedValues].filter(
      ([key, value]) => value !== previousValues.get(key),
    );
    expect(changedEntries.map(([key]) => key).sort()).toEqual(['cursor', `record/estimate/${id}`]);
  });
});

test('offline edits of different fields both survive on both phones', async () => {
  await editEstimate(phone, id, { panels: { hood: { aluminum: true } } });
  await editEstimate(ownerPhone, id, { panels: { hood: { note: 'Crease' } } });
  for (const syncingPhone of [phone, ownerPhone, phone]) await syncingPhone.sync();
  const estimate = await phone.loadRecord('estimate', id);
  expect(estimate.panels.hood).toEqual({ riCents: 5_000, aluminum: true, note: 'Crease' });
  expect(await ownerPhone.loadRecord('estimate', id)).toEqual(estimate);
});

test('an edit made after seeing another beats it, whatever the clocks say', async () => {
  phone.services.clock.setSkew(3_000 * DAY_MS);
  await editEstimate(phone, id, { color: 'Red' });
  await phone.sync();
  await ownerPhone.sync();
  ownerPhone.services.clock.setSkew(-3_000 * DAY_MS);
  await editEstimate(ownerPhone, id, { color: 'Blue' });
  await ownerPhone.sync();
  expect((await findOnServer(id)).color).toBe('Blue');
});

test('a command whose reply is lost applies once', async () => {
  await approveEstimate(phone, id);
  phone.interceptRequest = (config, send) => send().then(rejectAsOffline);
  expect(await phone.sync()).toBe(false);
  phone.interceptRequest = (config, send) => send();
  await phone.sync();
  expect(Object.keys((await findOnServer(id)).approvals)).toHaveLength(1);
});

test('an edit during a sync stays pending and never flickers back', async () => {
  await phone.dispatch(openRecord({ kind: 'estimate', id }));
  await editEstimate(phone, id, { color: 'Red' });
  const shownColors = new Set();
  phone.interceptRequest = async (config, send) => {
    await editEstimate(phone, id, { color: 'Blue' });
    phone.store.subscribe(() =>
      shownColors.add(selectRecord(phone.getState(), 'estimate', id).color),
    );
    return send();
  };
  await phone.sync();
  expect([...shownColors]).toEqual(['Blue']);
  expect(getStatus().pendingCount).toBe(1);
});

test('create, edit, approve and invoice, all offline, sync cleanly after a restart', async () => {
  phone.setOnline(false);
  const offlineId = await createEstimate(phone);
  await editEstimate(phone, offlineId, { panels: { roof: { riCents: 7_500 } } });
  await approveEstimate(phone, offlineId);
  await invoiceEstimate(phone, offlineId);
  await phone.restart();
  phone.setOnline(true);
  await phone.sync();
  expect(await findOnServer(offlineId)).toMatchObject({ status: 'invoiced', total: 7_500 });
  expect(getStatus()).toMatchObject({ pendingCount: 0, refusedCount: 0 });
});

test('the status tells an offline phone from an unreachable server', async () => {
  phone.interceptRequest = rejectAsOffline;
  await phone.sync();
  expect(getStatus().problem).toBe('unreachable');
  phone.setOnline(false);
  expect(getStatus().problem).toBe('offline');
});

test('a wrong offline hint does not stop syncing', async () => {
  phone.services.network.emit(false);
  await editEstimate(phone, id, { color: 'Red' });
  await phone.sync();
  expect(getStatus()).toMatchObject({ problem: null, pendingCount: 0 });
});

test('VIN digests are purged after 60 days', async () => {
  await editEstimate(phone, id, { vin: '5FNRL38488B411196' });
  await phone.sync();
  expect(selectIndexRows(phone.getState(), 'vinDigest')).toHaveLength(1);
  server.clock.advance(61 * DAY_MS);
  await phone.sync();
  expect(selectIndexRows(phone.getState(), 'vinDigest')).toEqual([]);
});
