import { ApiRequestError } from '../../services/api/ApiRequestError.js';

const DOCUMENT_JPEG_QUALITY = 0.6;
const MAX_EDGE_PIXELS = 900;
const MIN_EDGE_PIXELS = 400;
/** More photos than this share the same pixel budget, so that the PDF can still be e-mailed. */
const FULL_SIZE_PHOTO_COUNT = 40;

function getDocumentScale(photoCount) {
  const edgePixels = MAX_EDGE_PIXELS * Math.sqrt(Math.min(1, FULL_SIZE_PHOTO_COUNT / photoCount));
  return {
    maxEdgePixels: Math.max(MIN_EDGE_PIXELS, Math.round(edgePixels)),
    quality: DOCUMENT_JPEG_QUALITY,
  };
}

/**
 * Resolves with small JPEG data URIs by photo id. It downloads photos that were taken on another
 * phone, and omits those that cannot be downloaded now.
 */
export function loadPhotoDataUris({ estimateId, photoIds }) {
  return async (dispatch, getState, { files, localStores }) => {
    const { photoImages } = localStores.getOpenStore();
    const scale = getDocumentScale(photoIds.length);
    let isOffline = false;

    async function downloadIfPossible(image) {
      try {
        return isOffline ? null : await photoImages.download(image);
      } catch (error) {
        if (!(error instanceof ApiRequestError)) throw error;
        // Otherwise each remaining photo would wait for a timeout of its own.
        isOffline = error.kind === 'network';
        return null;
      }
    }

    // One at a time, because each decoded photo takes about 12 MB.
    const dataUrisById = {};
    for (const photoId of photoIds) {
      const image = { estimateId, photoId, size: 'full' };
      const path = (await photoImages.findLocalPath(image)) ?? (await downloadIfPossible(image));
      if (path) dataUrisById[photoId] = await files.readImageDataUri({ path, ...scale });
    }
    return dataUrisById;
  };
}
