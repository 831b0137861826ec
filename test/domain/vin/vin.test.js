import fc from 'fast-check';
import { hasValidCheckDigit, isWellFormedVin, normalizeVin } from '@dentwright/domain/vin/vin.js';
import { PROPERTY_OPTIONS, validVinArbitrary } from './vinArbitraries.js';

test('normalizeVin accepts lower case, spaces and dashes', () => {
  expect(normalizeVin(' 1m8-gdm9a xkp 042788')).toBe('1M8GDM9AXKP042788');
});

test.each(['1M8GDM9AXKP04278', '1M8GDM9AXKP0427888', '1M8GDM9AXKPO42788', 'IM8GDM9AXKP04278Q'])(
  '%s is not well formed',
  (vin) => {
    expect(isWellFormedVin(vin)).toBe(false);
  },
);

test.each(['1M8GDM9AXKP042788', '11111111111111111'])('%s has a valid check digit', (vin) => {
  expect(hasValidCheckDigit(vin)).toBe(true);
});

test('the check digit detects any mistyped last digit', () => {
  fc.assert(
    fc.property(validVinArbitrary, fc.integer({ min: 1, max: 9 }), (vin, offset) => {
      const mistypedVin = `${vin.slice(0, 16)}${(Number(vin[16]) + offset) % 10}`;
      expect(hasValidCheckDigit(mistypedVin)).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
