import { selectIndexRows } from '../../../src/redux/records/recordSelectors.js';
import {
  createAccount,
  joinTeam,
  resetPassword,
  signOut,
} from '../../../src/redux/session/authThunks.js';
import { saveProfile } from '../../../src/redux/session/profileThunks.js';
import { restoreSession } from '../../../src/redux/session/sessionThunks.js';
import { requestResetCode } from '../../../src/services/api/accountApi.js';
import { startSessionPhone } from '../../support/sessionPhone.js';
import { createUniqueEmail, TEST_PASSWORD } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let technician;
let phone;

const rejectWithIoError = () => Promise.reject(new Error('I/O error'));

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({
    owner,
    technicians: [technician],
  } = await server.createTeam({ technicianCount: 1 }));
  phone = await startSessionPhone(server);
});

describe('signing in', () => {
  test('stores a token in the keychain that the server accepts', async () => {
    await phone.signIn(technician);
    const { token } = await phone.services.keychain.getSession();
    expect((await server.request('GET', '/me', { token })).body.id).toBe(technician.userId);
  });

  test('keeps the token out of Redux and the local store', async () => {
    await phone.signIn(technician);
    const { token } = await phone.services.keychain.getSession();
    expect(JSON.stringify(phone.getState()) + phone.readStoredText()).not.toContain(token);
  });

  test('rejects a wrong password with a message for the password field', async () => {
    await expect(phone.signIn({ ...technician, password: 'wrong password' })).rejects.toMatchObject(
      {
        fields: { password: 'Incorrect password' },
      },
    );
    expect(phone.getSession()).toMatchObject({ status: 'signedOut', signOut: null });
  });

  test('a new account has no subscription yet', async () => {
    const email = createUniqueEmail();
    await phone.dispatch(
      createAccount({ name: 'Noor', email, password: TEST_PASSWORD, businessName: 'Noor PDR' }),
    );
    expect(phone.getSession()).toMatchObject({
      status: 'inactive',
      user: { role: 'owner', hasSubscribed: false },
    });
  });

  test('a mailed invitation code signs in a new technician', async () => {
    const email = createUniqueEmail();
    await owner.request('POST', '/members', { email });
    const code = server.mailbox.readCode(email);
    await phone.dispatch(joinTeam({ email, code, name: 'Noor', password: TEST_PASSWORD }));
    expect(phone.getSession()).toMatchObject({
      status: 'signedIn',
      user: { role: 'tech', orgId: owner.orgId },
    });
  });

  test('a mailed reset code signs the user in', async () => {
    await requestResetCode(phone.services.api, technician);
    const code = server.mailbox.readCode(technician.email);
    await phone.dispatch(
      resetPassword({ email: technician.email, code, password: 'a new password' }),
    );
    expect(phone.getSession()).toMatchObject({
      status: 'signedIn',
      user: { id: technician.userId },
    });
  });
});

describe('starting the app', () => {
  test('restores the session without a network', async () => {
    await phone.signIn(technician);
    phone.isOnline = false;
    await phone.restart();
    expect(phone.getSession()).toMatchObject({
      status: 'signedIn',
      user: { id: technician.userId },
    });
  });

  test('restores the latest profile without a network', async () => {
    await phone.signIn(technician);
    await phone.dispatch(saveProfile({ name: 'Tess Adeyemi' }));
    phone.isOnline = false;
    await phone.restart();
    expect(phone.getSession().user.name).toBe('Tess Adeyemi');
  });

  test.each([
    ['keychain', 'getSession', rejectWithIoError],
    [
      'storage',
      'open',
      () => ({ getItem: rejectWithIoError, getMany: rejectWithIoError, setItem: async () => {} }),
    ],
  ])(
    'a failed %s read is reported and does not sign out',
    async (serviceName, methodName, failingMethod) => {
      await phone.signIn(technician);
      const service = phone.services[serviceName];
      const workingMethod = service[methodName];

      service[methodName] = failingMethod;
      await phone.restart();
      expect(phone.getSession()).toMatchObject({ status: 'startFailed', startFailure: 'storage' });

      service[methodName] = workingMethod;
      await phone.restart();
      expect(phone.getSession().status).toBe('signedIn');
    },
  );

  test('a keychain entry that outlived a reinstall needs one connection', async () => {
    await phone.services.keychain.setSession({ token: technician.token, user: technician.user });
    phone.isOnline = false;
    await phone.restart();
    expect(phone.getSession()).toMatchObject({ status: 'startFailed', startFailure: 'connection' });

    phone.isOnline = true;
    await phone.dispatch(restoreSession());
    expect(phone.getSession().status).toBe('signedIn');
  });
});

describe('signing out', () => {
  async function signOutWithUnsyncedEstimate() {
    await phone.signIn(technician);
    phone.isOnline = false;
    const estimateId = await phone.createEstimate('Unsynced customer');
    await phone.dispatch(signOut());
    phone.isOnline = true;
    return estimateId;
  }

  test('revokes the token on the server', async () => {
    await phone.signIn(technician);
    const { token } = await phone.services.keychain.getSession();
    await phone.dispatch(signOut());
    expect((await server.request('GET', '/me', { token })).status).toBe(401);
  });

  test('offline, still holds after a restart', async () => {
    await signOutWithUnsyncedEstimate();
    await phone.restart();
    expect(phone.getSession().status).toBe('signedOut');
  });

  test('fails visibly when the keychain cannot be cleared', async () => {
    await phone.signIn(technician);
    phone.services.keychain.clearSession = rejectWithIoError;
    await expect(phone.dispatch(signOut())).rejects.toThrow('I/O error');
    expect(phone.getSession().status).toBe('signedIn');
  });

  test('keeps unsynced work, which uploads at the next sign-in', async () => {
    const estimateId = await signOutWithUnsyncedEstimate();
    await phone.signIn(technician);
    expect((await owner.request('GET', `/estimates/${estimateId}`)).body.authorId).toBe(
      technician.userId,
    );
  });

  test('the next user does not see unsynced work', async () => {
    await signOutWithUnsyncedEstimate();
    await phone.signIn(owner);
    expect(selectIndexRows(phone.getState(), 'estimate')).toEqual([]);
  });

  test('the next user does not send unsynced work', async () => {
    const estimateId = await signOutWithUnsyncedEstimate();
    await phone.signIn(owner);
    expect((await owner.request('GET', `/estimates/${estimateId}`)).status).toBe(404);
  });
});
