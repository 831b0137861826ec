import { VIN_TABLE_JSON } from './table/vinTable.generated.js';

let vinTable;

/**
 * Parses the table on first use. Until then it is one string constant, which Hermes leaves in the
 * memory-mapped bundle, so it adds nothing to start-up and needs no network.
 *
 * - `makes`: names, most common first.
 * - `models`: `[makeIndex, name, bodyStyle]`, most recent first. `bodyStyle` is null for a model
 *   that is built in several.
 * - `manufacturers[wmi]`: `{makeIndex, isPassengerCar, schemas: [[schemaIndex, firstYear, lastYear]]}`.
 *   `makeIndex` is null where makes share the WMI, and `lastYear` is null for a current schema.
 * - `schemas`: `[modelRules, bodyRules, seriesRules]`, in the format of vinPatterns.js.
 */
export function loadVinTable() {
  vinTable ??= JSON.parse(VIN_TABLE_JSON);
  return vinTable;
}
