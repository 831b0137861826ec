import { serializeRules } from '@dentwright/domain/vin/vinPatterns.js';

// Hatchbacks and wagons are left out: makers file both cars and SUVs under those classes.
const BODY_CLASS_PATTERNS = {
  sedan: /^(Sedan|Coupe|Convertible|Roadster|Limousine)/,
  suv: /^(Sport|Crossover) Utility Vehicle/,
  pickup: /^(Pickup|Sport Utility Truck|Incomplete - Chassis Cab)/,
  van: /^(Van|Minivan|Cargo Van|Step Van|Incomplete - Cutaway)/,
};
const WEIGHT_SERIES_PATTERN = /\b[1-5]500/;
const FIRST_RECENT_YEAR = 2015;

function groupBy(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}

function indexBySchema(rows) {
  const groups = groupBy(rows, (row) => row.schemaId);
  return (schemaId) => groups.get(schemaId) ?? [];
}

const listDistinct = (values) => [...new Set(values)];
const getSoleValue = (values) => (new Set(values).size === 1 ? values[0] : null);
const getModelKey = ({ make, model }) => `${make}/${model}`;

const getBodyStyle = ({ bodyClass }) =>
  Object.keys(BODY_CLASS_PATTERNS).find((style) => BODY_CLASS_PATTERNS[style].test(bodyClass));

function serializePatterns(rows, getValue) {
  const rules = rows.map((row) => ({ pattern: row.pattern, value: getValue(row) }));
  return serializeRules(rules.filter(({ value }) => value !== undefined));
}

/** Lists the models of the makes that build cars or SUVs, most recent and longest-running first. */
function listModels(vpic) {
  const getLinks = indexBySchema(vpic.schemaLinks);
  const getModelPatterns = indexBySchema(vpic.modelPatterns);
  const getBodyPatterns = indexBySchema(vpic.bodyPatterns);
  const hasOneModel = (schemaId) => getSoleValue(getModelPatterns(schemaId).map(getModelKey));

  const models = [...groupBy(vpic.modelPatterns, getModelKey).values()].map((rows) => {
    const schemaIds = listDistinct(rows.map((row) => row.schemaId));
    const links = schemaIds.flatMap(getLinks);
    const bodyStyles = schemaIds.filter(hasOneModel).flatMap(getBodyPatterns).map(getBodyStyle);
    const recentYears = links
      .map((link) => link.firstYear)
      .filter((year) => year >= FIRST_RECENT_YEAR);
    return {
      make: rows[0].make,
      model: rows[0].model,
      bodyStyle: getSoleValue(bodyStyles.filter(Boolean)),
      isCarOrSuv: links.some((link) => link.isPassengerCar || link.isMultipurpose),
      patternCount: rows.length,
      recentYearCount: listDistinct(recentYears).length,
    };
  });
  const carMakes = new Set(models.filter((model) => model.isCarOrSuv).map(({ make }) => make));
  return models
    .filter(({ make }) => carMakes.has(make))
    .sort((a, b) => b.recentYearCount - a.recentYearCount || b.patternCount - a.patternCount);
}

/** Sorts by pattern count, which is the closest that vPIC comes to a make's size. */
function listMakes(models) {
  const countPatterns = (makeModels) =>
    makeModels.reduce((sum, model) => sum + model.patternCount, 0);
  return [...groupBy(models, (model) => model.make)]
    .sort(([, a], [, b]) => countPatterns(b) - countPatterns(a))
    .map(([make]) => make);
}

/** Converts the rows from readVpic to the table that domain/vin/loadVinTable.js describes. */
export function compactVpic(vpic) {
  const models = listModels(vpic);
  const makes = listMakes(models);
  const modelIndexes = new Map(models.map((model, index) => [getModelKey(model), index]));
  const getModelIndex = (row) => modelIndexes.get(getModelKey(row));

  const getModelPatterns = indexBySchema(
    vpic.modelPatterns.filter((row) => modelIndexes.has(getModelKey(row))),
  );
  const getBodyPatterns = indexBySchema(vpic.bodyPatterns);
  const getSeriesPatterns = indexBySchema(vpic.seriesPatterns);

  // Makers refile the same rules year after year, so identical schemas are stored once.
  const schemaIndexes = new Map();
  function internSchema(schemaId) {
    const schemaJson = JSON.stringify([
      serializePatterns(getModelPatterns(schemaId), getModelIndex),
      serializePatterns(getBodyPatterns(schemaId), getBodyStyle),
      serializePatterns(
        getSeriesPatterns(schemaId),
        ({ series }) => WEIGHT_SERIES_PATTERN.exec(series)?.[0],
      ),
    ]);
    if (!schemaIndexes.has(schemaJson)) schemaIndexes.set(schemaJson, schemaIndexes.size);
    return schemaIndexes.get(schemaJson);
  }

  const usableLinks = vpic.schemaLinks.filter((link) => getModelPatterns(link.schemaId).length > 0);
  const manufacturers = {};
  for (const [wmi, links] of groupBy(usableLinks, (link) => link.wmi)) {
    const modelPatterns = links.flatMap((link) => getModelPatterns(link.schemaId));
    manufacturers[wmi] = {
      makeIndex: getSoleValue(modelPatterns.map(({ make }) => makes.indexOf(make))),
      isPassengerCar: links[0].isPassengerCar,
      schemas: links.map((link) => [internSchema(link.schemaId), link.firstYear, link.lastYear]),
    };
  }

  return {
    makes,
    models: models.map(({ make, model, bodyStyle }) => [makes.indexOf(make), model, bodyStyle]),
    manufacturers,
    schemas: [...schemaIndexes.keys()].map((schemaJson) => JSON.parse(schemaJson)),
  };
}
