import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { convertDownloadFailure } from '../convertDownloadFailure.js';

// Android's share provider only serves files in the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
const DOWNLOAD_TIMEOUT_MS = 30_000;

export const toFileUri = (absolutePath) => `file://${encodeURI(absolutePath)}`;
export const toAbsolutePath = (fileUri) => decodeURI(fileUri.replace(/^file:\/\//, ''));

export async function removeIfExists(absolutePath) {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

export function createParentDirectory(absolutePath) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  return mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
}

/** iOS refuses to move onto an existing file. */
export async function replaceFile(sourcePath, destinationPath) {
  await removeIfExists(destinationPath);
  await moveFile(sourcePath, destinationPath);
}

/** Returns a shareable path that ends in `fileName`, less characters that break a path or URI. */
export async function prepareSharePath(fileName) {
  const sharePath = `${SHARE_DIRECTORY}/${fileName.replace(/[\\/:*?"<>|#%]/g, '-')}`;
  await createParentDirectory(sharePath);
  return sharePath;
}

export const removeShareDirectory = () => removeIfExists(SHARE_DIRECTORY);

/** Resolves for every HTTP status, and rejects when no complete response arrives. */
function requestFile(toFile, request) {
  return new Promise((resolve, reject) => {
    const rejectAsNetworkError = () => reject(convertDownloadFailure());
    downloadFile({
      fromUrl: request.url,
      headers: request.headers,
      toFile,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // When iOS could resume an interrupted download, the library calls only this and never settles.
      resumable: rejectAsNetworkError,
    }).promise.then(resolve, rejectAsNetworkError);
  });
}

export async function downloadToPath(absolutePath, request) {
  const partialPath = `${absolutePath}.partial`;
  try {
    const { statusCode, body } = await requestFile(partialPath, request);
    if (statusCode !== 200) throw convertDownloadFailure({ status: statusCode, bodyText: body });
    await replaceFile(partialPath, absolutePath);
  } finally {
    await removeIfExists(partialPath);
  }
}
