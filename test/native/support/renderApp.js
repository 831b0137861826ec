import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createApp } from '../../../src/App.js';
import { createRecordingBilling } from '../../support/createRecordingBilling.js';
import { createTestServices } from '../../support/createTestServices.js';
import { toDataUri } from '../../support/memoryFiles.js';

configure({ asyncUtilTimeout: 30_000 });

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
const { apiUrl, owner } = JSON.parse(process.env.TEST_SERVER);

/** The owner of the one organization that all native tests share. */
export const TEST_OWNER = owner;

function CameraView({ ref, onReady }) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => void reportReady({ hasTorch: true }), []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: toDataUri(Buffer.from('photo')) }),
  }));
  return null;
}

function createDeviceDoubles(user) {
  const createSpy = (result) => jest.fn(async () => result);
  return {
    billing: createRecordingBilling(user),
    links: { openUrl: createSpy(), openSettings: createSpy() },
    pdf: { createFile: jest.fn(async (options) => options) },
    share: {
      shareFile: createSpy(),
      shareTextFile: createSpy(),
      shareDownload: createSpy(),
      shareMessage: createSpy(),
      removeSharedFiles: createSpy(),
    },
    camera: { requestPermission: createSpy(true), CameraView },
    scanner: { ScannerView: jest.fn(() => null) },
    photoPicker: { pickPhotos: createSpy([]), pickLogo: createSpy(null) },
    documentPicker: { pickSpreadsheet: createSpy(null) },
  };
}

/** Renders the whole app on a fresh phone, and returns its services. Sync timers never fire. */
export async function renderApp({ isSignedIn = true, account = owner } = {}) {
  const { token, user } = account;
  const services = createTestServices({
    apiUrl,
    axiosOptions: { adapter: 'fetch' },
    ...createDeviceDoubles(user),
  });
  if (isSignedIn) await services.keychain.setSession({ token, user });
  const App = createApp(services);
  await renderAsync(<App />);
  return services;
}

export async function pressElement(element) {
  await act(async () => void fireEvent.press(element));
}

export async function pressControl(name, role = 'button') {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** The test renderer lays nothing out, so views that wait for their size are told one. */
export function reportLayout() {
  const views = screen.root.findAll(
    (node) => typeof node.type === 'string' && Boolean(node.props.onLayout),
  );
  for (const view of views) {
    fireEvent(view, 'layout', { nativeEvent: { layout: PHONE_LAYOUT }, persist() {} });
  }
}
