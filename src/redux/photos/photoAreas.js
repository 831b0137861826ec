import { createStorageArea } from '../localStore/createStorageArea.js';

/** The durable state of a store's photos. `queued` and `uploaded` are keyed by `getPhotoKey`. */
export function openPhotoAreas(store) {
  return {
    queued: createStorageArea(store, 'queuedPhotos'),
    /** Uploads whose original is still on the phone, in case a server restore loses the image. */
    uploaded: createStorageArea(store, 'uploadedPhotos'),
    flags: createStorageArea(store, 'photoFlags'),
  };
}
