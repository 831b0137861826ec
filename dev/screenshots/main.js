import path from 'node:path';
import { chromium } from '@playwright/test';
import buildApp from '../../test/e2e/support/buildApp.js';
import { startStack } from '../../test/e2e/support/startStack.js';
import { TOURS } from '../scenes/catalog.js';
import { runTours } from '../scenes/runTours.js';
import { seedScenes } from '../scenes/seedScenes.js';
import { getChromiumLaunchOptions } from '../stack/chromium.js';
import { listLayoutFaults } from './listLayoutFaults.js';
import { parseOptions } from './parseOptions.js';
import { writeReadmeImage } from './readmeImage.js';
import { applyVariant, growToContentHeight, VARIANTS } from './variants.js';

// Phones draw text without hinting or LCD antialiasing, and hinting changes its width.
const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--font-render-hinting=none',
  '--disable-lcd-text',
];

const { sceneNames, variantNames, outputDirectory, isFullHeight, writesReadmeImage } = parseOptions(
  process.argv.slice(2),
);

const getScreenshotPath = (sceneName, variantName) =>
  path.join(outputDirectory, variantName, `${sceneName}.png`);

/** Returns the tours that hold a selected scene, each cut off after its last one. */
function listSelectedTours() {
  return TOURS.flatMap((tour) => {
    const entries = Object.entries(tour.scenes);
    const sceneCount = entries.findLastIndex(([name]) => sceneNames.includes(name)) + 1;
    return sceneCount > 0
      ? [{ ...tour, scenes: Object.fromEntries(entries.slice(0, sceneCount)) }]
      : [];
  });
}

async function captureScene(sceneName, page) {
  if (!sceneNames.includes(sceneName)) return;
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    if (isFullHeight) await growToContentHeight(page);
    await page.screenshot({ path: getScreenshotPath(sceneName, variantName) });
    const faults = await listLayoutFaults(page);
    if (faults.length > 0) console.warn(`${variantName}/${sceneName}: ${faults.join('; ')}`);
  }
  await applyVariant(page, VARIANTS['phone-light']);
}

const removeBuild = await buildApp();
const stack = await startStack();
const browser = await chromium.launch(getChromiumLaunchOptions(CHROMIUM_ARGUMENTS));
try {
  await seedScenes(stack.server.app);
  const failures = await runTours({ browser, stack }, listSelectedTours(), captureScene);
  if (failures.length > 0) throw new Error(`Unreachable scenes:\n${failures.join('\n')}`);
  if (writesReadmeImage)
    await writeReadmeImage(
      browser,
      sceneNames.map((name) => getScreenshotPath(name, variantNames[0])),
    );
  console.log(`Saved ${sceneNames.length * variantNames.length} screenshots in ${outputDirectory}`);
} finally {
  await browser.close();
  await stack.close();
  await removeBuild();
}
