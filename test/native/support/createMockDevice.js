import './mockDeviceLibraries.js';
import NetInfo from '@react-native-community/netinfo';
import { errorCodes, pick } from '@react-native-documents/picker';
import { AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import NativeShare from 'react-native-share';
import { createPickerFiles, describeImage } from '../../contracts/pickerFiles.js';
import { createMockCamera } from './createMockCamera.js';
import { buffersByPath, downloadFile } from './memoryFileSystem.js';

const STRENGTHS_BY_HAPTIC_TYPE = { impactLight: 1, impactMedium: 2, impactHeavy: 3 };

function writeTemporaryFile({ name, buffer }) {
  const path = `/temporary/${name}`;
  buffersByPath.set(path, buffer);
  return path;
}

async function fetchToFile({ fromUrl, headers, toFile }) {
  const response = await fetch(fromUrl, { headers });
  if (!response.ok) return { statusCode: response.status, body: await response.text() };
  buffersByPath.set(toFile, Buffer.from(await response.arrayBuffer()));
  return { statusCode: response.status };
}

async function setPickerChoice(fileNames) {
  if (fileNames.length === 0) {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });
    return;
  }
  const assets = (await createPickerFiles(fileNames)).map((file) => ({
    uri: `file://${writeTemporaryFile(file)}`,
    name: file.name,
    type: file.mimeType,
    size: file.buffer.length,
    base64: file.buffer.toString('base64'),
  }));
  launchImageLibrary.mockResolvedValue({ assets });
  pick.mockResolvedValue(assets);
}

async function readShare() {
  const [{ url, message }] = NativeShare.open.mock.lastCall;
  if (!url) return { text: message };
  const path = decodeURIComponent(new URL(url).pathname);
  return { fileName: path.split('/').pop(), text: buffersByPath.get(path).toString() };
}

/** The `Device` of test/contracts/serviceContracts.js, behind the mocked device libraries. */
export function createMockDevice(token) {
  const appStateListeners = new Set();
  const networkListeners = new Set();

  buffersByPath.clear();
  downloadFile.mockImplementation((options) => ({ promise: fetchToFile(options) }));
  generatePDF.mockImplementation(async () => ({
    filePath: writeTemporaryFile({ name: 'PDF_1.pdf', buffer: Buffer.from('%PDF-1.4') }),
  }));
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ type: 'unknown', isConnected: null });
    return () => networkListeners.delete(listener);
  });

  return {
    ...createMockCamera(),
    describeImage,
    readShare,
    setPickerChoice,
    getToken: async () => token,
    readOpenedUrl: async () => Linking.openURL.mock.lastCall[0],
    readVibrationStrengths: async () =>
      trigger.mock.calls.map(([type]) => STRENGTHS_BY_HAPTIC_TYPE[type]),
    setConnected: async (isConnected) =>
      networkListeners.forEach((listener) => listener({ isConnected })),
    async foreground() {
      for (const state of ['background', 'active'])
        appStateListeners.forEach((listener) => listener(state));
    },
  };
}
