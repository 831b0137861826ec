import path from 'node:path';

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'test',
  'server',
  'node_modules/react-native-web',
  'node_modules/react-dom',
];

/** Returns the `sources` of a source map that no release may contain, relative to the project. */
export function listForbiddenSources(sources, projectDirectory) {
  return sources
    .map((source) => path.relative(projectDirectory, path.resolve(projectDirectory, source)))
    .filter((source) =>
      FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(path.normalize(`${directory}/`))),
    );
}
