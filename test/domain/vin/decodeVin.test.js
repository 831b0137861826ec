import fc from 'fast-check';
import { BODY_STYLES } from '@dentwright/domain/panels/panels.js';
import { decodeVin } from '@dentwright/domain/vin/decodeVin.js';
import { VIN_PREFIXES, buildVin, replaceCheckDigit } from '../../support/vins.js';
import { PROPERTY_OPTIONS, vinArbitrary } from './vinArbitraries.js';

const OPTIONS = { maxYear: 2027 };

const knownMakerVinArbitrary = fc
  .tuple(fc.constantFrom('1FT', '1GC', '1G1', '1C4', '5FN', 'JTD', 'WBA'), vinArbitrary)
  .map(([wmi, vin]) => replaceCheckDigit(`${wmi}${vin.slice(3)}`));

test.each([
  [VIN_PREFIXES.accord2021, 2021, 'Honda', 'Accord', 'sedan'],
  [VIN_PREFIXES.camry2022, 2022, 'Toyota', 'Camry', 'sedan'],
  [VIN_PREFIXES.telluride2020, 2020, 'Kia', 'Telluride', 'suv'],
  [VIN_PREFIXES.f150From2023, 2023, 'Ford', 'F-150', 'pickup'],
  [VIN_PREFIXES.odyssey2008, 2008, 'Honda', 'Odyssey', 'van'],
  ['WBA5R1C50KA', 2019, 'BMW', '330i', 'sedan'],
])('decodes %s as a %d %s %s', (prefix, year, make, model, bodyStyle) => {
  expect(decodeVin(buildVin(prefix), OPTIONS)).toEqual({ year, make, model, bodyStyle });
});

test("includes a pickup's weight series in its model", () => {
  expect(decodeVin(buildVin('1GC4YPEY0RF'), OPTIONS).model).toBe('Silverado 2500 HD');
});

test('decodes a North American VIN whose check digit is wrong', () => {
  expect(decodeVin('1HGCV1F3ZMA000001', OPTIONS)).toMatchObject({ year: 2021, model: 'Accord' });
});

test('gives only the year and make for a model that is not in the table', () => {
  expect(decodeVin(buildVin('5YJZZZZZ0NF'), OPTIONS)).toEqual({ year: 2022, make: 'Tesla' });
});

test('gives no make for an unknown model of a WMI that several makes share', () => {
  expect(decodeVin(buildVin('1C4ZZZZZ0NF'), OPTIONS)).toEqual({ year: 2022 });
});

test('gives nothing for a maker that does not sell in North America', () => {
  expect(decodeVin(buildVin('TMBJJ7NE0J0'), OPTIONS)).toEqual({});
});

test('gives only the make for a European-market VIN', () => {
  expect(decodeVin('WVWZZZAUZJW000001', OPTIONS)).toEqual({ make: 'Volkswagen' });
});

test('gives no year to a European-market VIN that passes the check by chance', () => {
  expect(decodeVin(buildVin('WDD2050401F'), OPTIONS)).toEqual({ make: 'Mercedes-Benz' });
});

test('never gives a year after maxYear', () => {
  fc.assert(
    fc.property(knownMakerVinArbitrary, (vin) => {
      expect(decodeVin(vin, OPTIONS).year ?? 0).toBeLessThanOrEqual(OPTIONS.maxYear);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives only body styles that have a diagram', () => {
  fc.assert(
    fc.property(knownMakerVinArbitrary, (vin) => {
      expect([...BODY_STYLES, undefined]).toContain(decodeVin(vin, OPTIONS).bodyStyle);
    }),
    PROPERTY_OPTIONS,
  );
});
