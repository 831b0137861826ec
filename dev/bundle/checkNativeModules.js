import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY, runReactNativeScript } from './runCommand.js';

async function listNativeDependencies() {
  const manifest = JSON.parse(await readFile(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'));
  const packageNames = [];
  for (const packageName of Object.keys(manifest.dependencies)) {
    const fileNames = await readdir(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
    if (fileNames.some((fileName) => fileName.endsWith('.podspec'))) packageNames.push(packageName);
  }
  return packageNames.filter((packageName) => packageName !== 'react-native');
}

/** Checks that every dependency with native code autolinks, runs codegen, and returns their count. */
export async function checkNativeModules({ platform, outputDirectory }) {
  const { dependencies } = JSON.parse(
    await runReactNativeScript('cli.js', ['config', `--platform=${platform}`]),
  );
  const packageNames = await listNativeDependencies();
  const unlinkedNames = packageNames.filter((name) => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} misses: ${unlinkedNames.join(', ')}`);
  }

  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
    // Without this, some artifacts are written into node_modules.
    '--forceOutputPath',
  ]);
  return packageNames.length;
}
