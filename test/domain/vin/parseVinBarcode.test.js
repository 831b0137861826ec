import fc from 'fast-check';
import { parseVinBarcode } from '@dentwright/domain/vin/parseVinBarcode.js';
import { isWellFormedVin } from '@dentwright/domain/vin/vin.js';
import { VIN_PREFIXES, buildVin } from '../../support/vins.js';
import { PROPERTY_OPTIONS, vinArbitrary } from './vinArbitraries.js';

test.each([
  ['alone', (vin) => vin],
  ['after the import marker', (vin) => `I${vin}`],
  ['before comma-separated fields', (vin) => `${vin},2019,CK10543,04,22,19,GAZ`],
  ['in lower case with a line break', (vin) => `${vin.toLowerCase()}\r\n`],
  ['in a URL', (vin) => `https://dealer.example/inventory?vin=${vin}&lot=2`],
  ['in groups', (vin) => `${vin.slice(0, 3)} ${vin.slice(3, 9)}-${vin.slice(9)}`],
])('finds any VIN %s, whatever its check digit', (_, buildPayload) => {
  fc.assert(
    fc.property(vinArbitrary, (vin) => {
      expect(parseVinBarcode(buildPayload(vin))).toBe(vin);
    }),
    PROPERTY_OPTIONS,
  );
});

test('drops a checksum character that follows the VIN', () => {
  const vin = buildVin(VIN_PREFIXES.accord2021);
  expect(parseVinBarcode(`${vin}K`)).toBe(vin);
});

test('prefers the field with a valid check digit', () => {
  const vin = buildVin(VIN_PREFIXES.accord2021);
  expect(parseVinBarcode(`PART0000A00000001;${vin}`)).toBe(vin);
});

test.each(['', 'STOCK-00412', '12345678901234567', 'https://dealer.example/'])(
  'finds no VIN in "%s"',
  (payload) => {
    expect(parseVinBarcode(payload)).toBeNull();
  },
);

test('returns null or a well-formed VIN for any payload', () => {
  const noiseArbitrary = fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(noiseArbitrary, vinArbitrary, noiseArbitrary, (prefix, vin, suffix) => {
      const parsedVin = parseVinBarcode(`${prefix}${vin}${suffix}`);
      expect(parsedVin === null || isWellFormedVin(parsedVin)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
