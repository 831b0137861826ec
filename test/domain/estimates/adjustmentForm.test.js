import {
  buildAdjustmentPatch,
  createAdjustmentFormSchema,
  getAdjustmentFormValues,
} from '@dentwright/domain/estimates/adjustmentForm.js';

const schema = createAdjustmentFormSchema(12000);

test.each([
  { adjustmentPct: -12.5, adjustmentCents: 0 },
  { adjustmentPct: 100, adjustmentCents: 0 },
  { adjustmentPct: 0, adjustmentCents: -12000 },
  { adjustmentPct: 0, adjustmentCents: 2500 },
  { adjustmentPct: 0, adjustmentCents: 0 },
])('saving the unchanged form keeps %j', (adjustment) => {
  const values = schema.parse(getAdjustmentFormValues(adjustment));

  expect(buildAdjustmentPatch(values)).toEqual(adjustment);
});

test('ignores the value of the unit that is not chosen', () => {
  const values = schema.parse({ direction: 'discount', unit: 'amount', pct: 500, cents: 100 });

  expect(buildAdjustmentPatch(values)).toEqual({ adjustmentPct: 0, adjustmentCents: -100 });
});

test('refuses an amount above the subtotal', () => {
  const { error } = schema.safeParse({ direction: 'addOn', unit: 'amount', cents: 12001 });

  expect(error.issues[0].message).toBe('Enter an amount up to the subtotal, $120.00');
});

test('refuses a percent above 100', () => {
  const { error } = schema.safeParse({ direction: 'discount', unit: 'percent', pct: 100.01 });

  expect(error.issues[0].message).toBe('Enter a percent from 0 to 100');
});
