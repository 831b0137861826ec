import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { listForbiddenSources } from './listForbiddenSources.js';
import {
  PROJECT_DIRECTORY,
  resolvePackagePath,
  runCommand,
  runReactNativeScript,
} from './runCommand.js';

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function assertReleaseSourcesOnly(sourceMapPath) {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const forbiddenSources = listForbiddenSources(sources, PROJECT_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists non-release sources: ${forbiddenSources.join(', ')}`);
  }
  return sources.length;
}

/** Bundles index.js for `platform` with Metro, checks its sources, and compiles it for Hermes. */
export async function buildReleaseBundle({ platform, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  await mkdir(outputDirectory, { recursive: true });

  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const moduleCount = await assertReleaseSourcesOnly(sourceMapPath);

  const compilerPath = resolvePackagePath(
    'hermes-compiler',
    'hermesc',
    HERMES_COMPILERS[process.platform],
  );
  await runCommand(compilerPath, ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath]);
  return { moduleCount, bytecodeByteCount: (await stat(bytecodePath)).size };
}
