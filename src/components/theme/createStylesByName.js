import { StyleSheet } from 'react-native';

/**
 * Returns a style that sets `property` for each entry of `valuesByName`. Unlike an inline style it
 * keeps its identity, so that a render need not compare or convert its contents again.
 */
export function createStylesByName(property, valuesByName) {
  const entries = Object.entries(valuesByName).map(([name, value]) => [
    name,
    { [property]: value },
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Like `createStylesByName`, for values that are their own names. */
export function createKeywordStyles(property, keywords) {
  return createStylesByName(
    property,
    Object.fromEntries(keywords.map((keyword) => [keyword, keyword])),
  );
}
