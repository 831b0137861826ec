import { planVinAutofill } from '../../../src/screens/EstimateForm/planVinAutofill.js';

const EMPTY = { year: null, make: '', model: '', bodyStyle: null };
const ACCORD = { year: 2021, make: 'Honda', model: 'Accord', bodyStyle: 'sedan' };
const TELLURIDE = { year: 2020, make: 'Kia', model: 'Telluride', bodyStyle: 'suv' };

test('fills empty fields', () => {
  const plan = planVinAutofill({ values: EMPTY, decoded: ACCORD, autofilled: {} });
  expect(plan).toEqual({ updates: ACCORD, conflictNames: [] });
});

test('reports typed values as conflicts and leaves them', () => {
  const plan = planVinAutofill({ values: TELLURIDE, decoded: ACCORD, autofilled: {} });
  expect(plan).toEqual({ updates: {}, conflictNames: ['year', 'make', 'model', 'bodyStyle'] });
});

test('a typed value that differs only in case is no conflict', () => {
  const values = { ...EMPTY, make: 'honda ' };
  expect(planVinAutofill({ values, decoded: ACCORD, autofilled: {} }).conflictNames).toEqual([]);
});

test("replaces an earlier VIN's details", () => {
  const plan = planVinAutofill({ values: ACCORD, decoded: TELLURIDE, autofilled: ACCORD });
  expect(plan).toEqual({ updates: TELLURIDE, conflictNames: [] });
});

test("clears an earlier VIN's details that the new VIN does not give", () => {
  const plan = planVinAutofill({ values: ACCORD, decoded: { make: 'Fiat' }, autofilled: ACCORD });
  expect(plan.updates).toEqual({ year: null, make: 'Fiat', model: '', bodyStyle: 'sedan' });
});
