import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { PermissionDeniedError } from '../../../src/services/interfaces.js';
import { documentPicker } from '../../../src/services/native/documentPicker.js';
import { createKeychain } from '../../../src/services/native/keychain.js';
import { parseApiUrl } from '../../../src/services/native/parseApiUrl.js';
import { photoPicker } from '../../../src/services/native/photoPicker.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

describe('keychain', () => {
  const session = { token: 'token', user: { id: 'user' } };
  let keychain;

  beforeEach(async () => {
    setGenericPassword.mockImplementation(async (username, password) => {
      getGenericPassword.mockResolvedValue({ username, password });
    });
    keychain = createKeychain(createMemoryStorage());
    await keychain.setSession(session);
  });

  test('returns the stored session', async () => {
    expect(await keychain.getSession()).toEqual(session);
  });

  test('returns null for a missing entry', async () => {
    getGenericPassword.mockResolvedValue(false);
    expect(await keychain.getSession()).toBeNull();
  });

  test('rejects on a read error, so that it is not taken for a sign-out', async () => {
    getGenericPassword.mockRejectedValue(new Error('The keychain is locked'));
    await expect(keychain.getSession()).rejects.toThrow('The keychain is locked');
  });

  test('ignores the entry of a previous installation', async () => {
    expect(await createKeychain(createMemoryStorage()).getSession()).toBeNull();
  });
});

describe('photoPicker', () => {
  test('returns no photos when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await photoPicker.pickPhotos({ limit: 3 })).toEqual([]);
  });

  test('rejects with PermissionDeniedError when access is denied', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(photoPicker.pickPhotos({ limit: 3 })).rejects.toThrow(PermissionDeniedError);
  });

  test('keeps to the limit when the system picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }],
    });
    expect(await photoPicker.pickPhotos({ limit: 1 })).toEqual([{ uri: 'file:///1.jpg' }]);
  });

  test('labels a logo by its bytes', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ type: 'image/webp', base64: '/9j/4AAQ' }] });
    expect(await photoPicker.pickLogo()).toBe('data:image/jpeg;base64,/9j/4AAQ');
  });
});

describe('documentPicker', () => {
  test('returns a multipart file part', async () => {
    const part = { uri: 'content://documents/7', name: 'hail.csv', type: 'text/csv' };
    pick.mockResolvedValue([{ ...part, size: 512 }]);
    expect(await documentPicker.pickSpreadsheet()).toEqual({
      name: 'hail.csv',
      sizeBytes: 512,
      part,
    });
  });

  test('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await documentPicker.pickSpreadsheet()).toBeNull();
  });
});

describe("the release's API address", () => {
  test.each(['http://api.dentwright.test', 'api.dentwright.test', 'https://', undefined])(
    'cannot be %s',
    (apiUrl) => {
      expect(() => parseApiUrl(apiUrl)).toThrow('must be an https:// address');
    },
  );

  test('loses its trailing slash', () => {
    expect(parseApiUrl('https://api.dentwright.test/')).toBe('https://api.dentwright.test');
  });
});
