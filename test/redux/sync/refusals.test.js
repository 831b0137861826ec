import { discardRefusal, saveRefusalAsDrafts } from '../../../src/redux/sync/refusalThunks.js';
import { selectRefusals, selectSyncStatus } from '../../../src/redux/sync/syncSelectors.js';
import { createEstimate, editEstimate, invoiceEstimate } from '../../support/phoneActions.js';
import { startTestServer } from '../../support/testServer.js';
import { startSyncedPhones } from './syncFixture.js';

let server;
let phone;
let id;
let laterId;
let findOnServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('an edit that the server refuses', () => {
  beforeEach(async () => {
    const { ownerPhone, ...fixture } = await startSyncedPhones(server);
    ({ id, phone, findOnServer } = fixture);
    await editEstimate(phone, id, { panels: { roof: { riCents: 2_000 } } });
    await editEstimate(phone, id, { color: 'Red' });
    laterId = await createEstimate(phone);
    await invoiceEstimate(ownerPhone, id);
    await ownerPhone.sync();
    await phone.sync();
  });

  test("gives way to the server's copy", async () => {
    expect(await phone.loadRecord('estimate', id)).toEqual(await findOnServer(id));
  });

  test('leaves the queue', () => {
    expect(selectSyncStatus(phone.getState()).pendingCount).toBe(0);
  });

  test('does not hold up the changes behind it', async () => {
    expect(await findOnServer(laterId)).toBeDefined();
  });

  test('stays on the phone with its reason, once for the estimate', async () => {
    await phone.restart();
    expect(selectRefusals(phone.getState())).toMatchObject([
      { message: 'This estimate is invoiced, so only the account owner can change it' },
    ]);
  });

  test('can be saved as a new draft', async () => {
    const [refusal] = selectRefusals(phone.getState());
    const [draft] = await phone.dispatch(saveRefusalAsDrafts(refusal.id));
    await phone.sync();
    expect(await findOnServer(draft.id)).toMatchObject({
      status: 'draft',
      color: 'Red',
      total: 7_000,
    });
  });

  test('can be discarded for good', async () => {
    await phone.dispatch(discardRefusal(selectRefusals(phone.getState())[0].id));
    await phone.restart();
    expect(selectRefusals(phone.getState())).toEqual([]);
  });
});
