import { clampTimestamp, mergeEdit } from '@dentwright/domain/sync/merge.js';
import { applyPatch } from '@dentwright/domain/sync/patch.js';
import fc from 'fast-check';

const toTimestamp = (time) => new Date(time).toISOString();
const RECORD = { kind: 'estimate', id: 'estimate-1', updatedAt: toTimestamp(0) };

const createSparseArbitrary = (shape) =>
  fc
    .record(shape, { requiredKeys: [], noNullPrototype: true })
    .filter((value) => Object.keys(value).length > 0);
const panelArbitrary = createSparseArbitrary({ dime: fc.nat(9), quarter: fc.nat(9) });
const patchArbitrary = createSparseArbitrary({
  color: fc.string(),
  panels: createSparseArbitrary({ hood: panelArbitrary, roof: panelArbitrary }),
});

test('edits merge to the result of their time order, in whatever order they arrive', () => {
  const editsArbitrary = fc.array(fc.record({ patch: patchArbitrary, arrival: fc.nat() }));
  const property = fc.property(editsArbitrary, (edits) => {
    const arrivals = edits
      .map((edit, index) => ({ ...edit, updatedAt: toTimestamp((index + 1) * 1000) }))
      .sort((first, second) => first.arrival - second.arrival);
    let entry = { record: RECORD, mergeState: { stamps: {} } };
    for (const { patch, updatedAt } of arrivals) entry = mergeEdit(entry, { patch }, { updatedAt });

    const expected = edits.reduce((record, { patch }) => applyPatch(record, patch), RECORD);
    expect(entry.record).toEqual({ ...expected, updatedAt: expect.any(String) });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a timestamp is not clamped below the record that the phone saw', () => {
  const record = { updatedAt: toTimestamp(5000) };
  expect(clampTimestamp(toTimestamp(5001), 1000, record)).toBe(record.updatedAt);
});
