import { downloadBlob } from '../../dev/browser/services/downloadBlob.js';

export const toDataUri = (buffer) => `data:image/jpeg;base64,${buffer.toString('base64')}`;

/** The `files` service in memory. Every URI is a data URI, and images keep their bytes unscaled. */
export function createMemoryFiles() {
  const filesByPath = new Map();
  const writeFile = (path, buffer) =>
    void filesByPath.set(path, { buffer, modifiedAt: Date.now() });
  const listDescendantPaths = (directory) =>
    [...filesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    importImage: async ({ sourceUri, path }) =>
      writeFile(path, Buffer.from(sourceUri.split(',')[1], 'base64')),
    readImageDataUri: async ({ path }) => toDataUri(filesByPath.get(path).buffer),
    async download({ path, request }) {
      const blob = await downloadBlob(request);
      writeFile(path, Buffer.from(await blob.arrayBuffer()));
    },
    findUri: async (path) =>
      filesByPath.has(path) ? toDataUri(filesByPath.get(path).buffer) : null,
    findUploadPart: async (path) =>
      filesByPath.has(path) ? new File([filesByPath.get(path).buffer], 'photo.jpg') : null,
    list: async (directory) =>
      listDescendantPaths(directory).map((path) => ({
        name: path.slice(directory.length + 1),
        modifiedAt: filesByPath.get(path).modifiedAt,
      })),
    async remove(path) {
      for (const removedPath of [path, ...listDescendantPaths(path)])
        filesByPath.delete(removedPath);
    },
  };
}
