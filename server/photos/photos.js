import { randomUUID } from 'node:crypto';
import { listHistory } from '@dentwright/domain/estimates/history.js';
import { listPhotos } from '@dentwright/domain/photos/listPhotos.js';
import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { canSeeRecord, createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { ApiError } from '../errors/ApiError.js';
import { applyServerEdit } from '../sync/serverChanges.js';
import { convertPhoto } from './convertPhoto.js';
import { isPhotoStored, storePhotoFile } from './photoFiles.js';
import { toPhotoResource } from './photoResource.js';

const createPhotoNotFoundError = () => new ApiError(404, 'not_found', 'This photo was not found');

async function loadPhotoItems(app, member, estimateId) {
  const estimate = await app.records.findVisible(member, 'estimate', estimateId);
  if (!estimate) throw createNotFoundError('estimate');
  return listPhotos(estimate);
}

async function findPhotoItem(app, member, { estimateId, photoId }) {
  const items = await loadPhotoItems(app, member, estimateId);
  return items.find((item) => item.id === photoId);
}

/** An estimate can be handed to a colleague while its images are still on the first phone. */
async function findHandedOverItem({ records }, member, { estimateId, photoId }) {
  const estimate = await records.find(member.orgId, 'estimate', estimateId);
  if (!estimate || canSeeRecord(member, estimate)) return undefined;
  // Unlike a revocation row, the history comes back with a phone's copy after a restore.
  const wasAuthor = listHistory(estimate).some(
    (event) => (event.type === 'created' ? event.userId : event.assigneeId) === member.userId,
  );
  if (!wasAuthor) return undefined;
  return listPhotos(estimate).find((item) => item.id === photoId && !item.uploadState);
}

function editPhotoItem({ records }, member, { estimateId, photoId }, itemPatch) {
  const edit = { kind: 'estimate', id: estimateId, patch: { photos: { [photoId]: itemPatch } } };
  return records.transact(member.orgId, (transaction) =>
    applyServerEdit(transaction, member, edit),
  );
}

function markPhotoUploaded({ records }, { orgId, estimateId, photoId }) {
  const patch = { photos: { [photoId]: { uploadState: 'uploaded' } } };
  return records.transact(orgId, (transaction) =>
    transaction.writePatch({ kind: 'estimate', id: estimateId, patch }),
  );
}

function createPhotoItem({ clock }, { id, panelKey = null, subject = null, takenAt }) {
  if (panelKey || subject) {
    return { panelKey, subject, takenAt: takenAt ?? new Date(clock.now()).toISOString() };
  }
  if (id) throw createPhotoNotFoundError();
  throw createInvalidInputError({ panelKey: 'A new photo needs a panelKey or a subject' });
}

/**
 * Stores the image of a photo that a phone has synced. With a `panelKey` or `subject`, it also adds
 * a photo that the estimate lacks. A repeat keeps the first image.
 */
export async function savePhoto(app, member, upload) {
  const { estimateId, id: photoId = randomUUID() } = upload;
  const photo = { orgId: member.orgId, estimateId, photoId };
  const existingItem =
    (await findHandedOverItem(app, member, photo)) ?? (await findPhotoItem(app, member, photo));
  const item = existingItem ?? createPhotoItem(app, upload);

  // In this order, an unreadable image adds no item, and a refused item leaves no file.
  const buffersBySize = (await isPhotoStored(app, photo)) ? null : await convertPhoto(upload.file);
  if (!existingItem) await editPhotoItem(app, member, photo, item);
  if (buffersBySize) await storePhotoFile(app, photo, buffersBySize);
  if (item.uploadState !== 'uploaded') await markPhotoUploaded(app, photo);
  return toPhotoResource(photo, item, 'uploaded');
}

/** `uploadState` is read from the media store, so that a phone can tell what a restore has lost. */
export async function listEstimatePhotos(app, member, estimateId) {
  const photos = [];
  for (const item of await loadPhotoItems(app, member, estimateId)) {
    const photo = { orgId: member.orgId, estimateId, photoId: item.id };
    photos.push(
      toPhotoResource(photo, item, (await isPhotoStored(app, photo)) ? 'uploaded' : 'pending'),
    );
  }
  return photos;
}

export async function readPhotoImage(app, member, { estimateId, photoId, size }) {
  const photo = { orgId: member.orgId, estimateId, photoId, size };
  const image = (await findPhotoItem(app, member, photo)) && (await app.media.readPhoto(photo));
  if (!image) throw createPhotoNotFoundError();
  return image;
}

export async function removePhoto(app, member, photo) {
  if (!(await findPhotoItem(app, member, photo))) throw createPhotoNotFoundError();
  await editPhotoItem(app, member, photo, { removed: true });
}
