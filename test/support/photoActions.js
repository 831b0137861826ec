import { addPhoto } from '../../src/redux/photos/photoThunks.js';
import { toDataUri } from './memoryFiles.js';
import { createTestJpeg } from './photoImages.js';

/** Adds a photo on a phone from testPhone.js, and returns `{estimateId, photoId}`. */
export async function addTestPhoto(phone, estimateId, { panelKey = 'hood', image } = {}) {
  const sourceUri = toDataUri(image ?? (await createTestJpeg()));
  return {
    estimateId,
    photoId: await phone.dispatch(addPhoto({ estimateId, panelKey, sourceUri })),
  };
}

export function runPhotoQueue(phone) {
  return phone.dispatch((dispatch, getState, { localStores }) =>
    localStores.getOpenStore().photoQueue.runNow(),
  );
}

export async function syncWithPhotos(phone) {
  await phone.sync();
  await runPhotoQueue(phone);
}
