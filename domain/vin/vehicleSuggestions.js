import { toSearchText } from '../search/searchText.js';
import { loadVinTable } from './loadVinTable.js';

const MAX_SUGGESTION_COUNT = 8;

// Offered before anything is typed. NHTSA's data has no sales figures to rank by.
const BEST_SELLING_MAKES = [
  'Toyota',
  'Ford',
  'Chevrolet',
  'Honda',
  'Nissan',
  'Hyundai',
  'Kia',
  'Jeep',
];

function filterByPrefix(names, text) {
  if (names.includes(text.trim())) return [];
  const prefix = toSearchText(text);
  return names
    .filter((name) => toSearchText(name).startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists the makes that start with `text`; none once `text` is exactly a make. */
export function suggestMakes(text) {
  const makes = new Set([...BEST_SELLING_MAKES, ...loadVinTable().makes]);
  return filterByPrefix([...makes], text);
}

/** Lists the models of `make` that start with `text`; none once `text` is exactly a model. */
export function suggestModels(make, text) {
  const { makes, models } = loadVinTable();
  const makeIndex = makes.findIndex((name) => toSearchText(name) === toSearchText(make));
  const modelNames = models
    .filter(([index, name]) => index === makeIndex && !name.includes('Chassis'))
    .map(([, name]) => name);
  return filterByPrefix(modelNames, text);
}
