import { loadVinTable } from './loadVinTable.js';

const MAX_SUGGESTION_COUNT = 8;

/** Ignores case and punctuation, so that "f150" finds "F-150" and "crv" finds "CR-V". */
const toSearchKey = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

function filterByPrefix(names, text) {
  if (names.includes(text.trim())) return [];
  const prefix = toSearchKey(text);
  return names
    .filter((name) => toSearchKey(name).startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists the makes that start with `text`; none once `text` is exactly a make. */
export function suggestMakes(text) {
  return filterByPrefix(loadVinTable().makes, text);
}

/** Lists the models of `make` that start with `text`; none once `text` is exactly a model. */
export function suggestModels(make, text) {
  const { makes, models } = loadVinTable();
  const makeIndex = makes.findIndex((name) => toSearchKey(name) === toSearchKey(make));
  const modelNames = models.filter(([index]) => index === makeIndex).map(([, name]) => name);
  return filterByPrefix(modelNames, text);
}
