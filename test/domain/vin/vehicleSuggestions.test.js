import { suggestMakes, suggestModels } from '@dentwright/domain/vin/vehicleSuggestions.js';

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
