import { execFileSync } from 'node:child_process';

const VEHICLE_TYPE_IDS = { passengerCar: 2, truck: 3, bus: 5, multipurpose: 7, incomplete: 10 };
const ELEMENT_IDS = { body: 5, weightRating: 25, model: 28, series: 34 };
const MAX_WEIGHT_RATING_POUNDS = 16_000;

// A schema is for light vehicles unless every weight rating in it is above the limit.
const LIGHT_SCHEMA_LINKS = `
  SELECT Wmi.Wmi AS wmi, Wmi.VehicleTypeId AS vehicleTypeId, link.VinSchemaId AS schemaId,
         link.YearFrom AS firstYear, link.YearTo AS lastYear
  FROM Wmi_VinSchema link JOIN Wmi ON Wmi.Id = link.WmiId
  WHERE length(Wmi.Wmi) = 3
    AND Wmi.VehicleTypeId IN (${Object.values(VEHICLE_TYPE_IDS)})
    AND link.VinSchemaId NOT IN (
      SELECT VinSchemaId
      FROM Pattern JOIN GrossVehicleWeightRating rating ON rating.Id = Pattern.AttributeId
      WHERE ElementId = ${ELEMENT_IDS.weightRating}
      GROUP BY VinSchemaId HAVING min(rating.MinRangeWeight) > ${MAX_WEIGHT_RATING_POUNDS})
  ORDER BY wmi, firstYear DESC, schemaId DESC`;

// Newest first, because vPIC resolves equally specific patterns in favor of the latest one.
const selectPatterns = ({ elementId, columns, joins = '' }) => `
  SELECT VinSchemaId AS schemaId, Keys AS pattern, ${columns}
  FROM Pattern ${joins}
  WHERE ElementId = ${elementId} AND VinSchemaId IN (SELECT schemaId FROM (${LIGHT_SCHEMA_LINKS}))
  ORDER BY coalesce(Pattern.UpdatedOn, Pattern.CreatedOn) DESC, Pattern.Id DESC`;

/** vPIC files Scion as Toyota models ("Scion xB"), but titles and badges name it as the make. */
function separateScionFromToyota(row) {
  const scionModel = /^Scion (.+)/.exec(row.model)?.[1];
  return scionModel ? { ...row, make: 'Scion', model: scionModel } : row;
}

function runQuery(databasePath, sql) {
  const output = execFileSync('sqlite3', ['-readonly', '-json', databasePath, sql], {
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}

/** Reads the light-vehicle rows of a vPIC SQLite file with the `sqlite3` command. */
export function readVpic(databasePath) {
  const readPatterns = (options) => runQuery(databasePath, selectPatterns(options));
  return {
    schemaLinks: runQuery(databasePath, LIGHT_SCHEMA_LINKS).map(({ vehicleTypeId, ...link }) => ({
      ...link,
      isPassengerCar: vehicleTypeId === VEHICLE_TYPE_IDS.passengerCar,
      isMultipurpose: vehicleTypeId === VEHICLE_TYPE_IDS.multipurpose,
    })),
    modelPatterns: readPatterns({
      elementId: ELEMENT_IDS.model,
      columns: 'trim(Make.Name) AS make, trim(Model.Name) AS model',
      joins: `JOIN Model ON Model.Id = Pattern.AttributeId
              JOIN Make_Model ON Make_Model.ModelId = Model.Id
              JOIN Make ON Make.Id = Make_Model.MakeId`,
    }).map(separateScionFromToyota),
    bodyPatterns: readPatterns({
      elementId: ELEMENT_IDS.body,
      columns: 'BodyStyle.Name AS bodyClass',
      joins: 'JOIN BodyStyle ON BodyStyle.Id = Pattern.AttributeId',
    }),
    seriesPatterns: readPatterns({
      elementId: ELEMENT_IDS.series,
      columns: 'AttributeId AS series',
    }),
  };
}
