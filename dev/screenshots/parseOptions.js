import { parseArgs } from 'node:util';
import { TOURS } from '../scenes/catalog.js';
import { README_SCENE_NAMES, README_VARIANT_NAME } from './readmeImage.js';
import { VARIANTS } from './variants.js';

const SCENE_NAMES = TOURS.flatMap(({ scenes }) => Object.keys(scenes));

/** Returns the `names` that start with one of `prefixes`, or all of them without a prefix. */
function selectNames(names, prefixes) {
  const unknownPrefix = prefixes.find((prefix) => !names.some((name) => name.startsWith(prefix)));
  if (unknownPrefix) throw new Error(`"${unknownPrefix}" starts none of: ${names.join(', ')}`);
  return names.filter(
    (name) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
}

export function parseOptions(args) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: [] },
      output: { type: 'string', default: 'build/screenshots' },
      'full-height': { type: 'boolean', default: false },
      readme: { type: 'boolean', default: false },
    },
  });
  return {
    sceneNames: values.readme ? README_SCENE_NAMES : selectNames(SCENE_NAMES, positionals),
    variantNames: values.readme
      ? [README_VARIANT_NAME]
      : selectNames(Object.keys(VARIANTS), values.variant),
    outputDirectory: values.output,
    isFullHeight: values['full-height'],
    writesReadmeImage: values.readme,
  };
}
