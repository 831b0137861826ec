import { STANDARD_MARKUPS } from '@dentwright/domain/priceLists/standardMarkups.js';
import { stackMarkups } from '@dentwright/domain/pricing/stackMarkups.js';

const MARKUP_KEYS = ['aluminum', 'glue_pull', 'body_line'];

function stackOn(baseCents, rules, markupKeys = MARKUP_KEYS) {
  return stackMarkups(baseCents, markupKeys, {
    markups: STANDARD_MARKUPS,
    markupCapPct: null,
    ...rules,
  });
}

const listCents = (markups) => markups.map((markup) => markup.cents);

test.each([
  [{ stacking: 'highest' }, [10000, 0, 0]],
  [{ stacking: 'added' }, [10000, 10000, 10000]],
  [{ stacking: 'added', markupCapPct: 35 }, [10000, 4000, 0]],
  [{ stacking: 'compounded' }, [10000, 12500, 15625]],
])('three 25%% markups on 400.00 with %j add %j', (rules, expectedCents) => {
  expect(listCents(stackOn(40000, rules))).toEqual(expectedCents);
});

test('highest only picks the largest percent', () => {
  expect(stackOn(40000, { stacking: 'highest' }, ['aluminum', 'deep'])[0]).toMatchObject({
    markupKey: 'deep',
    cents: 12000,
  });
});

test('the combined markup is rounded once', () => {
  expect(listCents(stackOn(2, { stacking: 'added' }))).toEqual([1, 0, 1]);
});

test('a capped line says so', () => {
  expect(stackOn(40000, { stacking: 'added', markupCapPct: 35 })[1].label).toBe(
    'Glue pull 25% (markups capped at 35%)',
  );
});
