import assert from 'node:assert/strict';
import { listItems } from '@dentwright/domain/sync/patch.js';

/** Every photo that an estimate lists has its image on the server. */
export async function checkPhotosAreUploaded(world, recordRows) {
  for (const { orgId, record } of recordRows) {
    for (const { id: photoId, uploadState } of listItems(record.photos)) {
      const hasImage = await world.backend.app.media.hasPhoto({
        orgId,
        estimateId: record.id,
        photoId,
      });
      assert(
        hasImage && uploadState === 'uploaded',
        `The photo ${photoId} of ${record.id} was never uploaded`,
      );
      world.countEvent('outcome: photo uploaded');
    }
  }
}
