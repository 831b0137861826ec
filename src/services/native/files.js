import {
  DocumentDirectoryPath,
  exists,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  createParentDirectory,
  downloadToPath,
  removeIfExists,
  replaceFile,
  toAbsolutePath,
  toFileUri,
} from './fileSystem.js';
import { saveScaledJpeg } from './saveScaledJpeg.js';

const resolvePath = (path) => `${DocumentDirectoryPath}/${path}`;

async function findUri(path) {
  const absolutePath = resolvePath(path);
  return (await exists(absolutePath)) ? toFileUri(absolutePath) : null;
}

export const files = {
  async importImage({ sourceUri, path, ...scale }) {
    const sourcePath = toAbsolutePath(sourceUri);
    const scaledPath = await saveScaledJpeg(sourcePath, scale);
    await createParentDirectory(resolvePath(path));
    await replaceFile(scaledPath, resolvePath(path));
    await removeIfExists(sourcePath);
  },

  async readImageDataUri({ path, ...scale }) {
    const scaledPath = await saveScaledJpeg(resolvePath(path), scale);
    const base64 = await readFile(scaledPath, 'base64');
    await unlink(scaledPath);
    return `data:image/jpeg;base64,${base64}`;
  },

  async download({ path, request }) {
    await createParentDirectory(resolvePath(path));
    await downloadToPath(resolvePath(path), request);
  },

  findUri,

  async findUploadPart(path) {
    const uri = await findUri(path);
    return uri && { uri, name: path.split('/').pop(), type: 'application/octet-stream' };
  },

  async list(directory) {
    if (!(await exists(resolvePath(directory)))) return [];
    const entries = await readDir(resolvePath(directory));
    return entries.map(({ name, mtime }) => ({ name, modifiedAt: Number(mtime) }));
  },

  remove: (path) => removeIfExists(resolvePath(path)),
};
