/**
 * The contract of everything that the app takes from its host. An entry point builds one `Services`
 * object and passes it to `createApp`. Thunks receive it as their extra argument, and screens
 * through `useServices`.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string, appVersion: string}} config
 * @property {object} api The client from `createApiClient`.
 * @property {{open: (name: string) => KeyValueStore}} storage `name` must be a valid file name.
 * @property {Keychain} keychain
 * @property {{subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe}} network
 *   Reports the current state soon after subscribing, then each change. It is only a hint to try.
 * @property {{subscribe: (listener: (state: AppState) => void) => Unsubscribe}} appState
 *   Reports changes only. Permission prompts and share sheets also cause them.
 * @property {Clock} clock
 * @property {{createId: () => string}} ids Random UUIDs.
 * @property {Billing} billing
 * @property {{openUrl: (url: string) => Promise<void>, openSettings: () => Promise<void>}} links
 * @property {Files} files
 * @property {Pdf} pdf
 * @property {Share} share
 * @property {Camera} camera
 * @property {Scanner} scanner
 * @property {PhotoPicker} photoPicker
 * @property {DocumentPicker} documentPicker
 * @property {{playTap: () => void, playHold: () => void}} haptics
 *
 * @typedef {() => void} Unsubscribe
 * @typedef {'active' | 'inactive' | 'background'} AppState
 * @typedef {object} UploadPart An opaque file value for `formData.append(field, part)`.
 */

/**
 * @typedef {object} KeyValueStore Values are strings under 2 MB. `setMany` may not be atomic.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany At most 500 keys.
 * @property {(entries: Record<string, string>) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<string[]>} getAllKeys
 * @property {() => Promise<void>} clear
 *
 * @typedef {object} Keychain Holds one JSON-serializable session.
 * @property {() => Promise<object | null>} getSession Rejects on a read error; null means none.
 * @property {(session: object) => Promise<void>} setSession
 * @property {() => Promise<void>} clearSession
 *
 * @typedef {object} Clock
 * @property {() => number} now Milliseconds since the epoch.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(timer: unknown) => void} clearTimeout
 */

/**
 * Each method takes an optional `{token}` that replaces the API client's token, and rejects with
 * `ApiRequestError`.
 *
 * @typedef {object} Billing
 * @property {(options?: {token?: string}) => Promise<object>} getStatus The answer of `GET /me`,
 *   which includes `subscriptionStatus`.
 * @property {(options?: {token?: string}) => Promise<void>} openManage Opens the billing portal.
 * @property {(options?: {token?: string}) => Promise<object>} restore Reads the status again after a
 *   renewal, and resolves like `getStatus`.
 */

/**
 * Durable files that are private to the app. A `path` is relative (`photos/STORE/ID.jpg`), because
 * the absolute location changes when iOS updates the app. Parent directories are created as needed,
 * and a file appears at its path only once it is complete.
 *
 * @typedef {object} Files
 * @property {(options: {sourceUri: string, path: string} & ImageScale) => Promise<void>} importImage
 *   Saves a camera or picker image as an upright JPEG, and deletes the temporary source.
 * @property {(options: {path: string} & ImageScale) => Promise<string>} readImageDataUri
 * @property {(options: {path: string} & Download) => Promise<void>} download
 * @property {(path: string) => Promise<string | null>} findUri A URI for `<Image>`; null if missing.
 * @property {(path: string) => Promise<UploadPart | null>} findUploadPart Null if missing.
 * @property {(directory: string) => Promise<{name: string, modifiedAt: number}[]>} list Empty if the
 *   directory is missing.
 * @property {(path: string) => Promise<void>} remove Deletes a file or a directory, if it exists.
 *
 * @typedef {object} ImageScale
 * @property {number} maxEdgePixels Limit for the longer edge. Images are never enlarged.
 * @property {number} quality JPEG quality from 0 to 1.
 *
 * @typedef {object} Download A GET streamed to a file. It rejects with `ApiRequestError`.
 * @property {{url: string, headers: object}} request From `api.describeRequest({path, query, token})`.
 */

/**
 * @typedef {object} Pdf
 * @property {(options: {html: string, fileName: string}) => Promise<ShareableFile>} createFile
 *   Prints a complete HTML document on US Letter with half-inch margins. Its fonts and images must
 *   be data URIs. `fileName` includes `.pdf`.
 *
 * @typedef {object} ShareableFile An opaque temporary file.
 *
 * @typedef {object} Share Sharing resolves when the share sheet closes, also when the user cancels,
 *   so resolving does not prove that anything was sent.
 * @property {(file: ShareableFile) => Promise<void>} shareFile
 * @property {(options: {text: string} & FileName) => Promise<void>} shareTextFile Written as UTF-8.
 * @property {(options: Download & FileName) => Promise<void>} shareDownload
 * @property {(options: {message: string}) => Promise<void>} shareMessage Text, such as a link.
 * @property {() => Promise<void>} removeSharedFiles Deletes the app's copies of what was shared. They
 *   outlast the share sheet, because the receiving app may read them later.
 *
 * @typedef {{fileName: string, mimeType: string}} FileName
 */

/**
 * @typedef {object} Camera
 * @property {() => Promise<boolean>} requestPermission Prompts if possible; true when granted.
 * @property {import('react').ComponentType<CameraViewProps>} CameraView Focuses where it is tapped.
 *
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{takePhoto: () => Promise<{uri: string} | null>}>} ref The photo is
 *   a temporary file for `files.importImage`; null means that the capture was cancelled.
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(device: {hasTorch: boolean}) => void} onReady
 * @property {(error: Error) => void} onError The camera is missing or has stopped.
 * @property {object} [style]
 *
 * @typedef {object} Scanner Needs `camera.requestPermission` first.
 * @property {import('react').ComponentType<ScannerViewProps>} ScannerView
 *
 * @typedef {object} ScannerViewProps
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(text: string) => void} onScan The raw payload; repeats while a barcode is in view.
 * @property {(error: Error) => void} onError
 * @property {object} [style]
 */

/**
 * Both methods reject with `PermissionDeniedError` when access to the library is denied.
 *
 * @typedef {object} PhotoPicker
 * @property {(options: {limit: number}) => Promise<{uri: string}[]>} pickPhotos Temporary files for
 *   `files.importImage`; empty when the user cancels.
 * @property {(options?: {maxEdgePixels?: number}) => Promise<string | null>} pickLogo A PNG or JPEG
 *   data URI, 320 pixels on its longer edge by default; null when the user cancels.
 *
 * @typedef {object} DocumentPicker
 * @property {() => Promise<{name: string, sizeBytes: number | null, part: UploadPart} | null>}
 *   pickSpreadsheet A CSV or xlsx file; null when the user cancels.
 */

export const DEFAULT_LOGO_EDGE_PIXELS = 320;

export class PermissionDeniedError extends Error {
  name = 'PermissionDeniedError';
}
