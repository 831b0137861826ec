import { capitalizeText } from '../text/capitalizeText.js';
import { STANDARD_MARKUPS } from './standardMarkups.js';

const MAX_SLUG_LENGTH = 36;

/**
 * Derives the key of a new markup or charge from its name. Equal names get equal keys, so a
 * selection on an estimate carries over to any other list that has a rule of that name.
 */
export function createRuleKey(name, existingRules) {
  const existingKeys = existingRules.map((rule) => rule.key);
  const lowerCaseName = name.trim().toLowerCase();
  const standardMarkup = STANDARD_MARKUPS.find((item) => item.name.toLowerCase() === lowerCaseName);
  const words = lowerCaseName.match(/[a-z0-9]+/g) ?? ['extra'];
  const slug = standardMarkup?.key ?? words.join('_').slice(0, MAX_SLUG_LENGTH);

  let key = slug;
  for (let suffix = 2; existingKeys.includes(key); suffix += 1) key = `${slug}_${suffix}`;
  return key;
}

/** Names a markup or charge that an estimate selects and its price list does not define. */
export function getRuleNameFromKey(key) {
  const standardMarkup = STANDARD_MARKUPS.find((markup) => markup.key === key);
  return standardMarkup?.name ?? capitalizeText(key.replace(/_/g, ' '));
}
