import axe from 'axe-core';
import { TOURS } from '../../dev/scenes/catalog.js';
import { runTours } from '../../dev/scenes/runTours.js';
import { seedScenes } from '../../dev/scenes/seedScenes.js';
import { expect, test } from './support/fixtures.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const TIMEOUT_MS = 600_000;

// Alternating the color scheme checks the contrast of both themes in one pass.
const THEMED_TOURS = TOURS.map((tour, index) => ({
  ...tour,
  contextOptions: { ...tour.contextOptions, colorScheme: index % 2 === 0 ? 'light' : 'dark' },
}));

async function listSeriousViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const topLayer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    return (await window.axe.run(topLayer, { resultTypes: ['violations'] })).violations;
  });
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} at ${html}`));
}

test('axe finds nothing serious on any scene', async ({ browser, stack }) => {
  test.setTimeout(TIMEOUT_MS);
  await seedScenes(stack.server.app);
  const findings = [];

  const failures = await runTours({ browser, stack }, THEMED_TOURS, async (sceneName, page) => {
    const violations = await listSeriousViolations(page);
    findings.push(...violations.map((violation) => `${sceneName}: ${violation}`));
  });

  expect([...failures, ...findings]).toEqual([]);
});
