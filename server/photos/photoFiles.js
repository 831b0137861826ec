import { DAY_MS } from '@dentwright/domain/dates/durations.js';

// A file goes once two checks in a row find it unused, so an Undo made offline has this long to sync.
export const PHOTO_CHECK_INTERVAL_MS = 14 * DAY_MS;
const CHECK_BATCH_SIZE = 500;

const matchPhoto =
  ({ orgId, estimateId, photoId }) =>
  (expression) =>
    expression.and({ orgId, estimateId, photoId });

async function hasFileRow(db, photo) {
  const row = await db
    .selectFrom('photoFiles')
    .select('photoId')
    .where(matchPhoto(photo))
    .executeTakeFirst();
  return row !== undefined;
}

/** After a restore, either the database or the media directory can be the older one. */
export async function isPhotoStored({ db, media }, photo) {
  return (await media.hasPhoto(photo)) && hasFileRow(db, photo);
}

/** The row comes first, so that a crash cannot leave a file that the cleanup job does not know. */
export async function storePhotoFile({ db, media, clock }, photo, buffersBySize) {
  const freshCheck = { checkedAt: new Date(clock.now()), wasUnused: false };
  await db
    .insertInto('photoFiles')
    .values({ ...photo, ...freshCheck })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'estimateId', 'photoId']).doUpdateSet(freshCheck),
    )
    .execute();
  await media.writePhoto(photo, buffersBySize);
  // The row is gone only if the organization was deleted during the write.
  if (!(await hasFileRow(db, photo))) await media.removePhoto(photo);
}

async function checkPhotoFile({ db, media, records, clock }, row) {
  const estimate = await records.find(row.orgId, 'estimate', row.estimateId);
  const item = estimate?.photos?.[row.photoId];
  const isUnused = !item || Boolean(item.removed || estimate.deletedAt);

  if (isUnused && row.wasUnused) {
    await media.removePhoto(row);
    await db.deleteFrom('photoFiles').where(matchPhoto(row)).execute();
  } else {
    await db
      .updateTable('photoFiles')
      .set({ checkedAt: new Date(clock.now()), wasUnused: isUnused })
      .where(matchPhoto(row))
      .execute();
  }
}

/** The job that deletes the files of removed photos and of deleted drafts. */
export async function deleteUnusedPhotoFiles(app, abortSignal) {
  const dueRowsQuery = app.db
    .selectFrom('photoFiles')
    .select(['orgId', 'estimateId', 'photoId', 'wasUnused'])
    .where('checkedAt', '<=', new Date(app.clock.now() - PHOTO_CHECK_INTERVAL_MS))
    .limit(CHECK_BATCH_SIZE);

  while (!abortSignal?.aborted) {
    const rows = await dueRowsQuery.execute();
    if (rows.length === 0) return;
    for (const row of rows) await checkPhotoFile(app, row);
  }
}
