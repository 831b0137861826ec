import { hasDamage } from '@dentwright/domain/pricing/hasDamage.js';

test.each([
  [{ dime: 1 }, true],
  [{ oversize: 1 }, true],
  [{ riCents: 1 }, true],
  [{ overrideCents: 0 }, true],
  [{ notRepairable: true }, true],
  [{ dime: 0, aluminum: true, note: 'Repainted' }, false],
])('a hood with %j counts as damage: %p', (hood, expected) => {
  expect(hasDamage({ panels: { hood } })).toBe(expected);
});
