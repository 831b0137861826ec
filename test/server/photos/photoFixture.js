import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createSyncClient } from '../../support/syncClient.js';

export const PHOTO_ID = 'photo-1';
export const PHOTO_ITEM = { panelKey: 'hood', takenAt: '2026-05-04T09:00:00.000Z' };

/** Creates an estimate whose hood has `photoCount` photos without images, the first as PHOTO_ID. */
export function createEstimateWithPendingPhotos(account, photoCount = 1) {
  const entries = Array.from({ length: photoCount }, (_, index) => [
    `photo-${index + 1}`,
    PHOTO_ITEM,
  ]);
  return createSyncClient(account).createEstimate({ photos: Object.fromEntries(entries) });
}

export async function listStoredFileNames(server) {
  const paths = await readdir(server.config.mediaDirectory, { recursive: true });
  return paths
    .filter((filePath) => filePath.endsWith('.jpg'))
    .map((filePath) => path.basename(filePath))
    .sort();
}
