import '../support/mockDeviceLibraries.js';
import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { getGenericPassword } from 'react-native-keychain';
import { PermissionDeniedError } from '../../../src/services/interfaces.js';
import { documentPicker } from '../../../src/services/native/documentPicker.js';
import { createKeychain } from '../../../src/services/native/keychain.js';
import { parseApiUrl } from '../../../src/services/native/parseApiUrl.js';
import { photoPicker } from '../../../src/services/native/photoPicker.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

describe('keychain', () => {
  const session = { token: 'token', user: { id: 'user' } };
  let keychain;

  beforeEach(async () => {
    keychain = createKeychain(createMemoryStorage());
    await keychain.setSession(session);
  });

  test('rejects on a read error, so that it is not taken for a sign-out', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error('The keychain is locked'));
    await expect(keychain.getSession()).rejects.toThrow('The keychain is locked');
  });

  test('ignores the entry of a previous installation', async () => {
    expect(await createKeychain(createMemoryStorage()).getSession()).toBeNull();
  });
});

describe('photoPicker', () => {
  test('rejects with PermissionDeniedError when access is denied', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(photoPicker.pickPhotos({ limit: 3 })).rejects.toThrow(PermissionDeniedError);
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
