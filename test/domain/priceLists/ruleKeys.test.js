import { createRuleKey } from '@dentwright/domain/priceLists/ruleKeys.js';

test.each([
  ['Ceramic coating', 'ceramic_coating'],
  [' deep DENT ', 'deep'],
  ['陶瓷', 'extra'],
])('%p gets the key %p', (name, key) => {
  expect(createRuleKey(name, [])).toBe(key);
});

test('a key that is taken gets a suffix', () => {
  expect(createRuleKey('Wrap', [{ key: 'wrap' }])).toBe('wrap_2');
});
