/** The parts of @dr.pogodin/react-native-fs that the adapters use, with the stricter rules of iOS. */
export const buffersByPath = new Map();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

function getBuffer(path) {
  if (!buffersByPath.has(path)) throw new Error(`ENOENT: ${path}`);
  return buffersByPath.get(path);
}

const listPaths = (rootPath) =>
  [...buffersByPath.keys()].filter((path) => path === rootPath || path.startsWith(`${rootPath}/`));

export const downloadFile = jest.fn();
export const mkdir = jest.fn(async () => {});
export const exists = async (path) => listPaths(path).length > 0;
export const readDir = async (directory) =>
  listPaths(directory).map((path) => ({ name: path.split('/').pop(), mtime: new Date() }));
export const readFile = async (path, encoding) => getBuffer(path).toString(encoding);
export const read = async (path, length, position) =>
  getBuffer(path).toString('latin1', position, position + length);

export async function writeFile(path, text, encoding) {
  buffersByPath.set(path, Buffer.from(text, encoding));
}

export async function unlink(path) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  listPaths(path).forEach((removedPath) => buffersByPath.delete(removedPath));
}

export async function moveFile(sourcePath, destinationPath) {
  if (buffersByPath.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
  buffersByPath.set(destinationPath, getBuffer(sourcePath));
  buffersByPath.delete(sourcePath);
}
