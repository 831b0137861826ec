import { toSearchText } from '../search/searchText.js';
import { COMMON_VEHICLES } from './commonVehicles.js';
import { loadVinTable } from './loadVinTable.js';

const MAX_SUGGESTION_COUNT = 8;

function filterByPrefix(names, text) {
  if (names.includes(text.trim())) return [];
  const prefix = toSearchText(text);
  return names
    .filter((name) => toSearchText(name).startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists the makes that start with `text`; none once `text` is exactly a make. */
export function suggestMakes(text) {
  const makes = new Set([...Object.keys(COMMON_VEHICLES), ...loadVinTable().makes]);
  return filterByPrefix([...makes], text);
}

/** Lists the models of `make` that start with `text`; none once `text` is exactly a model. */
export function suggestModels(make, text) {
  const { makes, models } = loadVinTable();
  const makeIndex = makes.findIndex((name) => toSearchText(name) === toSearchText(make));
  const modelNames = models
    .filter(([index, name]) => index === makeIndex && !name.includes('Chassis'))
    .map(([, name]) => name);
  const commonNames = Object.keys(COMMON_VEHICLES[makes[makeIndex]] ?? {});
  return filterByPrefix([...new Set([...commonNames, ...modelNames])], text);
}

function findByName(valuesByName, text) {
  return Object.entries(valuesByName).find(
    ([name]) => toSearchText(name) === toSearchText(text),
  )?.[1];
}

/** Returns the body style of a common model, and undefined for any other. */
export function suggestBodyStyle(make, model) {
  return findByName(findByName(COMMON_VEHICLES, make) ?? {}, model);
}
