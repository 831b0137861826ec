import { DAY_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { signOut } from '../../../src/redux/session/authThunks.js';
import { selectIsUpdateNoticeShown } from '../../../src/redux/session/sessionSelectors.js';
import { updatePostponed } from '../../../src/redux/session/sessionSlice.js';
import {
  checkSubscription,
  restoreSubscription,
} from '../../../src/redux/session/sessionThunks.js';
import { createRecordingBilling } from '../../support/createRecordingBilling.js';
import { startSessionPhone } from '../../support/sessionPhone.js';
import { startTestServer } from '../../support/testServer.js';

const SEVEN_DAYS_MS = 7 * DAY_MS;

let server;
let owner;
let phone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ owner } = await server.createTeam());
  phone = await startSessionPhone(server);
  await phone.signIn(owner);
});

describe('the subscription check', () => {
  async function startRecordingPhone() {
    const billing = createRecordingBilling(owner.user);
    const recordingPhone = await startSessionPhone(server, { billing });
    await recordingPhone.signIn(owner);
    return { billing, recordingPhone };
  }

  test('asks Billing at sign-in and on each foreground', async () => {
    const { billing, recordingPhone } = await startRecordingPhone();
    await recordingPhone.enterForeground();
    await recordingPhone.enterForeground();
    expect(billing.calls).toEqual(['getStatus', 'getStatus', 'getStatus']);
  });

  test('merges overlapping foregrounds into one call', async () => {
    const { billing, recordingPhone } = await startRecordingPhone();
    billing.calls.length = 0;
    await Promise.all([recordingPhone.enterForeground(), recordingPhone.enterForeground()]);
    expect(billing.calls).toEqual(['getStatus']);
  });

  test('never signs out without a network', async () => {
    await server.setSubscription(owner.orgId, 'canceled');
    phone.isOnline = false;
    await phone.enterForeground();
    expect(phone.getSession().status).toBe('signedIn');
  });

  test.each([
    ['just under', 'signedIn', SEVEN_DAYS_MS - MINUTE_MS],
    ['just over', 'inactive', SEVEN_DAYS_MS + MINUTE_MS],
  ])(
    'after %s seven days past due gives the status %s',
    async (description, expectedStatus, pastDueMs) => {
      await server.setSubscription(owner.orgId, 'past_due', server.clock.now() - pastDueMs);
      await phone.enterForeground();
      expect(phone.getSession().status).toBe(expectedStatus);
    },
  );

  test('ignores an answer that arrives after sign-out', async () => {
    let resolveStatus;
    phone.services.billing.getStatus = () => new Promise((resolve) => (resolveStatus = resolve));
    const check = phone.dispatch(checkSubscription());
    await phone.dispatch(signOut());
    resolveStatus(owner.user);
    await check;
    expect(phone.getSession().status).toBe('signedOut');
  });
});

describe('a lapsed subscription', () => {
  beforeEach(() => server.setSubscription(owner.orgId, 'canceled'));

  test('signs out when a sync is refused', async () => {
    await phone.sync();
    expect(phone.getSession().status).toBe('inactive');
  });

  test('removes the token from the keychain', async () => {
    await phone.enterForeground();
    expect(await phone.services.keychain.getSession()).toBeNull();
  });

  test('keeps the token of a later sign-in out of the keychain', async () => {
    const otherPhone = await startSessionPhone(server);
    await otherPhone.signIn(owner);
    expect(otherPhone.getSession().status).toBe('inactive');
    expect(await otherPhone.services.keychain.getSession()).toBeNull();
  });

  test('is reported as still inactive by a restore before renewal', async () => {
    await phone.enterForeground();
    expect(await phone.dispatch(restoreSubscription())).toBe(false);
  });

  test('keeps unsynced work, which uploads after renewal', async () => {
    const estimateId = await phone.createEstimate('Unsynced customer');
    await phone.sync();

    await server.setSubscription(owner.orgId, 'active');
    expect((await owner.request('GET', `/estimates/${estimateId}`)).status).toBe(404);
    await phone.dispatch(restoreSubscription());
    await phone.sync();
    expect((await owner.request('GET', `/estimates/${estimateId}`)).status).toBe(200);
  });
});

describe('a 401', () => {
  const NEW_PASSWORD = 'changed on another phone';
  beforeEach(() =>
    owner.request('POST', '/auth/password', {
      currentPassword: owner.password,
      newPassword: NEW_PASSWORD,
    }),
  );

  test('returns to sign-in and remembers the e-mail', async () => {
    await phone.enterForeground();
    expect(phone.getSession()).toMatchObject({
      status: 'signedOut',
      signOut: { reason: 'unauthorized', email: owner.email },
    });
  });

  test('keeps unsynced work, which uploads at the next sign-in', async () => {
    const estimateId = await phone.createEstimate('Unsynced customer');
    await phone.sync();
    await phone.signIn({ email: owner.email, password: NEW_PASSWORD });
    expect((await owner.request('GET', `/estimates/${estimateId}`)).status).toBe(200);
  });
});

describe('an app too old for the server', () => {
  beforeEach(() => {
    server.config.minimumAppVersion = '99.0.0';
  });
  afterEach(() => {
    server.config.minimumAppVersion = '1.0.0';
  });

  test('is told to update', async () => {
    await phone.enterForeground();
    expect(selectIsUpdateNoticeShown(phone.getState())).toBe(true);
  });

  test('stays signed in', async () => {
    await phone.enterForeground();
    expect(phone.getSession().status).toBe('signedIn');
  });

  test('keeps its unsynced work', async () => {
    await phone.createEstimate('Unsynced customer');
    await phone.enterForeground();
    expect(phone.readStoredText()).toContain('Unsynced customer');
  });

  test('is not interrupted again after choosing to work offline', async () => {
    await phone.enterForeground();
    phone.dispatch(updatePostponed());
    await phone.enterForeground();
    expect(selectIsUpdateNoticeShown(phone.getState())).toBe(false);
  });
});
