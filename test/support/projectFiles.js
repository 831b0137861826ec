import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/bundle/runCommand.js';

export const resolveProjectPath = (relativePath) => path.join(PROJECT_DIRECTORY, relativePath);
export const readProjectFile = (relativePath) =>
  readFileSync(resolveProjectPath(relativePath), 'utf8');

export const PACKAGE_MANIFEST = JSON.parse(readProjectFile('package.json'));
export const APP_MANIFEST = JSON.parse(readProjectFile('app.json'));

/** Returns the project paths of everything under `directory`, which need not exist. */
export function listProjectFiles(directory) {
  const absolutePath = resolveProjectPath(directory);
  if (!existsSync(absolutePath)) return [];
  return readdirSync(absolutePath, { recursive: true }).map((name) => `${directory}/${name}`);
}

/** Reads the files that match `pattern` in the `directories` of each of the app's dependencies. */
export function readDependencyFiles(directories, pattern) {
  return Object.keys(PACKAGE_MANIFEST.dependencies)
    .flatMap((name) => directories.map((directory) => `node_modules/${name}/${directory}`))
    .flatMap(listProjectFiles)
    .filter((filePath) => pattern.test(filePath))
    .map(readProjectFile);
}
