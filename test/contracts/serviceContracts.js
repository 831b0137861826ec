import { CAMERA_CONTRACTS } from './cameraContracts.js';
import { DEVICE_CONTRACTS } from './deviceContracts.js';
import { FILE_CONTRACTS } from './fileContracts.js';
import { STORAGE_CONTRACTS } from './storageContracts.js';

/**
 * What src/services/interfaces.js promises. Jest runs each contract on the native adapters, and
 * Playwright runs it on the browser stand-ins. `run(services, device)` must resolve with `expected`.
 * It is serialized into the page, so it can use nothing but its arguments.
 *
 * @typedef {object} Device Acts as the user and the operating system. Every method is async.
 * @property {() => string} getToken A session token of the test server.
 * @property {(isConnected: boolean) => void} setConnected
 * @property {() => void} foreground Sends the app to the background, and brings it back.
 * @property {(fileNames: string[]) => void} setPickerChoice Names of pickerFiles.js; none cancels.
 * @property {(dataUri: string) => {format, width, height, markedQuarter}} describeImage
 * @property {() => {fileName?: string, text: string}} readShare What the share sheet received.
 * @property {() => string} readOpenedUrl
 * @property {(fileName: string) => void} aimCamera Allows the camera, and shows it that image.
 * @property {() => void} denyCamera
 * @property {(View: Function, props: object, callbackName: string) => unknown} mountView Mounts an
 *   active camera view, and gives the first argument of that callback. Rejects on any other error.
 * @property {() => number[]} readVibrationStrengths One for each vibration so far, in any unit.
 */
export const SERVICE_CONTRACTS = [
  ...STORAGE_CONTRACTS,
  ...FILE_CONTRACTS,
  ...DEVICE_CONTRACTS,
  ...CAMERA_CONTRACTS,
];
