import { isPhotoOfTarget, listPhotos } from '@dentwright/domain/photos/listPhotos.js';
import { MAX_PHOTOS_PER_PANEL } from '@dentwright/domain/validation/limits.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectEstimate } from '../estimates/selectEstimate.js';
import { getPhotoKey } from './photoPaths.js';

const UPLOAD_STATES_BY_ENTRY_STATE = {
  pending: 'pending',
  failed: 'failed',
  rejected: 'failed',
  uploaded: 'uploaded',
};

const selectPhotoItems = (state, estimateId) => selectEstimate(state, estimateId)?.photos;
const selectUploadEntry = (state, photo) => state.photos.entriesByKey[getPhotoKey(photo)];

export const selectPhotos = createSelector(
  [selectPhotoItems, (state, estimateId) => selectEstimate(state, estimateId)?.bodyStyle],
  (photos, bodyStyle) => listPhotos({ photos, bodyStyle }),
);

/** `target` is `{estimateId}` with a `panelKey` or a `subject`. */
export function selectRemainingPhotoCount(state, target) {
  const photos = selectPhotos(state, target.estimateId);
  return MAX_PHOTOS_PER_PANEL - photos.filter((photo) => isPhotoOfTarget(photo, target)).length;
}

/** `pending`, `uploaded` or `failed`. The queue knows of an upload before the next sync does. */
export function selectUploadState(state, photo) {
  return (
    UPLOAD_STATES_BY_ENTRY_STATE[selectUploadEntry(state, photo)?.state] ??
    selectPhotoItems(state, photo.estimateId)?.[photo.photoId]?.uploadState ??
    'pending'
  );
}

export const selectUploadErrorMessage = (state, photo) =>
  selectUploadEntry(state, photo)?.errorMessage;
