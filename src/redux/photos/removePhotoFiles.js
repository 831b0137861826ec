import { DurableKeySet } from '../localStore/DurableKeySet.js';
import { AREA_KEYS_PREFIX } from '../localStore/storageKeys.js';
import { openPhotoAreas } from './photoAreas.js';
import {
  getDownloadsDirectory,
  getOriginalPath,
  getOriginalsDirectory,
  getPhotoDirectory,
} from './photoPaths.js';

/** How long an image stays on the phone after its upload, its removal or its download. */
export const PHOTO_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

async function removeOriginalsExcept(files, storeName, keptPhotos) {
  const keptPaths = new Set(keptPhotos.map((photo) => getOriginalPath(storeName, photo)));
  const directory = getOriginalsDirectory(storeName);
  for (const { name } of await files.list(directory)) {
    const path = `${directory}/${name}`;
    if (!keptPaths.has(path)) await files.remove(path);
  }
}

/** Frees the space of images past their retention. One that the server needs never expires. */
export async function removeExpiredPhotoFiles(queue) {
  const { areas, entries, files, localStore, signal } = queue;
  const cutoffMs = Date.parse(localStore.cursor.lastSyncAt) - PHOTO_RETENTION_MS;
  const isExpired = (entry) => entry.changedAtMs < cutoffMs;

  for (const photo of entries
    .list()
    .filter((entry) => entry.state === 'unused' && isExpired(entry))) {
    const { isRefused } = await queue.refreshEntry(photo);
    if (signal.aborted) return;
    if (!isRefused && entries.find(photo).state === 'unused') entries.remove(photo);
  }

  const uploadedEntries = await areas.uploaded.readAll();
  if (signal.aborted) return;
  const retainedEntries = [];
  for (const [key, entry] of Object.entries(uploadedEntries)) {
    if (isExpired(entry)) areas.uploaded.remove(key);
    else retainedEntries.push(entry);
  }
  await queue.originalsMutex.runExclusive(() =>
    removeOriginalsExcept(files, localStore.name, [...retainedEntries, ...entries.list()]),
  );

  const downloadsDirectory = getDownloadsDirectory(localStore.name);
  for (const { name, modifiedAt } of await files.list(downloadsDirectory)) {
    if (modifiedAt < cutoffMs) await files.remove(`${downloadsDirectory}/${name}`);
  }
}

/** Removes the images of a closed store. With `keepUnsynced`, those that the server lacks stay. */
export async function removeStorePhotoFiles({ files, localStores }, { storeName, keepUnsynced }) {
  if (!keepUnsynced) {
    await files.remove(getPhotoDirectory(storeName));
    return;
  }
  await files.remove(getDownloadsDirectory(storeName));
  const storage = localStores.getStorage(storeName);
  const areaKeys = await DurableKeySet.load(storage, AREA_KEYS_PREFIX);
  const queuedEntries = await openPhotoAreas({ storage, areaKeys }).queued.readAll();
  await removeOriginalsExcept(files, storeName, Object.values(queuedEntries));
}
