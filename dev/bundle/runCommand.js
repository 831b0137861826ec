import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(fileURLToPath(new URL('../..', import.meta.url)));
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export function resolvePackagePath(packageName, ...segments) {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

/** Runs a program in the project directory and returns its standard output. */
export async function runCommand(executablePath, commandArguments) {
  const options = { cwd: PROJECT_DIRECTORY, maxBuffer: MAX_OUTPUT_BYTES };
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, options);
  return stdout;
}

export function runReactNativeScript(scriptPath, scriptArguments) {
  return runCommand(process.execPath, [
    resolvePackagePath('react-native', scriptPath),
    ...scriptArguments,
  ]);
}
