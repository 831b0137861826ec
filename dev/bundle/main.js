import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseApiUrl } from '../../src/services/native/parseApiUrl.js';
import { buildReleaseBundle } from './buildReleaseBundle.js';
import { checkNativeModules } from './checkNativeModules.js';
import { PROJECT_DIRECTORY } from './runCommand.js';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1024 * 1024;

// The bundles can be checked without a server, and `.invalid` never resolves.
process.env.DENTWRIGHT_API_URL ||= 'https://api.dentwright.invalid';
console.log(`API address: ${parseApiUrl(process.env.DENTWRIGHT_API_URL)}`);

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  console.log(`${platform}: building into ${outputDirectory}`);
  await rm(outputDirectory, { recursive: true, force: true });

  const libraryCount = await checkNativeModules({ platform, outputDirectory });
  console.log(`${platform}: ${libraryCount} native libraries autolink, and codegen passes`);

  const { moduleCount, bytecodeByteCount } = await buildReleaseBundle({
    platform,
    outputDirectory,
  });
  const megabytes = (bytecodeByteCount / BYTES_PER_MEGABYTE).toFixed(1);
  console.log(`${platform}: ${moduleCount} modules, ${megabytes} MB of Hermes bytecode`);
}
