import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ENTRY = { service: 'com.dentwright.app.session' };
const ACCOUNT_NAME = 'session';
const SESSION_MARKER_KEY = 'hasStoredSession';

/**
 * The iOS keychain outlives the app, so a marker in ordinary storage keeps a reinstalled app from
 * resuming the previous installation's session.
 */
export function createKeychain(storage) {
  const installationStore = storage.open('installation');

  return {
    async getSession() {
      if (!(await installationStore.getItem(SESSION_MARKER_KEY))) return null;
      const credentials = await getGenericPassword(ENTRY);
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async setSession(session) {
      await setGenericPassword(ACCOUNT_NAME, JSON.stringify(session), {
        ...ENTRY,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await installationStore.setItem(SESSION_MARKER_KEY, 'true');
    },

    async clearSession() {
      await resetGenericPassword(ENTRY);
    },
  };
}
