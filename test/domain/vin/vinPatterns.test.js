import { findRuleValue, serializeRules } from '@dentwright/domain/vin/vinPatterns.js';

const VIN = '1HGCV1F30MA000001';

function findMatchingPattern(patterns) {
  const rules = serializeRules(patterns.map((pattern, index) => ({ pattern, value: index })));
  return patterns[findRuleValue([rules], VIN)];
}

test.each(['CV1', '*V*F', '[A-D]V[13]', 'CV***|M'])('%s matches', (pattern) => {
  expect(findMatchingPattern([pattern])).toBe(pattern);
});

test.each(['CV2', '[D-F]V', 'CV***|N'])('%s does not match', (pattern) => {
  expect(findMatchingPattern([pattern])).toBeUndefined();
});

test('the pattern that constrains the most positions wins', () => {
  expect(findMatchingPattern(['C', 'CV[12]', 'CV'])).toBe('CV[12]');
});

test('a literal wins over a character class', () => {
  expect(findMatchingPattern(['CV[12]', 'CV1'])).toBe('CV1');
});
