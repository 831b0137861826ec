/** In this directory, a `photo` is `{estimateId, photoId}`. */
export const getPhotoKey = ({ estimateId, photoId }) => `${estimateId}/${photoId}`;

export const getPhotoDirectory = (storeName) => `photos/${storeName}`;

/** Photos taken on this phone. A draft that copies a refused estimate shares its files. */
export const getOriginalsDirectory = (storeName) => `${getPhotoDirectory(storeName)}/originals`;
export const getOriginalPath = (storeName, { photoId }) =>
  `${getOriginalsDirectory(storeName)}/${photoId}.jpg`;

/** Images from the server, kept so that they also show offline. */
export const getDownloadsDirectory = (storeName) => `${getPhotoDirectory(storeName)}/downloads`;
export const getDownloadPath = (storeName, { estimateId, photoId, size }) =>
  `${getDownloadsDirectory(storeName)}/${estimateId}~${photoId}~${size}.jpg`;
