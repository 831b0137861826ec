import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { downloadBlob } from './downloadBlob.js';
import { scaleImage, scaleImageToDataUri } from './scaleImage.js';

const store = createStore('dentwright-files', 'files');
const objectUrlsByPath = new Map();

const getDescendantRange = (directory) => IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);

function writeFile(path, blob) {
  return set(path, new File([blob], path.split('/').at(-1), { type: blob.type }), store);
}

export const files = {
  async importImage({ sourceUri, path, ...scale }) {
    const response = await fetch(sourceUri);
    await writeFile(path, await scaleImage(await response.blob(), scale));
    URL.revokeObjectURL(sourceUri);
  },

  async readImageDataUri({ path, ...scale }) {
    return scaleImageToDataUri(await get(path, store), scale);
  },

  async download({ path, request }) {
    await writeFile(path, await downloadBlob(request));
  },

  async findUri(path) {
    const file = await get(path, store);
    if (!file) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(file));
    return objectUrlsByPath.get(path);
  },

  async findUploadPart(path) {
    return (await get(path, store)) ?? null;
  },

  async list(directory) {
    const storedFiles = await store('readonly', (objectStore) =>
      promisifyRequest(objectStore.getAll(getDescendantRange(directory))),
    );
    return storedFiles.map((file) => ({ name: file.name, modifiedAt: file.lastModified }));
  },

  async remove(path) {
    await del(path, store);
    await del(getDescendantRange(path), store);
  },
};
