import { assertApiResponse } from './ApiRequestError.js';

export async function uploadPhoto(api, { estimateId, photoId, filePart, timeoutMs, signal }) {
  const body = new FormData();
  body.append('estimateId', estimateId);
  body.append('id', photoId);
  body.append('file', filePart);
  const response = await api.request({ method: 'POST', path: '/photos', body, timeoutMs, signal });
  assertApiResponse(response?.uploadState === 'uploaded');
}

/** Resolves with the ids of the estimate's photos whose image the server holds. */
export async function fetchStoredPhotoIds(api, estimateId) {
  try {
    const response = await api.request({ path: '/photos', query: { estimateId } });
    assertApiResponse(Array.isArray(response?.items));
    return response.items.filter((photo) => photo.uploadState === 'uploaded').map(({ id }) => id);
  } catch (error) {
    if (error.code === 'not_found') return [];
    throw error;
  }
}

export function describePhotoDownload(api, { estimateId, photoId, size }) {
  return api.describeRequest({ path: `/photos/${photoId}`, query: { estimateId, size } });
}
