import { STORED_PHOTO_EDGE_PIXELS } from '@dentwright/domain/photos/photoLimits.js';
import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { listItems } from '@dentwright/domain/sync/patch.js';
import { editEstimate } from '../estimates/editEstimate.js';
import { getCorrectedTime } from '../records/recordThunks.js';
import { getOriginalPath } from './photoPaths.js';

const ORIGINAL_SCALE = { maxEdgePixels: STORED_PHOTO_EDGE_PIXELS, quality: 0.8 };

function editPhotoItem({ estimateId, photoId }, itemPatch) {
  return editEstimate(estimateId, { photos: { [photoId]: itemPatch } });
}

/** The entry is written before the item, so that no app kill leaves a photo that never uploads. */
function queuePhoto(photo, { panelKey = null, subject = null, takenAt }) {
  return async (dispatch, getState, { localStores }) => {
    const { entries } = localStores.getOpenStore().photoQueue;
    entries.save(photo, { state: 'pending' });
    try {
      await dispatch(editPhotoItem(photo, { panelKey, subject, takenAt }));
    } catch (error) {
      entries.save(photo, { state: 'unused' });
      throw error;
    }
  };
}

function rejectUnsavedImage() {
  throw new ChangeRefusedError(
    'photo_not_saved',
    'This photo could not be saved. Check that the file is a photo and that the phone has free space.',
  );
}

/**
 * Saves a camera or picker image for a `panelKey` or a vehicle `subject`. Resolves with the photo's
 * id once it is durable, or rejects with ChangeRefusedError.
 */
export function addPhoto({ estimateId, panelKey, subject, sourceUri }) {
  return async (dispatch, getState, { files, ids, localStores }) => {
    const localStore = localStores.getOpenStore();
    const photo = { estimateId, photoId: ids.createId() };
    const takenAt = dispatch(getCorrectedTime());

    await localStore.photoQueue.originalsMutex.runExclusive(async () => {
      const path = getOriginalPath(localStore.name, photo);
      await files.importImage({ sourceUri, path, ...ORIGINAL_SCALE }).catch(rejectUnsavedImage);
      localStore.assertOpen();
      await dispatch(queuePhoto(photo, { panelKey, subject, takenAt }));
    });
    return photo.photoId;
  };
}

/** Removes a photo or, with `removed: false`, undoes that. The image stays on the phone meanwhile. */
export function setPhotoRemoved({ removed, ...photo }) {
  return async (dispatch, getState, { localStores }) => {
    const { photoQueue } = localStores.getOpenStore();
    await dispatch(editPhotoItem(photo, { removed }));
    await photoQueue.refreshEntry(photo);
  };
}

export function retryPhotoUpload(photo) {
  return (dispatch, getState, { localStores }) => {
    const { photoQueue } = localStores.getOpenStore();
    photoQueue.entries.save(photo, { state: 'pending' });
    return photoQueue.runNow();
  };
}

/** Adds the photos of the refused estimate `source` that were taken on this phone to a new draft. */
export function copyPhotosToDraft({ source, estimateId }) {
  return async (dispatch, getState, { files, localStores }) => {
    const localStore = localStores.getOpenStore();
    // Photos that exist nowhere else go first, in case a panel has more than its limit.
    const items = listItems(source.photos).sort(
      (left, right) =>
        Number(left.uploadState === 'uploaded') - Number(right.uploadState === 'uploaded'),
    );
    for (const item of items) {
      const photo = { estimateId, photoId: item.id };
      if (!(await files.findUri(getOriginalPath(localStore.name, photo)))) continue;
      localStore.assertOpen();
      await dispatch(queuePhoto(photo, item)).catch((error) => {
        if (error.code !== 'too_many_photos') throw error;
      });
    }
  };
}

/** Resolves with a URI for `<Image>`, or rejects with ApiRequestError. `size` is `thumbnail` or `full`. */
export function loadPhotoUri({ estimateId, photoId, size }) {
  return async (dispatch, getState, { files, localStores }) => {
    const { photoImages } = localStores.getOpenStore();
    const image = { estimateId, photoId, size };
    return files.findUri(
      (await photoImages.findLocalPath(image)) ?? (await photoImages.download(image)),
    );
  };
}
