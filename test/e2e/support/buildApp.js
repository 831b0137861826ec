import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../../dev/stack/viteConfig.js';
import { BLANK_PAGE_NAME } from './pagePool.js';

/** Playwright's global setup: one production build for all workers. Returns the teardown. */
export default async function buildApp() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'dentwright-app-'));
  // Unminified, so that the stack trace of a page error names its functions.
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir, emptyOutDir: true, minify: false },
    }),
  );
  await writeFile(path.join(outDir, BLANK_PAGE_NAME), '');
  process.env.APP_BUILD_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
