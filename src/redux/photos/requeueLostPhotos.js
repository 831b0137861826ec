import { fetchStoredPhotoIds } from '../../services/api/photoApi.js';
import { getOriginalPath } from './photoPaths.js';

/** Queues again each photo that this phone uploaded and still holds, but the server has lost. */
export async function requeueLostPhotos({ areas, entries, files, localStore, signal }) {
  const storedIdsByEstimateId = new Map();
  for (const photo of Object.values(await areas.uploaded.readAll())) {
    const { estimateId, photoId } = photo;
    if (!storedIdsByEstimateId.has(estimateId)) {
      storedIdsByEstimateId.set(estimateId, await fetchStoredPhotoIds(localStore.api, estimateId));
    }
    const isLost = !storedIdsByEstimateId.get(estimateId).includes(photoId);
    const canRequeue =
      isLost && (await files.findUri(getOriginalPath(localStore.name, photo))) !== null;
    if (signal.aborted) return;
    if (canRequeue) entries.save(photo, { state: 'pending' });
  }
}
