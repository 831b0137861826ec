import { loadVinTable } from './loadVinTable.js';
import { hasValidCheckDigit } from './vin.js';
import { findRuleValue } from './vinPatterns.js';

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';

const isBuiltInNorthAmerica = (vin) => /^([1-5]|7[F-Z0-9])/.test(vin);
const isBuiltInEurope = (vin) => /^[S-Z]/.test(vin);

/**
 * The code in position 10 repeats every 30 years. A letter in position 7 means 2010 or later. A digit
 * means before 2010, except on vehicles over 10,000 lb, so then the later year is listed second.
 */
function listCandidateYears(vin, maxYear) {
  const codeIndex = YEAR_CODES.indexOf(vin[9]);
  if (codeIndex === -1) return [];
  const cycleStartYears = /\d/.test(vin[6]) ? [1980, 2010] : [2010];
  return cycleStartYears.map((start) => start + codeIndex).filter((year) => year <= maxYear);
}

/** A pickup's weight series is part of its name: "Silverado 1500", "Sierra 2500 HD". */
function formatPickupName(modelName, series) {
  if (!series || /\d/.test(modelName)) return modelName;
  return modelName.replace(/( [HL]D)?$/, ` ${series}$1`);
}

function decodeModel({ table, manufacturer, vin, year }) {
  const schemas = manufacturer.schemas
    .filter(([, firstYear, lastYear]) => year >= firstYear && year <= (lastYear ?? year))
    .map(([schemaIndex]) => table.schemas[schemaIndex]);
  const findValue = (selectRules) => findRuleValue(schemas.map(selectRules), vin);

  const modelIndex = findValue(([modelRules]) => modelRules);
  if (modelIndex === undefined) return null;

  const [makeIndex, modelName, modelBodyStyle] = table.models[modelIndex];
  const bodyStyle =
    findValue(([, bodyRules]) => bodyRules) ??
    modelBodyStyle ??
    (manufacturer.isPassengerCar ? 'sedan' : null);
  const series = findValue(([, , seriesRules]) => seriesRules);

  return {
    year,
    make: table.makes[makeIndex],
    model: bodyStyle === 'pickup' ? formatPickupName(modelName, series) : modelName,
    ...(bodyStyle && { bodyStyle }),
  };
}

/**
 * Returns those of `{year, make, model, bodyStyle}` that a well-formed `vin` is known to encode.
 * `maxYear` is the newest model year on sale.
 */
export function decodeVin(vin, { maxYear }) {
  const table = loadVinTable();
  const manufacturer = table.manufacturers[vin.slice(0, 3)];
  const isCheckDigitValid = hasValidCheckDigit(vin);

  // Other markets assign positions 4-10 differently, so NHTSA's patterns do not apply to them.
  const usesNorthAmericanFormat = isBuiltInNorthAmerica(vin) || isCheckDigitValid;
  const years = usesNorthAmericanFormat ? listCandidateYears(vin, maxYear) : [];
  for (const year of years) {
    const vehicle = manufacturer && decodeModel({ table, manufacturer, vin, year });
    if (vehicle) return vehicle;
  }

  // One European VIN in eleven passes the check by chance, so there it is no proof of a year.
  const isSoldInNorthAmerica =
    isBuiltInNorthAmerica(vin) || (manufacturer !== undefined && !isBuiltInEurope(vin));
  const year = isCheckDigitValid && isSoldInNorthAmerica ? years[0] : undefined;
  const make = table.makes[manufacturer?.makeIndex];
  return { ...(year && { year }), ...(make && { make }) };
}
