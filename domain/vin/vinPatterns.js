/**
 * A vPIC pattern is matched against the descriptor of a VIN: positions 4-8, a bar, then 10-17.
 * In a pattern, `*` is any character and `[A-C7]` is a character class.
 */

const listPatternTokens = (pattern) => pattern.match(/\[[^\]]*\]|./g);

function matchesToken(token, character) {
  if (token === '*') return true;
  return token.length === 1 ? token === character : new RegExp(token).test(character);
}

/** Ranks by the number of constrained positions, then by how many of them are literals. */
function getSpecificity(tokens) {
  const constraints = tokens.filter((token) => token !== '*' && token !== '|');
  const literalCount = constraints.filter((token) => token.length === 1).length;
  return constraints.length * 100 + literalCount;
}

/** Serializes `[{pattern, value}]` as `pattern,pattern=value pattern=value`, keeping their order. */
export function serializeRules(rules) {
  const groups = [];
  for (const { pattern, value } of rules) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.value === value) lastGroup.patterns.push(pattern);
    else groups.push({ value, patterns: [pattern] });
  }
  return groups.map(({ patterns, value }) => `${patterns.join(',')}=${value}`).join(' ');
}

function parseRules(serializedRules) {
  if (serializedRules === '') return [];
  return serializedRules.split(' ').flatMap((group) => {
    const [patterns, value] = group.split('=');
    return patterns.split(',').map((pattern) => ({ tokens: listPatternTokens(pattern), value }));
  });
}

/** Returns the value of the most specific rule that matches `vin`; the earliest rule wins a tie. */
export function findRuleValue(serializedRuleSets, vin) {
  const descriptor = `${vin.slice(3, 8)}|${vin.slice(9)}`;
  let bestMatch = { specificity: -1, value: undefined };
  for (const { tokens, value } of serializedRuleSets.flatMap(parseRules)) {
    if (!tokens.every((token, index) => matchesToken(token, descriptor[index]))) continue;
    const specificity = getSpecificity(tokens);
    if (specificity > bestMatch.specificity) bestMatch = { specificity, value };
  }
  return bestMatch.value;
}
