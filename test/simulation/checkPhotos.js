import assert from 'node:assert/strict';
import { listItems } from '@dentwright/domain/sync/patch.js';

function isSavedPhoto({ changes, savedDrafts }, estimateId, photoId) {
  return (
    savedDrafts.some(({ id }) => id === estimateId) ||
    changes.some(({ id, result }) => id === estimateId && result === photoId)
  );
}

/** Every saved photo that an estimate lists has its image on the server. */
export async function checkPhotosAreUploaded(simulation, recordRows) {
  for (const { orgId, record } of recordRows) {
    for (const { id: photoId, uploadState } of listItems(record.photos)) {
      if (!isSavedPhoto(simulation, record.id, photoId)) continue;
      const hasImage = await simulation.backend.app.media.hasPhoto({
        orgId,
        estimateId: record.id,
        photoId,
      });
      assert(
        hasImage && uploadState === 'uploaded',
        `The photo ${photoId} of ${record.id} was never uploaded`,
      );
      simulation.countEvent('outcome: photo uploaded');
    }
  }
}
