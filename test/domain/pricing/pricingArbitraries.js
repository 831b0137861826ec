import { DENT_SIZES, PANEL_KEYS } from '@dentwright/domain/panels/panels.js';
import { MAX_PRICE_CENTS } from '@dentwright/domain/validation/limits.js';
import fc from 'fast-check';

export function assertProperty(arbitrary, predicate, numRuns = 150) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20270108, numRuns });
}

export const fillKeys = (keys, value) => Object.fromEntries(keys.map((key) => [key, value]));
export const sumCents = (lines) => lines.reduce((sum, line) => sum + (line.cents ?? 0), 0);

export const centsArbitrary = fc.oneof(fc.nat(100_000), fc.nat(MAX_PRICE_CENTS));
const countArbitrary = fc.oneof(fc.constant(0), fc.nat(60), fc.nat(999));
export const panelKeyArbitrary = fc.constantFrom(...PANEL_KEYS);
export const plainPanelFields = {
  ...fillKeys([...DENT_SIZES, 'hailCount', 'oversize'], countArbitrary),
  aluminum: fc.boolean(),
  riCents: centsArbitrary,
};
