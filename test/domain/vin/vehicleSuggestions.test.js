import { COMMON_VEHICLES } from '@dentwright/domain/vin/commonVehicles.js';
import { loadVinTable } from '@dentwright/domain/vin/loadVinTable.js';
import {
  suggestBodyStyle,
  suggestMakes,
  suggestModels,
} from '@dentwright/domain/vin/vehicleSuggestions.js';

test('suggests common makes before rare ones', () => {
  expect(suggestMakes('h').slice(0, 2)).toEqual(['Honda', 'Hyundai']);
});

test('suggests nothing once the make is complete', () => {
  expect(suggestMakes('Honda')).toEqual([]);
});

test('matches models without regard to case or punctuation', () => {
  expect(suggestModels('honda', 'crv')).toEqual(['CR-V']);
});

test('suggests no models for an unknown make', () => {
  expect(suggestModels('Skoda', '')).toEqual([]);
});

test('suggests common models before anything is typed', () => {
  expect(suggestModels('Ford', '').slice(0, 3)).toEqual(['F-150', 'Explorer', 'Escape']);
});

test('spells every common model as a decoded VIN does', () => {
  const { makes, models } = loadVinTable();
  const tableNames = new Set(models.map(([makeIndex, model]) => `${makes[makeIndex]} ${model}`));
  const commonNames = Object.entries(COMMON_VEHICLES).flatMap(([make, commonModels]) =>
    Object.keys(commonModels).map((model) => `${make} ${model}`),
  );
  expect(commonNames.filter((name) => !tableNames.has(name))).toEqual([]);
});

test('suggests the body style of a common model, however it is typed', () => {
  expect(suggestBodyStyle('ford', 'f150')).toBe('pickup');
});

test('suggests no body style for any other model', () => {
  expect(suggestBodyStyle('Skoda', 'Octavia')).toBeUndefined();
});
