import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PHOTO_SIZES = ['thumbnail', 'full'];

function returnNullIfMissing(error) {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function writeFileAtomically(filePath, contents) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, contents, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Stores photos as JPEG files under `<directory>/<orgId>/`. A `photo` is
 * `{orgId, estimateId, photoId}`. File names are a hash of those ids, so no client input reaches a
 * path, and a repeated upload cannot leave a second copy.
 */
export function createMediaStore({ directory }) {
  function getPhotoPath({ orgId, estimateId, photoId, size = 'full' }) {
    const name = createHash('sha256').update(`${estimateId}/${photoId}`).digest('hex');
    return path.join(directory, orgId, name.slice(0, 2), `${name}.${size}.jpg`);
  }

  return {
    getPhotoPath,

    /** The full size is written last, so its presence means that the photo is complete. */
    async writePhoto(photo, buffersBySize) {
      await mkdir(path.dirname(getPhotoPath(photo)), { recursive: true });
      for (const size of PHOTO_SIZES) {
        await writeFileAtomically(getPhotoPath({ ...photo, size }), buffersBySize[size]);
      }
    },

    /** Takes an optional `size`, and resolves with null when the file is missing. */
    readPhoto: (photo) => readFile(getPhotoPath(photo)).catch(returnNullIfMissing),

    hasPhoto: async (photo) =>
      (await stat(getPhotoPath(photo)).catch(returnNullIfMissing)) !== null,

    async removePhoto(photo) {
      await Promise.all(
        PHOTO_SIZES.map((size) => rm(getPhotoPath({ ...photo, size }), { force: true })),
      );
    },

    removeOrganization: (orgId) =>
      rm(path.join(directory, orgId), { recursive: true, force: true }),
  };
}
